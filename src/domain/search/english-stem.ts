import { stem } from 'porter2';

// Inflections that suffix stripping cannot reach, limited to the book's subjects.
const IRREGULAR_FORMS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    ate: 'eat',
    eaten: 'eat',
    drank: 'drink',
    slept: 'sleep',
    woke: 'wake',
    woken: 'wake',
    wore: 'wear',
    left: 'leave',
    went: 'go',
    came: 'come',
    rode: 'ride',
    flew: 'fly',
    bought: 'buy',
    paid: 'pay',
    lent: 'lend',
    lost: 'lose',
    broke: 'break',
    broken: 'break',
    saw: 'see',
    heard: 'hear',
    dreamt: 'dream',
    children: 'child',
    wives: 'wife',
  }),
);

export function getEnglishStem(word: string): string {
  return stem(IRREGULAR_FORMS.get(word) ?? word);
}
