/** One item of "My daily set", with the reader's own position and count. */
export interface PersonalSetEntry {
  readonly itemId: number;
  readonly position: number;
  readonly repeat: number;
}
