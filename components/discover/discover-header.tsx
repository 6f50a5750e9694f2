import listIcon from '@iconify-icons/mdi/format-list-bulleted';
import mapIcon from '@iconify-icons/mdi/map-outline';
import { StyleSheet, View } from 'react-native';

import { LocationButton } from '@/components/location/location-button';
import { Banner } from '@/components/ui/banner';
import { Chip } from '@/components/ui/chip';
import { HeaderBlock } from '@/components/ui/header-block';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { SearchField } from '@/components/ui/search-field';
import { SPACING } from '@/constants/tokens';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import type { DiscoverState } from '@/hooks/use-discover';
import { useIsOnline } from '@/hooks/use-is-online';
import type { DinerLocation } from '@/services/storage/location-storage';

import { FilterChips } from './filter-chips';

interface DiscoverHeaderProps {
  location: DinerLocation;
  discover: DiscoverState;
  isMapShown: boolean;
  onToggleMap: () => void;
}

export function DiscoverHeader({
  location,
  discover,
  isMapShown,
  onToggleMap,
}: DiscoverHeaderProps) {
  const { query, cuisines, filters, setFilters } = discover;

  return (
    <HeaderBlock style={styles.header}>
      <View style={styles.row}>
        <LocationButton location={location} />
        <Chip
          label={isMapShown ? 'List' : 'Map'}
          icon={isMapShown ? listIcon : mapIcon}
          onPress={onToggleMap}
        />
      </View>
      <SearchField
        placeholder="Search restaurants"
        value={filters.searchText}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={(searchText) => setFilters({ ...filters, searchText })}
      />
      <FilterChips cuisines={cuisines} filters={filters} onChange={setFilters} />
      {query.data && <SavedResultsBanner query={query} />}
    </HeaderBlock>
  );
}

function SavedResultsBanner({ query }: Pick<DiscoverState, 'query'>) {
  const isOnline = useIsOnline();

  if (!isOnline) return <OfflineBanner message="These are your last results." />;
  if (!query.isError) return null;
  return (
    <Banner
      message="We couldn’t update these results."
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  // The map extends under the rounded corners.
  header: { zIndex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
