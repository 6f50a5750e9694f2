import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/tokens';
import type { WeeklySchedule } from '@/domain/hours';
import { getLocalDayAt } from '@/domain/timezone';
import { formatWeeklyHours } from '@/utils/format-hours';
import { formatTime, isDeviceOffsetDifferent } from '@/utils/format-time';

interface WeeklyHoursProps {
  schedule: WeeklySchedule;
  now: Date;
}

export function WeeklyHours({ schedule: { hours, timezone }, now }: WeeklyHoursProps) {
  const today = getLocalDayAt(now, timezone).weekday;

  return (
    <View style={styles.table}>
      {formatWeeklyHours(hours).map(({ day, dayName, intervals }) => {
        const variant = day === today ? 'smallStrong' : 'small';
        const color = day === today ? 'text' : 'textSecondary';
        return (
          <View key={day} accessible style={styles.row}>
            <Text variant={variant} color={color}>
              {day === today ? `${dayName} (today)` : dayName}
            </Text>
            <Text variant={variant} color={color} align="right" style={styles.intervals}>
              {intervals.join('\n') || 'Closed'}
            </Text>
          </View>
        );
      })}
      {isDeviceOffsetDifferent(now, timezone) && (
        <Text variant="caption" color="textSecondary">
          {`Hours are in the restaurant’s time, where it’s now ${formatTime(now, timezone)}.`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  intervals: { flexGrow: 1, flexShrink: 1 },
});
