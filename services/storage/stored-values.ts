import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Every key carries the format version. A format change needs a new version and a migration. */
const KEY_PREFIX = 'takewell/v1/';

/** Returns `undefined` for an entry that is absent, unreadable or rejected by `schema`. */
export async function readStoredValue<Schema extends z.ZodType>(
  key: string,
  schema: Schema,
): Promise<z.infer<Schema> | undefined> {
  try {
    const json = await AsyncStorage.getItem(KEY_PREFIX + key);
    return json === null ? undefined : schema.parse(JSON.parse(json));
  } catch {
    console.warn(`Ignoring the unreadable storage entry "${key}"`);
    return undefined;
  }
}

export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
}

export function removeStoredValue(key: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + key);
}

export async function listStoredKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(KEY_PREFIX + prefix))
    .map((key) => key.slice(KEY_PREFIX.length));
}

/** Returns a key whose entry is removed when the diner `uid` signs out. */
export function getDinerStorageKey(uid: string, name: string): string {
  return `diner/${uid}/${name}`;
}

/** Removes the entries of every diner except `currentUid`. */
export async function removeOtherDinerValues(currentUid: string | null): Promise<void> {
  const keys = await listStoredKeys('diner/');
  const otherDinerKeys = keys.filter((key) => !key.startsWith(`diner/${currentUid}/`));
  await Promise.all(otherDinerKeys.map(removeStoredValue));
}
