import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { SelectionMark } from '@/components/ui/selection-mark';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import type { MenuOption, OptionGroup } from '@/domain/schemas/menu';
import { playHaptic } from '@/services/haptics';
import { formatPriceDelta } from '@/utils/format-number';

import type { OptionToggle } from './use-option-selection';

interface OptionRowProps {
  group: OptionGroup;
  option: MenuOption;
  isSelected: boolean;
  onToggle: (toggle: OptionToggle) => void;
}

/** Memoized, so that a pick renders only the rows whose selection changed. */
export const OptionRow = memo(function OptionRow({
  group,
  option,
  isSelected,
  onToggle,
}: OptionRowProps) {
  const role = group.maxPick === 1 ? 'radio' : 'checkbox';
  const detail = formatOptionDetail(option);

  function handlePress() {
    playHaptic('selection');
    onToggle({ group, optionId: option.id });
  }

  return (
    <Touchable
      role={role}
      aria-label={detail ? `${option.name}, ${detail}` : option.name}
      aria-checked={isSelected}
      isDisabled={!option.available}
      onPress={handlePress}
      style={styles.row}
    >
      <SelectionMark type={role} isSelected={isSelected} isDisabled={!option.available} />
      <Text color={option.available ? 'text' : 'textSecondary'} style={styles.name}>
        {option.name}
      </Text>
      {detail !== undefined && (
        <Text variant="small" color="textSecondary" isTabular>
          {detail}
        </Text>
      )}
    </Touchable>
  );
});

function formatOptionDetail({ available, priceDeltaCents }: MenuOption): string | undefined {
  if (!available) return 'Sold out';
  return priceDeltaCents === 0 ? undefined : formatPriceDelta(priceDeltaCents);
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    marginHorizontal: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.thumbnail,
  },
  name: { flex: 1 },
});
