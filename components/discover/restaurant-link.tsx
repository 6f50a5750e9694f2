import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import type { Restaurant } from '@/domain/schemas/restaurant';

interface RestaurantLinkProps {
  restaurant: Restaurant;
  /** The texts that `children` render after the name, in order, for the accessibility label. */
  detailTexts: (string | undefined)[];
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the restaurant. A screen reader reads it as one control. */
export function RestaurantLink({ restaurant, detailTexts, style, children }: RestaurantLinkProps) {
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={[restaurant.name, ...detailTexts].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Restaurant', { restaurantId: restaurant.id })}
      style={style}
    >
      {children}
    </Touchable>
  );
}
