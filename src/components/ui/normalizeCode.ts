export const CODE_LENGTH = 6;

export type CodeKind = 'digits' | 'alphanumeric';

const SEPARATOR_PATTERNS: Record<CodeKind, RegExp> = {
  digits: /[^0-9]/g,
  alphanumeric: /[^0-9A-Z]/g,
};

/** Messaging apps copy a whole message, in which the code follows its label. */
const LABELLED_CODE_PATTERN = /code: ([0-9A-Z]{6})/;

/** Converts typed or pasted text to upper case and drops spaces, dashes and excess characters. */
export function normalizeCode(text: string, kind: CodeKind): string {
  const codeText = LABELLED_CODE_PATTERN.exec(text)?.[1] ?? text;
  return codeText.toUpperCase().replace(SEPARATOR_PATTERNS[kind], '').slice(0, CODE_LENGTH);
}
