import 'leaflet/dist/leaflet.css';

import { useQuery } from '@tanstack/react-query';
import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MapPin, OriginDot } from '@/components/discover/map/map-pin';
import { Text } from '@/components/ui/text';
import { DURATIONS_MS, SPACING } from '@/constants/tokens';
import type { Coordinates } from '@/domain/schemas/common';
import { useTheme } from '@/hooks/use-theme';
import type { MapRegion, MapViewProps } from '@/types/map-view';

import { createBasemapLayer, createGridLayer, DARK_PALETTE, LIGHT_PALETTE } from './basemap';
import type { Basemap } from './basemap';

interface Projection {
  getOffset(coordinates: Coordinates): { left: number; top: number };
}

function toBounds({ lat, lng, latDelta, lngDelta }: MapRegion) {
  return Leaflet.latLngBounds(
    [lat - latDelta / 2, lng - lngDelta / 2],
    [lat + latDelta / 2, lng + lngDelta / 2],
  );
}

function getRegion(map: Leaflet.Map): MapRegion {
  const { lat, lng } = map.getCenter().wrap();
  const bounds = map.getBounds();
  const latDelta = bounds.getNorth() - bounds.getSouth();
  return { lat, lng, latDelta, lngDelta: bounds.getEast() - bounds.getWest() };
}

function createProjection(map: Leaflet.Map): Projection {
  return {
    getOffset({ lat, lng }) {
      const { x, y } = map.latLngToContainerPoint([lat, lng]);
      return { left: x, top: y };
    },
  };
}

/** The browser's stand-in for react-native-maps. It draws the GeoJSON at `basemapUrl`. */
export function BrowserMapView({
  ref,
  basemapUrl,
  ...props
}: MapViewProps & { basemapUrl: string }) {
  const palette = useTheme().isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<Leaflet.Map>(null);
  const [projection, setProjection] = useState<Projection>();
  const { data: basemap } = useQuery({
    queryKey: ['basemap', basemapUrl],
    queryFn: async (): Promise<Basemap> => (await fetch(basemapUrl)).json(),
    staleTime: Infinity,
  });

  const handleClick = useEffectEvent(props.onBackgroundPress);
  const handleMoveEnd = useEffectEvent(props.onRegionChange);
  const createMap = useEffectEvent((container: HTMLElement) => {
    const map = Leaflet.map(container, {
      attributionControl: false,
      renderer: Leaflet.svg({ padding: 1 }),
      zoomAnimation: false,
      zoomControl: false,
      zoomSnap: 0,
    });
    map.on('click', () => handleClick());
    map.on('move zoom viewreset', () => setProjection(createProjection(map)));
    map.on('moveend', () => handleMoveEnd(getRegion(map)));
    return map.fitBounds(toBounds(props.initialRegion));
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current);
    mapRef.current = map;
    return () => void map.remove();
  }, []);

  useEffect(() => {
    const layers = Leaflet.layerGroup([createGridLayer(palette)]);
    if (basemap?.features.length) layers.addLayer(createBasemapLayer(basemap, palette));
    mapRef.current?.addLayer(layers);
    return () => void layers.remove();
  }, [basemap, palette]);

  useImperativeHandle(ref, () => ({
    showRegion: (region) =>
      mapRef.current?.flyToBounds(toBounds(region), { duration: DURATIONS_MS.slow / 1000 }),
  }));

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <div ref={containerRef} style={{ flex: 1, zIndex: 0, background: palette.land }} />
      {projection && (
        <View style={[styles.marker, projection.getOffset(props.origin)]}>
          <OriginDot />
        </View>
      )}
      {projection &&
        props.markers.map((marker) => (
          <Pressable
            key={marker.id}
            role="button"
            aria-label={marker.label}
            onPress={() => props.onMarkerPress(marker)}
            style={[
              styles.marker,
              projection.getOffset(marker),
              marker.isSelected && styles.raised,
            ]}
          >
            <MapPin marker={marker} />
          </Pressable>
        ))}
      <Text
        variant="caption"
        color="textSecondary"
        style={[styles.credits, { bottom: props.bottomInset }]}
      >
        {basemap?.attribution}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
  raised: { zIndex: 1 },
  credits: { position: 'absolute', left: SPACING.lg, marginBottom: SPACING.xs, fontSize: 10 },
});
