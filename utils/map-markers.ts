import type { Restaurant } from '@/domain/schemas/restaurant';
import type { MapMarker, MapRegion } from '@/types/map-view';

import { formatCount } from './format-number';
import { isInRegion, scaleRegion } from './map-region';

/** Up to this count, every restaurant has its own pin. */
const MAX_PIN_COUNT = 50;
/** The cluster grid has between half this number and this number of columns per viewport. */
const MAX_COLUMN_COUNT = 6;
/** Markers extend past the viewport, so that a short pan finds them in place. */
const OVERSCAN_FACTOR = 1.4;

function createPin({ id, name, lat, lng }: Restaurant, selectedId: string | undefined): MapMarker {
  return { id, label: name, lat, lng, restaurantCount: 1, isSelected: id === selectedId };
}

function createCluster(cellKey: string, pins: MapMarker[]): MapMarker {
  return {
    id: `cluster:${cellKey}`,
    label: `${formatCount(pins.length, 'restaurant')}. Zoom in`,
    lat: pins.reduce((sum, { lat }) => sum + lat, 0) / pins.length,
    lng: pins.reduce((sum, { lng }) => sum + lng, 0) / pins.length,
    restaurantCount: pins.length,
    isSelected: false,
  };
}

function clusterPins(pins: MapMarker[], region: MapRegion): MapMarker[] {
  // A power of two, so that panning keeps the same cells and the same marker ids.
  const cellDegrees = 2 ** Math.ceil(Math.log2(region.lngDelta / MAX_COLUMN_COUNT));
  const pinsByCell = new Map<string, MapMarker[]>();
  for (const pin of pins) {
    const cellKey = pin.isSelected
      ? pin.id
      : `${Math.floor(pin.lat / cellDegrees)},${Math.floor(pin.lng / cellDegrees)}`;
    const cellPins = pinsByCell.get(cellKey) ?? [];
    cellPins.push(pin);
    pinsByCell.set(cellKey, cellPins);
  }
  return [...pinsByCell].flatMap(([cellKey, cellPins]) =>
    cellPins.length > 1 ? createCluster(cellKey, cellPins) : cellPins,
  );
}

/** Returns pins and clusters, whose number does not grow with the number of `restaurants`. */
export function buildMarkers(
  restaurants: Restaurant[],
  region: MapRegion,
  selectedId: string | undefined,
): MapMarker[] {
  const pins = restaurants.map((restaurant) => createPin(restaurant, selectedId));
  if (pins.length <= MAX_PIN_COUNT) return pins;

  const overscanRegion = scaleRegion(region, OVERSCAN_FACTOR);
  const visiblePins = pins.filter((pin) => isInRegion(pin, overscanRegion));
  return visiblePins.length <= MAX_PIN_COUNT ? visiblePins : clusterPins(visiblePins, region);
}

/** Restaurants at one address cover each other's pins, so each press selects the next of them. */
export function getNextSelectedId(restaurants: Restaurant[], pressedPin: MapMarker) {
  if (!pressedPin.isSelected) return pressedPin.id;

  const stackedIds = restaurants
    .filter(({ lat, lng }) => lat === pressedPin.lat && lng === pressedPin.lng)
    .map(({ id }) => id);
  return stackedIds[(stackedIds.indexOf(pressedPin.id) + 1) % stackedIds.length];
}
