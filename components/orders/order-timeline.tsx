import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import type { Order } from '@/domain/schemas/order';
import { useScaledWindowSize } from '@/hooks/use-scaled-window-size';
import { listTimelineSteps } from '@/utils/format-order';
import { formatTime } from '@/utils/format-time';

import { TimelineSegment } from './timeline-segment';

/** The scaled window width that each step needs for its longest word, margins included. */
const MIN_STEP_WIDTH = 64;

interface OrderTimelineProps {
  order: Order;
  hasTimes?: boolean;
}

export function OrderTimeline({ order, hasTimes = false }: OrderTimelineProps) {
  const steps = listTimelineSteps(order);
  const isVertical = useScaledWindowSize().width < steps.length * MIN_STEP_WIDTH;
  if (steps.length === 0) return null;

  return (
    <View role="list" style={isVertical ? styles.vertical : styles.horizontal}>
      {steps.map(({ status, label, reachedAt }, index) => (
        <TimelineSegment
          key={status}
          index={index}
          label={label}
          isVertical={isVertical}
          isReached={reachedAt !== undefined}
          time={
            hasTimes && reachedAt ? formatTime(reachedAt, order.restaurant.timezone) : undefined
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', marginRight: -6 },
  vertical: { gap: SPACING.xs },
});
