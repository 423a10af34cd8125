export interface Favourite {
  readonly itemId: number;
  readonly createdAt: number;
}
