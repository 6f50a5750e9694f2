import type { Ref } from 'react';

import type { Coordinates } from '@/domain/schemas/common';

/** A viewport: its center, and its height and width in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  /** The accessible name. */
  label: string;
  /** Above 1 for a cluster. */
  restaurantCount: number;
  isSelected: boolean;
}

export interface MapViewHandle {
  showRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  /** The diner's location, drawn as a dot. */
  origin: Coordinates;
  markers: MapMarker[];
  /** The height that a sheet covers. The map keeps its credits above it. */
  bottomInset: number;
  onMarkerPress(marker: MapMarker): void;
  /** Called for a press that hits no marker. */
  onBackgroundPress(): void;
  /** Called when a gesture or `showRegion` ends. */
  onRegionChange(region: MapRegion): void;
}
