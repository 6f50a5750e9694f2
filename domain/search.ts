const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['‘’ʻʼ`´]/g;
const SEPARATORS = /[\s\-–—.,:;!?/()"“”]+/g;

/** Lowercases `text`, removes accents and apostrophes, and turns punctuation into single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .toLowerCase()
    .replaceAll('đ', 'd')
    .replaceAll('&', ' and ')
    .replace(SEPARATORS, ' ')
    .trim();
}

/**
 * Returns a predicate that is true when a text contains every word of `query`, in any order. The
 * predicate takes the output of `normalizeSearchText`, so that a list is normalized only once.
 */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
