import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/ui/illustration';
import type { IllustrationName } from '@/constants/illustrations';
import { RADII } from '@/constants/tokens';
import type { ColorName } from '@/constants/tokens';
import { useLayoutHeight } from '@/hooks/use-layout-height';
import { useTheme } from '@/hooks/use-theme';

const COLUMNS: { name: IllustrationName; tint: ColorName }[][] = [
  [
    { name: 'noodles', tint: 'mintTint' },
    { name: 'taco', tint: 'peachTint' },
  ],
  [
    { name: 'pizza', tint: 'yellowTint' },
    { name: 'takeout-box', tint: 'brand' },
  ],
  [
    { name: 'sushi', tint: 'pinkTint' },
    { name: 'burger', tint: 'blueTint' },
  ],
];
const MAX_ILLUSTRATION_SIZE = 84;
const TILE_GAP = 10;
const COLUMN_OFFSET_RATIO = 0.09;

/** Below this height, only the last row of tiles is shown. */
const MIN_TWO_ROW_HEIGHT = 220;

/** Decorative tiles that fill the height that the rest of the screen leaves. */
export function FoodCollage() {
  const { colors } = useTheme();
  const [height, handleLayout] = useLayoutHeight();
  const rowCount = height < MIN_TWO_ROW_HEIGHT ? 1 : 2;
  const illustrationSize = Math.min(height / rowCount / 2, MAX_ILLUSTRATION_SIZE);
  const columnOffset = height * COLUMN_OFFSET_RATIO;

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.collage}>
      {COLUMNS.map((tiles, index) => (
        <View
          key={index}
          style={[
            styles.column,
            index === 1 ? { paddingBottom: columnOffset } : { paddingTop: columnOffset },
          ]}
        >
          {height > 0 &&
            tiles.slice(-rowCount).map(({ name, tint }) => (
              <View key={name} style={[styles.tile, { backgroundColor: colors[tint] }]}>
                <Illustration name={name} size={illustrationSize} />
              </View>
            ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: TILE_GAP,
    minHeight: 116,
    overflow: 'hidden',
  },
  column: { width: '37%', gap: TILE_GAP },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.block },
});
