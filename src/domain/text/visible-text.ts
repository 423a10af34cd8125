/** Ignores whitespace, and the direction marks that Arabic keyboards and pasted text add. */
export function hasVisibleCharacter(text: string): boolean {
  return /[^\s\p{Cf}]/u.test(text);
}
