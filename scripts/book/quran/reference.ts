const TAG = /<([^<>]*)>/g;
const TRIMMED_TEXT = /\S(?:.*\S)?/;
const REFERENCE = /^(\d+)(?::(\d+)(?:-(\d+))?(?:@(\d+)-(\d+))?)?$/;

/** 1-based and inclusive. */
export interface Range {
  readonly first: number;
  readonly last: number;
}

export interface QuranReference {
  /** As written in the content: `112`, `2:255`, `3:190-200` or `2:201@4-14`. */
  readonly key: string;
  readonly surah: number;
  /** Null for a whole surah. */
  readonly verses: Range | null;
  /** Null unless the reference is an excerpt. */
  readonly words: Range | null;
}

function parseRange(first: string | undefined, last = first): Range | null {
  return first === undefined ? null : { first: Number(first), last: Number(last) };
}

export function parseReference(key: string): QuranReference | null {
  const match = REFERENCE.exec(key);
  if (!match) return null;
  const [, surah, firstVerse, lastVerse, firstWord, lastWord] = match;
  return {
    key,
    surah: Number(surah),
    verses: parseRange(firstVerse, lastVerse),
    words: parseRange(firstWord, lastWord),
  };
}

/** Returns the key inside each `<…>` tag of `text`. */
export function findTagKeys(text: string): string[] {
  return (text.match(TAG) ?? []).map((tag) => tag.slice(1, -1));
}

/** Maps the tags of `text` and the prose between them separately, keeping the spaces around tags. */
export function expandTags(
  text: string,
  mapTag: (key: string) => string,
  mapProse: (prose: string) => string = (prose) => prose,
): string {
  // split() puts the captured keys at the odd indices.
  return text
    .split(TAG)
    .map((part, index) => (index % 2 === 1 ? mapTag(part) : part.replace(TRIMMED_TEXT, mapProse)))
    .join('');
}
