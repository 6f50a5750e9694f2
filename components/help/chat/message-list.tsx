import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/tokens';
import { useNow } from '@/hooks/use-now';
import type { ChatRow } from '@/utils/chat-rows';
import { formatDateTime } from '@/utils/format-time';

import { ChatBubble } from './chat-bubble';
import { MessageStatus } from './message-status';

/** A new message scrolls the list only when the diner is within 80 points of its end. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

interface MessageListProps {
  ref: Ref<FlatList<ChatRow>>;
  /** Oldest first. */
  rows: ChatRow[];
  timezone: string;
  /** Shown above the oldest row. */
  header: ReactElement | null;
  onRetry: (row: ChatRow) => void;
  onDelete: (row: ChatRow) => void;
}

/** The list is inverted, so its newest row stays above the composer when the keyboard opens. */
export function MessageList({ ref, rows, timezone, header, onRetry, onDelete }: MessageListProps) {
  const now = useNow();

  const renderRow = ({ item: row }: { item: ChatRow }) => (
    <View style={[styles.row, row.isGroupStart && styles.groupStart]}>
      {row.headingTime && (
        <Text variant="small" color="textSecondary" align="center" style={styles.heading}>
          {formatDateTime(row.headingTime, timezone, now)}
        </Text>
      )}
      <ChatBubble row={row} />
      {row.status && (
        <MessageStatus
          status={row.status}
          onRetry={() => onRetry(row)}
          onDelete={() => onDelete(row)}
        />
      )}
    </View>
  );

  return (
    <FlatList
      ref={ref}
      role="log"
      aria-label="Messages"
      inverted
      data={[...rows].reverse()}
      renderItem={renderRow}
      ListFooterComponent={header}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { gap: SPACING.xs, paddingTop: SPACING.xs },
  groupStart: { paddingTop: SPACING.md },
  heading: { paddingBottom: SPACING.sm },
});
