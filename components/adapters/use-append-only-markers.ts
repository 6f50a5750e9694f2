import { useState } from 'react';

import type { MapMarker } from '@/types/map-view';

/** Changes with the marker's appearance. */
export function getMarkerKey({ id, restaurantCount, isSelected }: MapMarker): string {
  return `${id}/${restaurantCount}/${isSelected}`;
}

/**
 * Returns `markers` with the mounted ones in their previous order, followed by the new ones. On
 * Android, a marker inserted before another overwrites it in the map's child list, and the
 * overwritten marker can no longer be removed.
 */
export function useAppendOnlyMarkers(markers: MapMarker[]): MapMarker[] {
  const [mountedKeys, setMountedKeys] = useState<string[]>([]);
  const markersByKey = new Map(markers.map((marker) => [getMarkerKey(marker), marker]));
  const retainedKeys = mountedKeys.filter((key) => markersByKey.has(key));
  const keys = [...new Set([...retainedKeys, ...markersByKey.keys()])];

  if (keys.join() !== mountedKeys.join()) setMountedKeys(keys);
  return keys.flatMap((key) => markersByKey.get(key) ?? []);
}
