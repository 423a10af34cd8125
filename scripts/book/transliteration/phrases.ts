/** The Latin punctuation for each sign at which a reciter pauses. */
const PAUSES: Readonly<Record<string, string>> = {
  '،': ',',
  '؛': ';',
  '؟': '?',
  '.': '.',
  ':': ':',
  '!': '!',
  '\u06D6': ',', // Stop allowed, continuing preferred
  '\u06D7': ',', // Stop preferred
  '\u06D8': ',', // Stop required
  '\u06DA': ',', // Stop allowed
};

// A slot, a word, or a single sign.
const TOKEN = /\[.*?\]|\p{L}[\p{L}\p{M}]*|\S/gu;

export interface Phrase {
  /** The words and slots between two pauses. */
  readonly words: readonly string[];
  readonly punctuation: string;
}

/** Splits `text` at its pauses, the last of which is its end. Other signs are dropped. */
export function splitPhrases(text: string): Phrase[] {
  const phrases: Phrase[] = [];
  let words: string[] = [];
  for (const token of [...(text.match(TOKEN) ?? []), '.']) {
    const punctuation = PAUSES[token];
    if (/\p{L}/u.test(token)) {
      words.push(token);
    } else if (punctuation && words.length > 0) {
      phrases.push({ words, punctuation });
      words = [];
    }
  }
  return phrases;
}
