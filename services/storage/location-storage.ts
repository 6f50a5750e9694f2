import { z } from 'zod';

import { coordinatesSchema } from '@/domain/schemas/common';

import { readStoredValue, writeStoredValue } from './stored-values';

const LOCATION_KEY = 'location';

const dinerLocationSchema = z.discriminatedUnion('source', [
  coordinatesSchema.extend({ source: z.literal('device') }),
  coordinatesSchema.extend({ source: z.literal('address'), label: z.string() }),
]);
export type DinerLocation = z.infer<typeof dinerLocationSchema>;

export async function readSavedLocation(): Promise<DinerLocation | null> {
  return (await readStoredValue(LOCATION_KEY, dinerLocationSchema)) ?? null;
}

export function saveLocation(location: DinerLocation): Promise<void> {
  return writeStoredValue(LOCATION_KEY, location);
}
