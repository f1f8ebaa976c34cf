/** NFKD splits Hangul syllables into letters, so that a half-typed syllable (칼구) matches (칼국수). */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(/[\s-]/g, '');
}
