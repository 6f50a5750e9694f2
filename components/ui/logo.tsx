import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './text';

export function Logo() {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <View aria-hidden>
        <Image
          source={require('../../assets/brand/logo.svg')}
          contentFit="contain"
          tintColor={colors.primary}
          style={styles.mark}
        />
      </View>
      <Text variant="title" color="primary">
        Takewell
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // The margin centers the bag's body, without its handle, on the wordmark.
  mark: { width: 32, height: 32, marginBottom: SPACING.sm },
});
