import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/tokens';

import { Skeleton } from './skeleton';

/** The shape of a `ListRow` with a thumbnail. */
export function RowSkeleton() {
  return (
    <View style={styles.row}>
      <Skeleton width={SIZES.field} height={SIZES.field} radius={RADII.thumbnail} />
      <View style={styles.labels}>
        <Skeleton width="55%" />
        <Skeleton width="35%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 6 },
  labels: { flex: 1, gap: SPACING.sm },
});
