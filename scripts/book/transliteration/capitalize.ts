const NAMES = [
  'allāh',
  'dāwūd',
  'ibrāhīm',
  'isrāfīl',
  'isrāʾīl',
  'jibrāʾīl',
  'mīkāʾīl',
  'muḥammad',
  'mūs[aā]',
];

// The groups are the attached particles, if any, and the name's first letter.
const NAME_START = new RegExp(`(?<!\\S)((?:wa|fa|bi|li)*)ʾ?(?=${NAMES.join('|')})(.)`, 'g');

// The sign for ʿayn has no capital, so the letter after it takes one.
const SENTENCE_START = /(?<=(^|[.?!] )ʿ?)\p{Ll}/gu;

export function capitalizeText(latin: string): string {
  return latin
    .replace(NAME_START, (_match, particles: string, letter: string) =>
      particles ? `${particles}-${letter.toUpperCase()}` : letter.toUpperCase(),
    )
    .replace(SENTENCE_START, (letter) => letter.toUpperCase());
}
