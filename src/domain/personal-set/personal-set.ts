/** One item of "My daily set", with the reader's own position and count. */
export interface PersonalSetEntry {
  readonly itemId: number;
  readonly position: number;
  readonly repeat: number;
}

export function sortEntries(entries: Iterable<PersonalSetEntry>): PersonalSetEntry[] {
  return [...entries].sort((a, b) => a.position - b.position);
}
