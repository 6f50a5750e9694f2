import { calculateDistanceMi } from '@/domain/distance';
import type { GeocodeMatch } from '@/domain/schemas/geocoding';

import { findCityEntries } from './find-cities';
import { isZipFormat, removeLastWords, splitSegments } from './parse-query';
import { getCityKey, splitWords } from './place-keys';
import { findZip, groupEntries } from './zip-table';
import type { ZipEntry } from './zip-table';

const MAX_MATCH_COUNT = 20;

function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? NaN;
}

/** Returns a city's ZIP nearest to the median of all its ZIPs, which cluster downtown. */
function getCentralMatch(entries: ZipEntry[]): GeocodeMatch {
  const median = {
    lat: getMedian(entries.map(({ match }) => match.lat)),
    lng: getMedian(entries.map(({ match }) => match.lng)),
  };
  const censusEntries = entries.filter((entry) => entry.isCensusArea);
  return (censusEntries.length > 0 ? censusEntries : entries)
    .map(({ match }) => match)
    .reduce((nearest, match) =>
      calculateDistanceMi(match, median) < calculateDistanceMi(nearest, median) ? match : nearest,
    );
}

/** Returns one match per city, ordered by ZIP count as a proxy for population. */
function listCityMatches(segments: string[][]): GeocodeMatch[] {
  const cities = groupEntries(findCityEntries(segments), ({ city, state }) => `${city},${state}`);
  return [...cities.values()]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_MATCH_COUNT)
    .map(getCentralMatch);
}

/**
 * A ZIP is five digits that end a segment. Five digits in a first segment of their own are a house
 * number when more segments follow, as in "12345, Main St, Portland".
 */
function findZipSegmentIndex(segments: string[][]): number {
  return segments.findLastIndex((words, index) => {
    const isHouseNumber = index === 0 && words.length === 1 && segments.length > 1;
    return isZipFormat(words.at(-1) ?? '') && !isHouseNumber;
  });
}

/** Reads "97201 Portland" as a ZIP, because the words after it name that ZIP's own city. */
function findLeadingZip([firstSegment = [], ...otherSegments]: string[][]) {
  const [zip = '', ...otherWords] = firstSegment;
  const match = findZip(zip);
  if (!match) return undefined;

  const segments = [otherWords, ...otherSegments].filter((words) => words.length > 0);
  const isOwnCity =
    getCityKey(segments.flat()).startsWith(getCityKey(splitWords(match.city))) &&
    findCityEntries(segments).some((entry) => entry.match === match);
  return isOwnCity ? match : undefined;
}

/** Returns the locations that a typed ZIP, city or street address can mean, likeliest first. */
export function searchLocations(query: string): GeocodeMatch[] {
  const segments = splitSegments(query);
  const zipSegmentIndex = findZipSegmentIndex(segments);
  if (zipSegmentIndex === -1) {
    const leadingZipMatch = findLeadingZip(segments);
    return leadingZipMatch ? [leadingZipMatch] : listCityMatches(segments);
  }

  const zipMatch = findZip(segments[zipSegmentIndex]?.at(-1) ?? '');
  const cityMatches = listCityMatches([
    ...removeLastWords(segments.slice(0, zipSegmentIndex + 1), 1),
    ...segments.slice(zipSegmentIndex + 1),
  ]);
  if (!zipMatch) return cityMatches;

  // A ZIP outside the typed city's state is a typo in one of the two, so the caller gets both.
  const isConsistent = cityMatches.some(({ state }) => state === zipMatch.state);
  return isConsistent ? [zipMatch] : [...cityMatches, zipMatch];
}
