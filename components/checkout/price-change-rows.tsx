import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { getLineKey } from '@/domain/cart';
import type { CheckedLine } from '@/domain/cart-check';
import { listRepricedLines } from '@/domain/price-change';
import type { PriceChange } from '@/domain/price-change';
import { calculateLineCents } from '@/domain/totals';
import { usePhoto } from '@/hooks/use-photo';
import { formatCount, formatMoney } from '@/utils/format-number';

const CHARGES = [
  { label: 'Tax', field: 'taxCents' },
  { label: 'Delivery fee', field: 'deliveryFeeCents' },
  { label: 'Tip', field: 'tipCents' },
] as const;

interface PriceChangeRowsProps {
  change: PriceChange;
  /** The source of the dish photos. */
  checkedLines: CheckedLine[];
}

/** One row per changed amount, so that the differences add up to that of the total. */
export function PriceChangeRows({ change, checkedLines }: PriceChangeRowsProps) {
  const { previous, current } = change;
  const changedCharges = CHARGES.filter(
    ({ field }) => previous.totals[field] !== current.totals[field],
  );

  return (
    <View style={styles.rows}>
      {listRepricedLines(change).map(({ line, previousLine }) => (
        <ChangeRow
          key={getLineKey(line)}
          variant="bodyStrong"
          label={line.itemName}
          detail={formatCount(line.qty, 'item')}
          photoUrl={checkedLines.find(({ item }) => item?.id === line.itemId)?.item?.photoUrl}
          previousCents={calculateLineCents(previousLine)}
          currentCents={calculateLineCents(line)}
        />
      ))}
      {changedCharges.map(({ label, field }) => (
        <ChangeRow
          key={field}
          variant="small"
          label={label}
          previousCents={previous.totals[field]}
          currentCents={current.totals[field]}
        />
      ))}
      <Divider spacing={SPACING.xs} />
      <ChangeRow
        variant="heading"
        label="New total"
        previousCents={previous.totals.totalCents}
        currentCents={current.totals.totalCents}
      />
    </View>
  );
}

interface ChangeRowProps {
  variant: 'small' | 'bodyStrong' | 'heading';
  label: string;
  detail?: string;
  photoUrl?: string;
  previousCents: number;
  currentCents: number;
}

function ChangeRow({
  variant,
  label,
  detail,
  photoUrl,
  previousCents,
  currentCents,
}: ChangeRowProps) {
  const photo = usePhoto(photoUrl);
  const previousAmount = formatMoney(previousCents);
  const currentAmount = formatMoney(currentCents);

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${currentAmount}, was ${previousAmount}`}
      style={styles.row}
    >
      {photo && <Photo {...photo} style={styles.photo} />}
      <View style={styles.labels}>
        <Text variant={variant} color={variant === 'small' ? 'textSecondary' : 'text'}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      <View style={styles.amounts}>
        <Text variant="small" color="textSecondary" isTabular style={styles.previousAmount}>
          {previousAmount}
        </Text>
        <Text variant={variant} isTabular>
          {currentAmount}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  photo: { width: SIZES.field, height: SIZES.field, borderRadius: RADII.thumbnail },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: '35%' },
  amounts: { flexDirection: 'row', alignItems: 'baseline', gap: 6, marginLeft: 'auto' },
  previousAmount: { textDecorationLine: 'line-through' },
});
