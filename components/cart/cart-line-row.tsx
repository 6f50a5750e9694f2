import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Photo } from '@/components/ui/photo';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { MAX_LINE_QUANTITY } from '@/domain/limits';
import type { NamedCartLine } from '@/domain/schemas/cart';
import type { MenuItem } from '@/domain/schemas/menu';
import { useLineActions } from '@/hooks/use-line-actions';
import { usePhoto } from '@/hooks/use-photo';
import { useScaledWindowSize } from '@/hooks/use-scaled-window-size';
import { formatMoney } from '@/utils/format-number';

import type { EditTarget } from './edit-line-sheet';
import { LineDetails } from './line-details';

const PHOTO_SIZE = 64;

/** Below this scaled window width, the price and the stepper form a row under the details. */
const MIN_TWO_COLUMN_WIDTH = 290;

interface CartLineRowProps {
  /** The stored line, whose identity changes only when the diner changes it. */
  line: NamedCartLine;
  /** The line's amount at the current price. */
  amountCents: number;
  /** Undefined until the menu loads, and for an item that is not on it. */
  item: MenuItem | undefined;
  isUnavailable: boolean;
  onEdit: (target: EditTarget) => void;
}

/** Memoized, so that a quantity change renders only its own row. */
export const CartLineRow = memo(function CartLineRow({
  line,
  amountCents,
  item,
  isUnavailable,
  onEdit,
}: CartLineRowProps) {
  const { replaceLine, removeLine } = useLineActions();
  const photo = usePhoto(item?.photoUrl);
  const isStacked = useScaledWindowSize().width < MIN_TWO_COLUMN_WIDTH;
  const isEditable = item !== undefined && !isUnavailable;
  const textColor = isUnavailable ? 'textSecondary' : 'text';

  return (
    <View style={[styles.line, !isStacked && styles.columns]}>
      <Touchable
        aria-label={[`${line.qty} ${line.itemName}`, ...line.optionNames, line.note, 'Edit']
          .filter(Boolean)
          .join(', ')}
        isDisabled={!isEditable}
        onPress={() => item && onEdit({ line, item })}
        style={[styles.details, !isStacked && styles.flexible]}
      >
        {photo && <Photo {...photo} style={styles.photo} />}
        <View style={styles.flexible}>
          <Text variant="bodyStrong" color={textColor}>
            {line.itemName}
          </Text>
          <LineDetails line={line} />
          {isEditable && (
            <Text variant="smallStrong" color="primary">
              Edit
            </Text>
          )}
        </View>
      </Touchable>
      <View style={isStacked ? styles.controlRow : styles.controlColumn}>
        <Text variant="bodyStrong" color={textColor} isTabular>
          {formatMoney(amountCents)}
        </Text>
        {!isUnavailable && (
          <Stepper
            value={line.qty}
            max={MAX_LINE_QUANTITY}
            itemName={line.itemName}
            onChange={(qty) => replaceLine(line, { ...line, qty })}
            onRemove={() => removeLine(line)}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { gap: SPACING.sm },
  columns: { flexDirection: 'row' },
  details: {
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    margin: -SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.thumbnail,
  },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: RADII.thumbnail },
  flexible: { flex: 1 },
  controlRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  controlColumn: { alignItems: 'flex-end' },
});
