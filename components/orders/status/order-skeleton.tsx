import { StyleSheet } from 'react-native';

import { Block } from '@/components/ui/block';
import { RowSkeleton } from '@/components/ui/row-skeleton';
import { Skeleton } from '@/components/ui/skeleton';
import { RADII, SPACING } from '@/constants/tokens';

export function OrderSkeleton() {
  return (
    <>
      <Block accessible role="progressbar" aria-label="Loading your order" style={styles.block}>
        <Skeleton width="40%" />
        <Skeleton width="55%" height={32} />
        <Skeleton width="70%" />
        <Skeleton height={32} />
        <Skeleton height={110} radius={RADII.photo} />
      </Block>
      <Block hasRows>
        <RowSkeleton />
      </Block>
    </>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.md },
});
