import { geocodeRequestSchema } from '@/domain/schemas/geocoding';
import type { GeocodeResult } from '@/domain/schemas/geocoding';

import type { Dependencies } from '../dependencies';
import { parseRequestData } from '../requests';
import type { HandlerRequest } from '../requests';
import { searchLocations } from './search-locations';

/** Needs no sign-in, because a guest chooses a location before anything else. */
export async function geocodeAddress(
  _dependencies: Dependencies,
  request: HandlerRequest,
): Promise<GeocodeResult> {
  const { query } = parseRequestData(geocodeRequestSchema, request);
  return { matches: searchLocations(query) };
}
