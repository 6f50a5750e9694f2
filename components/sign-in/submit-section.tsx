import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/tokens';
import { useIsOnline } from '@/hooks/use-is-online';

import { SignInNotice } from './sign-in-notice';

interface SubmitSectionProps {
  label: string;
  error: Error | null;
  isSubmitting: boolean;
  onSubmit: () => void;
  /** Secondary buttons. */
  children?: ReactNode;
}

export function SubmitSection({
  label,
  error,
  isSubmitting,
  onSubmit,
  children,
}: SubmitSectionProps) {
  const isOnline = useIsOnline();

  return (
    <View style={styles.section}>
      <SignInNotice error={error} />
      <Button label={label} isLoading={isSubmitting} isDisabled={!isOnline} onPress={onSubmit} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.xs },
});
