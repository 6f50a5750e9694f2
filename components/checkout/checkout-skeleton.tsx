import { StyleSheet, View } from 'react-native';

import { Block } from '@/components/ui/block';
import { RowSkeleton } from '@/components/ui/row-skeleton';
import { Skeleton } from '@/components/ui/skeleton';
import { RADII, SIZES, SPACING } from '@/constants/tokens';

export function CheckoutSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading checkout" style={styles.column}>
      <Block style={styles.column}>
        <Skeleton height={SIZES.button} radius={RADII.control} />
        <RowSkeleton />
      </Block>
      {['time', 'tip'].map((section) => (
        <Block key={section} style={styles.column}>
          <Skeleton width="35%" height={SPACING.xl} />
          <Skeleton height={SIZES.button} radius={RADII.control} />
        </Block>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
});
