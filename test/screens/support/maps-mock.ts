import { createElement, useImperativeHandle } from 'react';
import type { RefAttributes } from 'react';
import type { MapViewProps } from 'react-native-maps';

export const animateToRegion = jest.fn();

function MapView({ ref, ...props }: MapViewProps & RefAttributes<unknown>) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return createElement('MapView', { ...props, testID: 'map' });
}

/** Host components in place of react-native-maps, which needs its native module at import. */
export const mapsModule = { __esModule: true, default: MapView, Marker: 'Marker' };
