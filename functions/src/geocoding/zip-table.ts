import type { GeocodeMatch } from '@/domain/schemas/geocoding';

import { getCityKey, splitWords } from './place-keys';

/** The format of functions/data/zip-table.json, which `npm run zip-table:generate` writes. */
export interface ZipTableFile {
  credits: string;
  stateNames: Record<string, string>;
  /** "zip,city,state,lat,lng,source", where the source of the coordinates is census or geonames. */
  rows: string[];
}

export interface ZipEntry {
  match: GeocodeMatch;
  /** False for a ZIP that serves only post office boxes or one organization. */
  isCensusArea: boolean;
}

interface ZipTable {
  entriesByZip: Map<string, ZipEntry>;
  entriesByCityKey: Map<string, ZipEntry[]>;
  /** Maps lowercase state codes, and the city keys of state names, to state codes. */
  statesByKey: Map<string, string>;
}

let zipTable: ZipTable | undefined;

function parseRow(row: string): ZipEntry {
  const [zip = '', city = '', state = '', lat, lng, source] = row.split(',');
  return {
    match: { city, state, zip, lat: Number(lat), lng: Number(lng) },
    isCensusArea: source === 'census',
  };
}

export function groupEntries(entries: Iterable<ZipEntry>, getKey: (match: GeocodeMatch) => string) {
  const groups = new Map<string, ZipEntry[]>();
  for (const entry of entries) {
    const key = getKey(entry.match);
    const group = groups.get(key) ?? [];
    group.push(entry);
    groups.set(key, group);
  }
  return groups;
}

function loadZipTable(): ZipTable {
  // Unlike an import, `require` defers the 2 MB table until a function needs it.
  const { rows, stateNames }: ZipTableFile = require('../../data/zip-table.json');
  const entries = rows.map(parseRow);
  return {
    entriesByZip: new Map(entries.map((entry) => [entry.match.zip, entry])),
    entriesByCityKey: groupEntries(entries, ({ city }) => getCityKey(splitWords(city))),
    statesByKey: new Map(
      Object.entries(stateNames).flatMap(([state, stateName]) => [
        [state.toLowerCase(), state],
        [getCityKey(splitWords(stateName)), state],
      ]),
    ),
  };
}

export function getZipTable(): ZipTable {
  zipTable ??= loadZipTable();
  return zipTable;
}

/** Returns the city, state and centroid of a five-digit `zip`, or undefined for an unknown one. */
export function findZip(zip: string): GeocodeMatch | undefined {
  return getZipTable().entriesByZip.get(zip)?.match;
}
