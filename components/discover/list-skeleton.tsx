import { StyleSheet, View } from 'react-native';

import { Block } from '@/components/ui/block';
import { Skeleton } from '@/components/ui/skeleton';
import { RADII, SPACING } from '@/constants/tokens';

import { PHOTO_ASPECT_RATIO } from './restaurant-card';

const CARD_COUNT = 2;

export function ListSkeleton() {
  return (
    <Block accessible role="progressbar" aria-label="Loading restaurants" style={styles.block}>
      <Skeleton width={110} height={26} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <View key={index} style={styles.card}>
          <Skeleton height="auto" radius={RADII.photo} style={styles.photo} />
          <Skeleton width="55%" height={20} />
          <Skeleton width="40%" />
          <Skeleton width="48%" />
        </View>
      ))}
    </Block>
  );
}

const styles = StyleSheet.create({
  // It fills the free height and clips the rest, so that there is nothing to scroll.
  block: { flexGrow: 1, height: 0, gap: SPACING.lg, overflow: 'hidden' },
  card: { gap: SPACING.md, paddingBottom: SPACING.sm },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO },
});
