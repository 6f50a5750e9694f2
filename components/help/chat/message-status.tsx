import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/tokens';
import type { OutgoingMessage } from '@/domain/schemas/chat-message';
import { useAnnouncement } from '@/hooks/use-announcement';

const STATUS_LABELS = { sending: 'Sending…', sent: 'Sent', failed: 'Not sent' };

interface MessageStatusProps {
  status: OutgoingMessage['status'];
  onRetry: () => void;
  onDelete: () => void;
}

export function MessageStatus({ status, onRetry, onDelete }: MessageStatusProps) {
  const isFailed = status === 'failed';

  useAnnouncement(STATUS_LABELS[status]);

  return (
    <View style={styles.row}>
      <Text variant="small" color={isFailed ? 'errorText' : 'textSecondary'}>
        {STATUS_LABELS[status]}
      </Text>
      {isFailed && <TextButton label="Delete" color="textSecondary" onPress={onDelete} />}
      {isFailed && <TextButton label="Try again" color="primaryText" onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.lg,
  },
});
