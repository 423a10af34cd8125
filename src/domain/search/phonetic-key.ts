// ذ, ض and ظ are written d, dh or z depending on the writer's language, so they share one letter.
const SOUNDS: Readonly<Record<string, string>> = {
  dh: 'z',
  zh: 'z',
  dz: 'z',
  d: 'z',
  th: 's',
  q: 'k',
  ee: 'i',
  e: 'i',
  y: 'i',
  o: 'u',
  w: 'u',
  v: 'u',
};
const SPELLINGS = new RegExp(Object.keys(SOUNDS).join('|'), 'g');

/** Maps the Latin spellings of normalized Arabic words to one form: wudhoo and wuzu give `uzu`. */
export function getPhoneticKey(text: string): string {
  return text
    .replace(SPELLINGS, (spelling) => SOUNDS[spelling] ?? spelling)
    .replace(/([a-z])\1+/g, '$1');
}

/** Lists the keys of typed text, in which `th` may stand for ث (thana) or for ذ (athan). */
export function listPhoneticKeys(text: string): string[] {
  return [...new Set([text, text.replaceAll('th', 'dh')])].map(getPhoneticKey);
}
