import { useState } from 'react';
import { Keyboard } from 'react-native';

import { DiscoverHeader } from '@/components/discover/discover-header';
import { RestaurantMap } from '@/components/discover/map/restaurant-map';
import { RestaurantList } from '@/components/discover/restaurant-list';
import { Screen } from '@/components/ui/screen';
import { useLocation } from '@/contexts/location-context';
import { hasActiveFilter } from '@/domain/discover-filters';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFollowDevicePosition } from '@/hooks/use-device-position';
import { useDiscover } from '@/hooks/use-discover';
import type { DinerLocation } from '@/services/storage/location-storage';
import { formatCount } from '@/utils/format-number';

export function DiscoverScreen() {
  const { location } = useLocation();

  useFollowDevicePosition();

  return location && <DiscoverContent location={location} />;
}

function DiscoverContent({ location }: { location: DinerLocation }) {
  const discover = useDiscover(location);
  const [isMapShown, setIsMapShown] = useState(false);
  const resultCountText = formatCount(discover.results.length, 'restaurant');
  // A new location resets the scroll position and the map's region.
  const locationKey = `${location.lat},${location.lng}`;

  useAnnouncement(hasActiveFilter(discover.filters) ? resultCountText : undefined);

  function toggleMap() {
    Keyboard.dismiss();
    setIsMapShown(!isMapShown);
  }

  return (
    <Screen>
      <DiscoverHeader
        location={location}
        discover={discover}
        isMapShown={isMapShown}
        onToggleMap={toggleMap}
      />
      {isMapShown ? (
        <RestaurantMap key={locationKey} location={location} discover={discover} />
      ) : (
        <RestaurantList key={locationKey} discover={discover} />
      )}
    </Screen>
  );
}
