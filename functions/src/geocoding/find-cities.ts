import { removeLastWords } from './parse-query';
import { CITY_ALIASES, STATE_ALIASES } from './place-aliases';
import { getCityKey } from './place-keys';
import { getZipTable } from './zip-table';
import type { ZipEntry } from './zip-table';

const STREET_TYPE_PATTERN =
  /^(st|street|ave?|avenue|blvd|boulevard|rd|road|dr|drive|ln|lane|way|ct|court|pl|place|plaza|sq|square|ter|terrace|pkwy|parkway|hwy|highway|cir|circle|loop|trl|trail|pike|turnpike|alley|wharf|broadway)$/;
const DISTRICT_PATTERN = /^([ns][ew]?|[ew]|(north|south)(east|west)?|east|west|(down|mid|up)town)$/;

const startsWithDigit = (word: string) => /^\d/.test(word);

function getCityEntries(cityWords: string[]): ZipEntry[] {
  const { entriesByCityKey } = getZipTable();
  const cityKey = getCityKey(cityWords);
  const alias = CITY_ALIASES.get(cityKey);
  const aliasEntries = (entriesByCityKey.get(alias?.cityKey ?? '') ?? []).filter(
    ({ match }) => match.state === alias?.state,
  );
  return [...aliasEntries, ...(entriesByCityKey.get(cityKey) ?? [])];
}

/** Returns the state that the longest suffix of `words` names. */
function findTrailingState(words: string[]): { state: string; wordCount: number } | undefined {
  const { statesByKey } = getZipTable();
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const stateWords = words.slice(-wordCount);
    const initials = stateWords.join('');
    const state =
      statesByKey.get(initials) ??
      STATE_ALIASES.get(initials) ??
      statesByKey.get(getCityKey(stateWords));
    if (state) return { state, wordCount };
  }
  return undefined;
}

/**
 * Returns false when the words after `prefix` continue a street, as in "123 N Washington" and
 * "350 Court Street": Washington and Street are also cities.
 */
function canPrecedeCity(prefix: string[], cityWords: string[], hasState: boolean): boolean {
  if (prefix.every((word) => DISTRICT_PATTERN.test(word))) return true;
  if (cityWords.every((word) => STREET_TYPE_PATTERN.test(word) || DISTRICT_PATTERN.test(word)))
    return false;
  return hasState
    ? prefix.some((word) => !startsWithDigit(word) && !DISTRICT_PATTERN.test(word))
    : prefix.some((word) => STREET_TYPE_PATTERN.test(word));
}

/** Returns the entries of the cities that the longest suffix of the last segment names. */
function findTrailingCity(segments: string[][], state?: string): ZipEntry[] {
  const words = segments.at(-1) ?? [];
  for (let index = 0; index < words.length; index += 1) {
    const cityWords = words.slice(index);
    const entries = getCityEntries(cityWords).filter(
      ({ match }) => !state || match.state === state,
    );
    if (entries.length > 0 && canPrecedeCity(words.slice(0, index), cityWords, Boolean(state))) {
      return entries;
    }
  }
  return [];
}

/** Returns the ZIP entries of every city that the end of `segments` can mean. */
export function findCityEntries(segments: string[][]): ZipEntry[] {
  const trailingState = findTrailingState(segments.at(-1) ?? []);
  if (!trailingState) return findTrailingCity(segments);

  const { state, wordCount } = trailingState;
  const precedingSegments = removeLastWords(segments, wordCount);
  if (precedingSegments.length === 0) {
    // "Washington" and "New York" name cities as well as states.
    const allEntries = [...getZipTable().entriesByZip.values()];
    const stateEntries = allEntries.filter(({ match }) => match.state === state);
    return [...new Set([...findTrailingCity(segments), ...stateEntries])];
  }

  const entries = findTrailingCity(precedingSegments, state);
  if (entries.length > 0) return entries;

  // The state's name can be the city, as in "350 Fifth Ave, New York", or end it: "West New York".
  const followsStreet = precedingSegments.at(-1)?.some(startsWithDigit);
  return followsStreet ? findTrailingCity(segments) : getCityEntries(segments.flat());
}
