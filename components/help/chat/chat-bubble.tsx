import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADII } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/use-theme';
import type { ChatRow } from '@/utils/chat-rows';

const TAIL_RADIUS = 4;

export function ChatBubble({ row }: { row: ChatRow }) {
  const styles = useStyles();
  const isOwn = row.authorRole === 'diner';

  return (
    <View
      accessible
      role="article"
      aria-label={`${isOwn ? 'You' : 'Takewell support'}: ${row.text}`}
      style={[styles.bubble, styles[row.authorRole]]}
    >
      {!isOwn && row.isGroupStart && <Text variant="smallStrong">Takewell support</Text>}
      <Text selectable color={isOwn ? 'onPrimary' : 'text'}>
        {row.text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.photo,
  },
  diner: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primary,
  },
  support: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
  },
}));
