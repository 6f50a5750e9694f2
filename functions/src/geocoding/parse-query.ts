import { splitWords } from './place-keys';

/** An apartment, suite or box, whose number must not be read as a ZIP. */
const UNIT_PATTERN =
  /(\b(apt|apartment|suite|ste|unit|box|pmb|room|floor|bldg)\b[.\s#]*|#\s*)(\w*\d\w*|\w\b)/gi;
const ZIP_EXTENSION_PATTERN = /\b(\d{5})\s?[-‐–—]?\s?\d{4}\b/g;
const ZIP_AFTER_LETTERS_PATTERN = /([a-z]{2})(\d{5})/gi;
const SEGMENT_SEPARATOR = /[,;|\n\t·•]/;
const COUNTRY_PATTERN =
  /(^| )(u ?s( ?a)?|united states( of america)?|estados unidos|ee ?uu)( \d{5})?$/;
const COUNTY_TYPES = ['county', 'parish'];

export const isZipFormat = (word: string) => /^\d{5}$/.test(word);

function removeCountry(words: string[]): string[] {
  return splitWords(words.join(' ').replace(COUNTRY_PATTERN, '$5'));
}

/**
 * Returns the normalized words of each comma-separated segment, without the unit, ZIP+4
 * extension, county and country.
 */
export function splitSegments(query: string): string[][] {
  return query
    .normalize('NFKC')
    .replace(UNIT_PATTERN, ',')
    .replace(ZIP_AFTER_LETTERS_PATTERN, '$1 $2')
    .replace(ZIP_EXTENSION_PATTERN, '$1')
    .split(SEGMENT_SEPARATOR)
    .map((segment) => removeCountry(splitWords(segment)))
    .filter((words, index) => index === 0 || !COUNTY_TYPES.includes(words.at(-1) ?? ''))
    .filter((words) => words.length > 0);
}

/** Returns `segments` without their last `wordCount` words, which must be in the last segment. */
export function removeLastWords(segments: string[][], wordCount: number): string[][] {
  const remainingWords = segments.at(-1)?.slice(0, -wordCount) ?? [];
  return [...segments.slice(0, -1), remainingWords].filter((words) => words.length > 0);
}
