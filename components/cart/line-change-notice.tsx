import alertCircleIcon from '@iconify-icons/mdi/alert-circle-outline';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { RADII, SPACING } from '@/constants/tokens';
import type { CheckedLine } from '@/domain/cart-check';
import { useLineActions } from '@/hooks/use-line-actions';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatLineChange } from '@/utils/format-line-change';

import type { EditTarget } from './edit-line-sheet';

interface LineChangeNoticeProps {
  checkedLine: CheckedLine;
  onEdit: (target: EditTarget) => void;
}

export function LineChangeNotice({ checkedLine, onEdit }: LineChangeNoticeProps) {
  const styles = useStyles();
  const { replaceLine, removeLine } = useLineActions();
  const { status, line, item } = checkedLine;

  const renderAction = (label: string, onPress: () => void) => (
    <TextButton
      label={label}
      aria-label={`${label} ${line.itemName}`}
      color="warningText"
      onPress={onPress}
    />
  );

  return (
    <View style={styles.notice}>
      <Icon icon={alertCircleIcon} size={20} color="warningText" />
      <View style={styles.body}>
        <Text role="alert" variant="small" color="warningText">
          {formatLineChange(checkedLine)}
        </Text>
        <View style={styles.actions}>
          {status === 'price_changed' && renderAction('Keep', () => replaceLine(line, line))}
          {status !== 'item_unavailable' && renderAction('Edit', () => onEdit({ line, item }))}
          {renderAction('Remove', () => removeLine(line))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.warningTint,
  },
  body: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
}));
