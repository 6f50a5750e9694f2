import type { UseQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';

import { Banner } from './banner';
import { RowSkeleton } from './row-skeleton';
import { Text } from './text';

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
    <View accessible role="progressbar" aria-label={`Loading ${subject}`}>
      <RowSkeleton />
    </View>
  );
}
