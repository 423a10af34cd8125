export interface RewriteRule {
  readonly pattern: RegExp;
  readonly replacement: string;
}

/** Rules match words in NFC, where a letter's vowel comes before its shadda. */
export function createRule(pattern: string, replacement: string): RewriteRule {
  return { pattern: new RegExp(pattern, 'gu'), replacement };
}

export function applyRules(word: string, rules: readonly RewriteRule[]): string {
  return rules.reduce((text, { pattern, replacement }) => text.replace(pattern, replacement), word);
}
