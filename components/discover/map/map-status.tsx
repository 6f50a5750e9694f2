import closeIcon from '@iconify-icons/mdi/close';
import refreshIcon from '@iconify-icons/mdi/refresh';
import { ActivityIndicator, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { RADII, SHADOWS, SIZES, SPACING } from '@/constants/tokens';
import { EMPTY_FILTERS } from '@/domain/discover-filters';
import type { DiscoverState } from '@/hooks/use-discover';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

/** The loading, offline, error and empty states of the map. */
export function MapStatus({
  discover: { query, results, setFilters },
}: {
  discover: DiscoverState;
}) {
  if (query.isFetching && query.dataUpdatedAt === 0)
    return <Notice isLoading message="Searching…" />;
  if (results.length > 0) return null;
  if (query.data?.length === 0) return <Notice message="No restaurants in this area yet" />;
  if (query.data) {
    return (
      <>
        <Notice message="Nothing matches" />
        <Chip
          isFloating
          icon={closeIcon}
          label="Clear filters"
          onPress={() => setFilters(EMPTY_FILTERS)}
        />
      </>
    );
  }
  if (query.isPaused) return <Notice message="You’re offline. Reconnect to search here." />;
  return (
    <>
      <Notice message="We couldn’t load restaurants" />
      <Chip isFloating icon={refreshIcon} label="Try again" onPress={() => void query.refetch()} />
    </>
  );
}

function Notice({ message, isLoading = false }: { message: string; isLoading?: boolean }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.notice}>
      {isLoading && <ActivityIndicator aria-hidden color={colors.inverseText} />}
      <Text role="alert" variant="smallStrong" color="inverseText" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZES.chip,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.photo,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.sm },
}));
