import crosshairsIcon from '@iconify-icons/mdi/crosshairs-gps';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AddressRow } from '@/components/account/addresses/address-row';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet/sheet';
import { Text } from '@/components/ui/text';
import { useLocation } from '@/contexts/location-context';
import type { GeocodeMatch } from '@/domain/schemas/geocoding';
import { useAddresses } from '@/hooks/use-addresses';
import { useRequestPosition } from '@/hooks/use-device-position';
import { useTheme } from '@/hooks/use-theme';
import type { PositionFailure } from '@/services/device-location';
import type { DinerLocation } from '@/services/storage/location-storage';

import { AddressSearch } from './address-search';
import { PositionFailureBanner } from './position-failure-banner';

interface LocationSheetProps {
  /** Why the device position was unavailable, when that opened the sheet. */
  initialFailure?: PositionFailure;
  onClose: () => void;
}

export function LocationSheet({ initialFailure, onClose }: LocationSheetProps) {
  const { colors } = useTheme();
  const { location: currentLocation, setLocation } = useLocation();
  const { data: addresses } = useAddresses();
  const [failure, setFailure] = useState(initialFailure);

  function selectLocation(location: DinerLocation) {
    setLocation(location);
    onClose();
  }

  function selectGeocodeMatch({ city, state, zip, lat, lng }: GeocodeMatch) {
    selectLocation({ source: 'address', label: `${city}, ${state} ${zip}`, lat, lng });
  }

  const { requestPosition, isLocating } = useRequestPosition({
    onLocate: selectLocation,
    onFailure: setFailure,
  });

  return (
    <Sheet isOpen title="Set your location" onClose={onClose}>
      {failure && !isLocating && <PositionFailureBanner failure={failure} />}
      <AddressSearch
        autoFocus={!currentLocation && !initialFailure}
        onSelect={selectGeocodeMatch}
      />
      <View>
        <ListRow
          icon={crosshairsIcon}
          iconTone="primary"
          title="Use current location"
          aria-busy={isLocating}
          isDisabled={isLocating}
          trailing={
            isLocating ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined
          }
          onPress={requestPosition}
        />
        {addresses?.map((address) => (
          <AddressRow
            key={address.id}
            address={address}
            onPress={() => selectGeocodeMatch(address)}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        Place names from GeoNames, CC BY 4.0
      </Text>
    </Sheet>
  );
}
