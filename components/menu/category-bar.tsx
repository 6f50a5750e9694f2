import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '@/components/ui/chip';
import { TAB_LIST_PROPS } from '@/constants/accessibility';
import { SPACING } from '@/constants/tokens';
import type { MenuCategory } from '@/domain/schemas/menu';

/** Keeps the previous chip visible to the left of the active one. */
const ACTIVE_CHIP_INSET = 120;

interface CategoryBarProps {
  categories: MenuCategory[];
  activeIndex: number;
  onSelect: (index: number) => void;
}

/** A row of category tabs that keeps the active one in view. */
export function CategoryBar({ categories, activeIndex, onSelect }: CategoryBarProps) {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [chipOffsets, setChipOffsets] = useState<Record<number, number>>({});
  const scrollOffset = Math.max((chipOffsets[activeIndex] ?? 0) - ACTIVE_CHIP_INSET, 0);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  function storeChipOffset(index: number, { nativeEvent }: LayoutChangeEvent) {
    setChipOffsets((offsets) => ({ ...offsets, [index]: nativeEvent.layout.x }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
    >
      <View {...TAB_LIST_PROPS} aria-label="Menu categories" style={styles.chips}>
        {categories.map(({ id, name }, index) => (
          <Chip
            key={id}
            role="tab"
            label={name}
            isSelected={index === activeIndex}
            onPress={() => onSelect(index)}
            onLayout={(event) => storeChipOffset(index, event)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
