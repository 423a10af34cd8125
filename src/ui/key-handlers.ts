export interface KeyHandlers {
  readonly onSpace?: () => void;
  /** The left and right arrows, in the reading direction. */
  readonly onForward?: () => void;
  readonly onBackward?: () => void;
}
