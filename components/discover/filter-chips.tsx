import clockIcon from '@iconify-icons/mdi/clock-outline';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { getCuisineArtwork } from '@/constants/illustrations';
import { SPACING } from '@/constants/tokens';
import { includeSelectedCuisines, toggleCuisine } from '@/domain/discover-filters';
import type { DiscoverFilters } from '@/domain/discover-filters';
import { playHaptic } from '@/services/haptics';

interface FilterChipsProps {
  cuisines: string[];
  filters: DiscoverFilters;
  onChange: (filters: DiscoverFilters) => void;
}

export function FilterChips({ cuisines, filters, onChange }: FilterChipsProps) {
  function changeFilters(nextFilters: DiscoverFilters) {
    playHaptic('selection');
    onChange(nextFilters);
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <Chip
        role="checkbox"
        label="Open now"
        icon={clockIcon}
        isSelected={filters.isOpenNow}
        onPress={() => changeFilters({ ...filters, isOpenNow: !filters.isOpenNow })}
      />
      {includeSelectedCuisines(cuisines, filters.cuisines).map((cuisine) => (
        <Chip
          key={cuisine}
          role="checkbox"
          label={cuisine}
          illustration={getCuisineArtwork([cuisine]).illustration}
          isSelected={filters.cuisines.includes(cuisine)}
          onPress={() => changeFilters(toggleCuisine(filters, cuisine))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The vertical padding keeps each chip's hit slop inside the scroll view.
  scrollView: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
