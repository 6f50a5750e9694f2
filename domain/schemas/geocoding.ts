import { z } from 'zod';

import { MAX_LOCATION_QUERY_LENGTH } from '../limits';
import type { Coordinates } from './common';

export const geocodeRequestSchema = z.object({ query: z.string().max(MAX_LOCATION_QUERY_LENGTH) });
export type GeocodeRequest = z.infer<typeof geocodeRequestSchema>;

export interface GeocodeMatch extends Coordinates {
  city: string;
  state: string;
  zip: string;
}

export interface GeocodeResult {
  matches: GeocodeMatch[];
}
