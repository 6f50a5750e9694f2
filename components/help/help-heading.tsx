import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/ui/illustration';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/tokens';
import { useDependencies } from '@/contexts/dependencies-context';

export function HelpHeading() {
  const { hours } = useDependencies().config.support;

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text role="heading" variant="title">
          How can we help?
        </Text>
        <Text color="textSecondary">We’re here seven days a week.</Text>
        <Text variant="smallStrong" color="textSecondary">
          {hours}
        </Text>
      </View>
      <Illustration name="bell" size={64} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  labels: { flex: 1, gap: 2 },
});
