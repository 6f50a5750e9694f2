import { z } from 'zod';

import { getDinerStorageKey, readStoredValue, writeStoredValue } from './stored-values';

/** The vehicle and the address of the diner's last checkout. */
const preferencesSchema = z.object({
  make: z.string(),
  colour: z.string(),
  plate: z.string(),
  addressId: z.string().nullable(),
});
export type CheckoutPreferences = z.infer<typeof preferencesSchema>;

const EMPTY_PREFERENCES: CheckoutPreferences = { make: '', colour: '', plate: '', addressId: null };

const getStorageKey = (uid: string) => getDinerStorageKey(uid, 'checkout-preferences');

export async function readCheckoutPreferences(uid: string): Promise<CheckoutPreferences> {
  return (await readStoredValue(getStorageKey(uid), preferencesSchema)) ?? EMPTY_PREFERENCES;
}

export function saveCheckoutPreferences(uid: string, preferences: CheckoutPreferences) {
  return writeStoredValue(getStorageKey(uid), preferencesSchema.parse(preferences));
}
