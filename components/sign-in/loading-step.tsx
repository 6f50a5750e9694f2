import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { StackHeader } from '@/components/ui/stack-header';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { useProfile } from '@/hooks/use-profile';

import { SignInNotice } from './sign-in-notice';

export function LoadingStep() {
  const { error, isPaused, refetch } = useProfile();

  return (
    <Screen background="surface">
      <StackHeader />
      <View style={styles.content}>
        <SignInNotice error={error} onRetry={refetch} />
        {!error && !isPaused && (
          <View accessible role="progressbar" aria-label="Signing you in" style={styles.skeletons}>
            <Skeleton width={72} height={72} radius={RADII.photo} />
            <Skeleton width="70%" height={32} />
            <Skeleton width="90%" />
            <Skeleton height={SIZES.field} radius={RADII.control} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg },
  skeletons: { gap: SPACING.lg },
});
