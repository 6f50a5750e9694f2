import checkBoldIcon from '@iconify-icons/mdi/check-bold';
import { View } from 'react-native';

import { RADII } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';

interface SelectionMarkProps {
  type: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
}

/** Only the drawing: the row around it has the role, the state and the press handler. */
export function SelectionMark({ type, isSelected, isDisabled = false }: SelectionMarkProps) {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.mark,
        styles[type],
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      {isSelected && type === 'radio' && <View style={styles.dot} />}
      {isSelected && type === 'checkbox' && (
        <Icon icon={checkBoldIcon} size={14} color="onPrimary" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  radio: { borderRadius: RADII.pill },
  checkbox: { borderRadius: 7 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  dot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.onPrimary },
}));
