import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/tokens';
import type { NamedCartLine } from '@/domain/schemas/cart';
import { calculateLineCents } from '@/domain/totals';
import { formatMoney } from '@/utils/format-number';

import { LineDetails } from './line-details';

/** A read-only line with its quantity, options, note and amount. */
export function LineSummary({ line }: { line: NamedCartLine }) {
  return (
    <View style={styles.line}>
      <View style={styles.labels}>
        <Text variant="smallStrong">{`${line.qty} × ${line.itemName}`}</Text>
        <LineDetails line={line} />
      </View>
      <Text variant="small" isTabular>
        {formatMoney(calculateLineCents(line))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.md },
  labels: { flex: 1 },
});
