import mapMarkerIcon from '@iconify-icons/mdi/map-marker-outline';
import phoneIcon from '@iconify-icons/mdi/phone-outline';
import { View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet/sheet';
import { formatPhone } from '@/domain/phone';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { useContactActions } from '@/hooks/use-contact-actions';

import { WeeklyHours } from './weekly-hours';

interface RestaurantInfoSheetProps {
  restaurant: Restaurant;
  now: Date;
  onClose: () => void;
}

export function RestaurantInfoSheet({ restaurant, now, onClose }: RestaurantInfoSheetProps) {
  const { callPhone, openDirections } = useContactActions();

  return (
    <Sheet isOpen title="Hours and info" subtitle={restaurant.name} onClose={onClose}>
      <WeeklyHours schedule={restaurant} now={now} />
      <Divider spacing={0} />
      <View>
        <ListRow
          icon={mapMarkerIcon}
          title="Directions"
          subtitle={restaurant.address}
          onPress={() => openDirections(restaurant)}
        />
        <ListRow
          icon={phoneIcon}
          title="Call"
          subtitle={formatPhone(restaurant.phone)}
          onPress={() => callPhone(restaurant.phone)}
        />
      </View>
    </Sheet>
  );
}
