const SHORT_WORDS: Record<string, string> = { st: 'saint', sankt: 'saint', ft: 'fort', mt: 'mount' };
const SHORT_WORD = /(?<=^|[\s-])(st|sankt|ft|mt)(?=[\s.-])/g;

/** What is left of a name without case, accents, spaces and punctuation: `St. Pölten` is `saintpolten`. */
export function spellingOf(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(SHORT_WORD, (word) => SHORT_WORDS[word] ?? word)
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** `München` as `Muenchen`. */
export function withoutUmlauts(name: string): string {
  return name.normalize('NFD').replace(/([aou])\u0308/gi, '$1e');
}
