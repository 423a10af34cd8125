export interface Banner {
  /** A React element that sets its own height. Opaque here, as the domain does not know React. */
  readonly element: object;
}

export interface AdSlot {
  /** Resolves with null when there is no ad to show. */
  load(): Promise<Banner | null>;
}
