export const CODE_LENGTH = 6;

export type CodeKind = 'digits' | 'alphanumeric';

const SEPARATOR_PATTERNS: Record<CodeKind, RegExp> = {
  digits: /[^0-9]/g,
  alphanumeric: /[^0-9A-Z]/g,
};

/** Converts typed or pasted text to upper case and drops spaces, dashes and excess characters. */
export function normalizeCode(text: string, kind: CodeKind): string {
  return text.toUpperCase().replace(SEPARATOR_PATTERNS[kind], '').slice(0, CODE_LENGTH);
}
