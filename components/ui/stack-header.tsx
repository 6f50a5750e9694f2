import arrowLeftIcon from '@iconify-icons/mdi/arrow-left';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/tokens';

import { HeaderBlock } from './header-block';
import { IconButton } from './icon-button';
import { Text } from './text';

interface StackHeaderProps {
  title?: string;
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  /** A `TextButton` or an `IconButton` at the right edge. */
  action?: ReactNode;
  children?: ReactNode;
}

export function StackHeader({ title, onBack, action, children }: StackHeaderProps) {
  const navigation = useNavigation();

  return (
    <HeaderBlock>
      <View style={styles.row}>
        <IconButton icon={arrowLeftIcon} aria-label="Back" onPress={onBack ?? navigation.goBack} />
        {title !== undefined && (
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </HeaderBlock>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
  action: { alignItems: 'flex-end', minWidth: SIZES.touchTarget },
});
