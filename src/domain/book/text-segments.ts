export interface TextSegment {
  /** `slot`: a place for a name or a need. `ornament`: a verse number. */
  readonly kind: 'words' | 'slot' | 'ornament';
  readonly text: string;
}

const MARKED_SEGMENT = /(\[[^\]]*\]|۝[٠-٩]+|\([٠-٩]+\))/;

/** Splits book text into the words to say and the parts that are drawn differently. */
export function splitTextSegments(text: string): TextSegment[] {
  return text.split(MARKED_SEGMENT).map((part, index) => {
    if (index % 2 === 0) return { kind: 'words', text: part };
    return { kind: part.startsWith('[') ? 'slot' : 'ornament', text: part };
  });
}

/** Starts a new line before and after each Qur'anic passage. */
export function breakAroundPassages(text: string): string {
  return text.replace(/ ﴿/g, '\n﴿').replace(/﴾ /g, '﴾\n');
}
