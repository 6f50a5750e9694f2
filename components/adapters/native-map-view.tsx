import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { LatLng, MapMarkerProps, Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { MapPin, OriginDot } from '@/components/discover/map/map-pin';
import { DURATIONS_MS } from '@/constants/tokens';
import type { Coordinates } from '@/domain/schemas/common';
import { useTheme } from '@/hooks/use-theme';
import type { MapRegion, MapViewProps } from '@/types/map-view';

import { getMarkerKey, useAppendOnlyMarkers } from './use-append-only-markers';

/** Apple Maps also reports a marker's tap as a map press, after its double-tap interval. */
const DUPLICATE_PRESS_INTERVAL_MS = 600;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

function fromNativeRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region) {
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta: longitudeDelta };
}

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMapView({
  ref,
  initialRegion,
  origin,
  markers,
  bottomInset,
  onMarkerPress,
  onBackgroundPress,
  onRegionChange,
}: MapViewProps) {
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  const animationDurationMs = useReducedMotion() ? 0 : DURATIONS_MS.slow;
  const mapRef = useRef<MapView>(null);
  const markerPressedAtMsRef = useRef(0);
  const orderedMarkers = useAppendOnlyMarkers(markers);

  useImperativeHandle(ref, () => ({
    showRegion: (region) =>
      mapRef.current?.animateToRegion(toNativeRegion(region), animationDurationMs),
  }));

  function handleMapPress() {
    if (Date.now() - markerPressedAtMsRef.current > DUPLICATE_PRESS_INTERVAL_MS) {
      onBackgroundPress();
    }
  }

  return (
    <MapView
      // Android reads `userInterfaceStyle` only when it creates the map.
      key={colorScheme}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={colorScheme}
      initialRegion={toNativeRegion(initialRegion)}
      mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      poiClickEnabled={false}
      rotateEnabled={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      onMarkerPress={() => (markerPressedAtMsRef.current = Date.now())}
      onPress={handleMapPress}
      onRegionChangeComplete={(region) => onRegionChange(fromNativeRegion(region))}
    >
      <StaticMarker coordinate={toLatLng(origin)}>
        <OriginDot />
      </StaticMarker>
      {orderedMarkers.map((marker) => (
        <StaticMarker
          key={getMarkerKey(marker)}
          accessible
          accessibilityRole="button"
          accessibilityLabel={marker.label}
          accessibilityState={{ selected: marker.isSelected }}
          coordinate={toLatLng(marker)}
          zIndex={marker.isSelected ? 2 : 1}
          onPress={() => onMarkerPress(marker)}
        >
          <MapPin marker={marker} />
        </StaticMarker>
      ))}
    </MapView>
  );
}

/** Stops redrawing its bitmap after the first layout, so new `children` need a new `key`. */
function StaticMarker({ children, ...markerProps }: MapMarkerProps) {
  const [isLaidOut, setIsLaidOut] = useState(false);

  return (
    <Marker {...markerProps} anchor={CENTER_ANCHOR} stopPropagation tracksViewChanges={!isLaidOut}>
      <View collapsable={false} onLayout={() => setIsLaidOut(true)}>
        {children}
      </View>
    </Marker>
  );
}
