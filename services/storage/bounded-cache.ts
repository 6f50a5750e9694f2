import { z } from 'zod';

import { logBackgroundError } from '@/services/errors';

import {
  listStoredKeys,
  readStoredValue,
  removeStoredValue,
  writeStoredValue,
} from './stored-values';

/** Android cannot read back a value above about 2 MB. */
export const MAX_ENTRY_BYTES = 1_500_000;
/** Android's AsyncStorage holds 6 MB, which Discover's results, the cart and the session share. */
const MAX_TOTAL_BYTES = 3_000_000;
const MAX_ENTRY_COUNT = 100;

const KEY_PREFIX = 'cache/';
const INDEX_KEY = 'cache-index';

/** Lists the entries, most recently written first. */
const indexSchema = z.array(z.object({ key: z.string(), byteCount: z.int().nonnegative() }));
type CacheIndex = z.infer<typeof indexSchema>;

/** Writes run one at a time, because each one reads and rewrites the index. */
let writeQueue = Promise.resolve();

export function getJsonByteCount(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Entries that a corrupt or outdated index omits are measured again, and listed as the oldest. */
async function readIndex(): Promise<CacheIndex> {
  const index = (await readStoredValue(INDEX_KEY, indexSchema)) ?? [];
  for (const key of await listStoredKeys(KEY_PREFIX)) {
    if (!index.some((entry) => entry.key === key)) {
      index.push({ key, byteCount: getJsonByteCount(await readStoredValue(key, z.unknown())) });
    }
  }
  return index;
}

/** Returns how many leading values of `byteCounts` sum to at most `maxBytes`. */
export function countWithinByteLimit(byteCounts: number[], maxBytes: number): number {
  let totalBytes = 0;
  for (const [index, byteCount] of byteCounts.entries()) {
    totalBytes += byteCount;
    if (totalBytes > maxBytes) return index;
  }
  return byteCounts.length;
}

async function writeEntry(key: string, value: unknown): Promise<void> {
  const byteCount = getJsonByteCount(value);
  if (byteCount > MAX_ENTRY_BYTES) return;

  const otherEntries = (await readIndex()).filter((entry) => entry.key !== key);
  const index = [{ key, byteCount }, ...otherEntries];
  const byteCounts = index.slice(0, MAX_ENTRY_COUNT).map((entry) => entry.byteCount);
  const retainedCount = countWithinByteLimit(byteCounts, MAX_TOTAL_BYTES);

  await Promise.all(index.slice(retainedCount).map((entry) => removeStoredValue(entry.key)));
  await writeStoredValue(INDEX_KEY, index.slice(0, retainedCount));
  await writeStoredValue(key, value);
}

/**
 * Stores `value` and evicts the least recently written entries. It skips a value above
 * `MAX_ENTRY_BYTES`, and logs a failure instead of rejecting.
 */
export function writeCachedValue(name: string, value: unknown): Promise<void> {
  writeQueue = writeQueue
    .then(() => writeEntry(KEY_PREFIX + name, value))
    .catch(logBackgroundError);
  return writeQueue;
}

export function readCachedValue<Schema extends z.ZodType>(name: string, schema: Schema) {
  return readStoredValue(KEY_PREFIX + name, schema);
}
