import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { FULFILLMENT_MODES } from '@/constants/fulfillment-modes';
import type { DiscoverResult } from '@/domain/discover-filters';
import { listOfferedModes } from '@/domain/fulfillment';
import { formatDistance } from '@/utils/format-number';

interface RestaurantLinkProps {
  result: DiscoverResult;
  /** The open status and timing that `children` show, for the accessibility label. */
  statusTexts: (string | undefined)[];
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the restaurant. A screen reader reads it as one control. */
export function RestaurantLink({ result, statusTexts, style, children }: RestaurantLinkProps) {
  const navigation = useNavigation();
  const { restaurant, distanceMi } = result;
  const labelParts = [
    restaurant.name,
    ...restaurant.cuisines,
    formatDistance(distanceMi),
    ...statusTexts,
    ...listOfferedModes(restaurant).map((mode) => FULFILLMENT_MODES[mode].label),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Restaurant', { restaurantId: restaurant.id })}
      style={style}
    >
      {children}
    </Touchable>
  );
}
