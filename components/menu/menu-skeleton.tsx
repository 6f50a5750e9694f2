import { StyleSheet, View } from 'react-native';

import { Block } from '@/components/ui/block';
import { Skeleton } from '@/components/ui/skeleton';
import { RADII, SIZES, SPACING } from '@/constants/tokens';

import { ITEM_PHOTO_SIZE } from './menu-item-row';

const PLACEHOLDER_KEYS = [0, 1, 2];

export function MenuSkeleton() {
  return (
    <Block accessible role="progressbar" aria-label="Loading the menu" style={styles.block}>
      <View style={styles.row}>
        {PLACEHOLDER_KEYS.map((key) => (
          <Skeleton key={key} width={80} height={SIZES.chip} radius={RADII.pill} />
        ))}
      </View>
      <Skeleton width="35%" height={24} />
      {PLACEHOLDER_KEYS.map((key) => (
        <View key={key} style={styles.row}>
          <View style={styles.labels}>
            <Skeleton width="55%" height={18} />
            <Skeleton width="95%" height={14} />
            <Skeleton width="75%" height={14} />
            <Skeleton width="25%" />
          </View>
          <Skeleton width={ITEM_PHOTO_SIZE} height={ITEM_PHOTO_SIZE} radius={RADII.control} />
        </View>
      ))}
    </Block>
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 1, gap: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.sm },
  labels: { flex: 1, gap: SPACING.sm },
});
