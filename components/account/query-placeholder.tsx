import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { RADII, SIZES, SPACING } from '@/constants/tokens';

interface QueryPlaceholderProps {
  query: Pick<UseQueryResult, 'isError' | 'isPaused' | 'refetch'>;
  /** What `query` loads, such as "your cards". */
  subject: string;
}

/** The loading, offline or error state of a row whose query has no data. */
export function QueryPlaceholder({ query, subject }: QueryPlaceholderProps) {
  if (query.isPaused) {
    return <Text variant="small" color="textSecondary">{`Reconnect to see ${subject}.`}</Text>;
  }
  if (query.isError) {
    return (
      <Banner
        tone="error"
        message={`We couldn’t load ${subject}.`}
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  return (
    <View role="progressbar" aria-label={`Loading ${subject}`} style={styles.row}>
      <Skeleton width={SIZES.touchTarget} height={SIZES.touchTarget} radius={RADII.pill} />
      <View style={styles.lines}>
        <Skeleton width="45%" />
        <Skeleton width="60%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: SIZES.button },
  lines: { flex: 1, gap: SPACING.sm },
});
