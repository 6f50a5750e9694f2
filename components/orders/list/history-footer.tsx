import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Block } from '@/components/ui/block';
import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/tokens';
import type { OrderHistory } from '@/hooks/use-orders';

interface HistoryFooterProps {
  history: OrderHistory;
  onLoadMore: () => void;
}

/** The rounded end of the list. The button serves a screen reader, and a retry after an error. */
export function HistoryFooter({ history, onLoadMore }: HistoryFooterProps) {
  const { hasNextPage, isFetchingNextPage, isFetchNextPageError } = history;

  return (
    <Block style={styles.footer}>
      {isFetchNextPageError && <Banner tone="error" message="We couldn’t load older orders." />}
      {hasNextPage && (
        <Button
          label={isFetchNextPageError ? 'Try again' : 'Show older orders'}
          variant="secondary"
          size="small"
          isLoading={isFetchingNextPage}
          onPress={onLoadMore}
        />
      )}
    </Block>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
});
