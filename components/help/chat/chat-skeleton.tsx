import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { RADII, SPACING } from '@/constants/tokens';

export function ChatSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading messages" style={styles.list}>
      <Skeleton width="75%" height={64} radius={RADII.photo} style={styles.ownMessage} />
      <Skeleton width="75%" height={84} radius={RADII.photo} />
      <Skeleton width="45%" height={42} radius={RADII.photo} style={styles.ownMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: SPACING.md,
    padding: SPACING.lg,
    overflow: 'hidden',
  },
  ownMessage: { alignSelf: 'flex-end' },
});
