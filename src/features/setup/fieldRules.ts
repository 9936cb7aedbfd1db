type TextRules = { validate: (text: string) => true | string };

type IntegerLimits = { minimum: number; maximum: number };

export function buildRequiredRules(errorText: string): TextRules {
  return { validate: (text) => text.trim() !== '' || errorText };
}

export function buildIntegerRules(limits: IntegerLimits, errorText: string): TextRules {
  return {
    validate(text) {
      const isInRange = Number(text) >= limits.minimum && Number(text) <= limits.maximum;
      return (/^\d+$/.test(text.trim()) && isInRange) || errorText;
    },
  };
}
