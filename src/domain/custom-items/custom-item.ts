/** A supplication that the reader typed. */
export interface CustomItem {
  /** The creation timestamp, which keeps it apart from book ids and from ids of other devices. */
  readonly id: number;
  readonly text: string;
  readonly repeat: number;
  readonly title: string | null;
  readonly source: string | null;
  readonly updatedAt: number;
}
