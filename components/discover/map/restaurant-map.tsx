import crosshairsIcon from '@iconify-icons/mdi/crosshairs-gps';
import refreshIcon from '@iconify-icons/mdi/refresh';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { RADII, SPACING } from '@/constants/tokens';
import { useDependencies } from '@/contexts/dependencies-context';
import type { Coordinates } from '@/domain/schemas/common';
import type { DiscoverState } from '@/hooks/use-discover';
import { useLayoutHeight } from '@/hooks/use-layout-height';
import { playHaptic } from '@/services/haptics';
import type { MapMarker } from '@/types/map-view';
import { buildMarkers, getNextSelectedId } from '@/utils/map-markers';
import { fitRegion, scaleRegion } from '@/utils/map-region';

import { MapStatus } from './map-status';
import { RestaurantPreview } from './restaurant-preview';
import { useMapCamera } from './use-map-camera';

const CLUSTER_ZOOM_FACTOR = 0.35;
/** How far below the map's center the preview starts, as a fraction of the map's height. */
const PREVIEW_OFFSET_RATIO = 0.15;

interface RestaurantMapProps {
  location: Coordinates;
  discover: DiscoverState;
}

export function RestaurantMap({ location, discover }: RestaurantMapProps) {
  const { MapView } = useDependencies();
  const { results, filters, mapCenter, setMapCenter } = discover;
  const restaurants = results.map((result) => result.restaurant);
  const { mapRef, region, setRegion, showRegion, hasMoved } = useMapCamera(
    mapCenter ?? location,
    restaurants,
    filters,
  );
  const [selectedId, setSelectedId] = useState<string>();
  const [previewHeight, handlePreviewLayout] = useLayoutHeight();
  // The preview consumes Android's back action, so it must unmount under another screen.
  const isFocused = useIsFocused();
  const selectedResult = results.find(({ restaurant }) => restaurant.id === selectedId);
  const bottomInset = selectedResult ? previewHeight : 0;

  function selectRestaurant(restaurantId: string | undefined) {
    Keyboard.dismiss();
    setSelectedId(restaurantId);
  }

  function handleMarkerPress(marker: MapMarker) {
    playHaptic('selection');
    if (marker.restaurantCount === 1) {
      selectRestaurant(getNextSelectedId(restaurants, marker));
      const isUnderPreview = marker.lat < region.lat - region.latDelta * PREVIEW_OFFSET_RATIO;
      if (isUnderPreview && !selectedResult) showRegion({ ...region, lat: marker.lat });
    } else {
      const { lat, lng } = marker;
      showRegion(scaleRegion({ ...region, lat, lng }, CLUSTER_ZOOM_FACTOR));
    }
  }

  function recenterMap() {
    setMapCenter(undefined);
    showRegion(fitRegion(location, mapCenter ? [] : restaurants));
  }

  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        initialRegion={region}
        origin={location}
        markers={buildMarkers(restaurants, region, selectedId)}
        bottomInset={bottomInset}
        onMarkerPress={handleMarkerPress}
        onBackgroundPress={() => selectRestaurant(undefined)}
        onRegionChange={setRegion}
      />
      <View style={styles.topOverlay}>
        {hasMoved && (
          <Chip
            isFloating
            icon={refreshIcon}
            label="Search this area"
            onPress={() => setMapCenter({ lat: region.lat, lng: region.lng })}
          />
        )}
        <MapStatus discover={discover} />
      </View>
      <IconButton
        variant="floating"
        icon={crosshairsIcon}
        aria-label="Recenter map"
        onPress={recenterMap}
        style={[styles.recenterButton, { bottom: bottomInset + SPACING.xxl }]}
      />
      {selectedResult && isFocused && (
        <RestaurantPreview
          result={selectedResult}
          onLayout={handlePreviewLayout}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: -RADII.block, overflow: 'hidden' },
  topOverlay: {
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: RADII.block,
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  recenterButton: { position: 'absolute', right: SPACING.lg },
});
