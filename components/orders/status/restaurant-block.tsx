import navigationIcon from '@iconify-icons/mdi/navigation-variant-outline';
import phoneIcon from '@iconify-icons/mdi/phone-outline';
import { StyleSheet, View } from 'react-native';

import { Block } from '@/components/ui/block';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { RestaurantPhoto } from '@/components/ui/restaurant-photo';
import { formatPhone } from '@/domain/phone';
import type { Order } from '@/domain/schemas/order';
import { useContactActions } from '@/hooks/use-contact-actions';

export function RestaurantBlock({ order: { restaurant } }: { order: Order }) {
  const { callPhone, openDirections } = useContactActions();

  return (
    <Block hasRows>
      <ListRow
        leading={<RestaurantPhoto restaurant={restaurant} size={48} />}
        title={restaurant.name}
        subtitle={formatPhone(restaurant.phone)}
        trailing={
          <View style={styles.actions}>
            <IconButton
              icon={phoneIcon}
              aria-label={`Call ${restaurant.name}`}
              onPress={() => callPhone(restaurant.phone)}
            />
            <IconButton
              icon={navigationIcon}
              aria-label={`Directions to ${restaurant.name}`}
              onPress={() => openDirections(restaurant)}
            />
          </View>
        }
      />
    </Block>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 6 },
});
