import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import type { Order } from '@/domain/schemas/order';
import { listTimelineSteps } from '@/utils/format-order';
import { formatTime } from '@/utils/format-time';

import { TimelineSegment } from './timeline-segment';

interface OrderTimelineProps {
  order: Order;
  hasTimes?: boolean;
}

export function OrderTimeline({ order, hasTimes = false }: OrderTimelineProps) {
  const steps = listTimelineSteps(order);
  if (steps.length === 0) return null;

  return (
    <View role="list" style={styles.timeline}>
      {steps.map(({ status, label, reachedAt }, index) => (
        <TimelineSegment
          key={status}
          index={index}
          label={label}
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
  timeline: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginRight: -6 },
});
