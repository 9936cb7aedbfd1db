function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns a test for whether a text contains every word of `query`, in any case and accents. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return (text) => words.every((word) => normalizeText(text).includes(word));
}
