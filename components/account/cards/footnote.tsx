import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { IconSource } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/tokens';

interface FootnoteProps {
  icon: IconSource;
  text: string;
}

export function Footnote({ icon, text }: FootnoteProps) {
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={18} color="textSecondary" />
      <Text variant="small" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
