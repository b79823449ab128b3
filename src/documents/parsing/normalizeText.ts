/** Lowercase words without accents. Of the punctuation, only `/`, `%`, `+` and `:` remain. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9/%+:]+/g, ' ')
    .trim();
}
