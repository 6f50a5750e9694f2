import { ScrollView, StyleSheet } from 'react-native';

import { Illustration } from '@/components/ui/illustration';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/tokens';
import { useDependencies } from '@/contexts/dependencies-context';

export function ChatIntroduction({ restaurantName }: { restaurantName: string }) {
  const { hours } = useDependencies().config.support;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Illustration name="bell" size={72} />
      <Text role="heading" variant="title" align="center">
        What can we help with?
      </Text>
      <Text color="textSecondary" align="center">
        {`Ask us about your order from ${restaurantName}. We reply every day, ${hours}.`}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
});
