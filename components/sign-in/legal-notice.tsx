import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/tokens';
import { useLegalLinks } from '@/hooks/use-legal-links';

export function LegalNotice() {
  const { openPrivacyPolicy, openTerms } = useLegalLinks();

  return (
    <View style={styles.notice}>
      <Text variant="small" color="textSecondary" align="center">
        By continuing, you agree to our
      </Text>
      <View style={styles.links}>
        <TextButton role="link" label="Terms of service" color="text" onPress={openTerms} />
        <TextButton role="link" label="Privacy policy" color="text" onPress={openPrivacyPolicy} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 'auto' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
});
