import { normalizeSearchText } from '@/domain/search';

const EXPANDED_WORDS = new Map([
  ['st', 'saint'],
  ['ste', 'saint'],
  ['sainte', 'saint'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['mtn', 'mountain'],
  ['bch', 'beach'],
  ['hts', 'heights'],
  ['jct', 'junction'],
  ['spgs', 'springs'],
  ['n', 'north'],
  ['s', 'south'],
  ['so', 'south'],
  ['e', 'east'],
  ['w', 'west'],
]);

export function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/[a-z0-9]+/g) ?? [];
}

/** Returns one key for all spellings: "St. Louis" and "Saint Louis", "DeKalb" and "De Kalb". */
export function getCityKey(words: string[]): string {
  return words.map((word) => EXPANDED_WORDS.get(word) ?? word).join('');
}
