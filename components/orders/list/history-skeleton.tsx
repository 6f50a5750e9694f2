import { StyleSheet } from 'react-native';

import { Block } from '@/components/ui/block';
import { RowSkeleton } from '@/components/ui/row-skeleton';
import { Skeleton } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/tokens';

export function HistorySkeleton() {
  return (
    <Block accessible role="progressbar" aria-label="Loading your orders" style={styles.block}>
      <Skeleton width="35%" height={20} />
      <RowSkeleton />
      <RowSkeleton />
      <RowSkeleton />
    </Block>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.md },
});
