import Animated, { FadeIn } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { DURATIONS_MS } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/use-theme';

/** The floating close button with its margins. */
export const CLOSE_BUTTON_AREA_SIZE = 72;

/** Repeats the title behind the close button once a custom header has scrolled away. */
export function SheetTitleBar({ title }: { title: string }) {
  const styles = useStyles();

  return (
    <Animated.View aria-hidden entering={FadeIn.duration(DURATIONS_MS.fast)} style={styles.bar}>
      <Text variant="heading" align="center" numberOfLines={1}>
        {title}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    justifyContent: 'center',
    minHeight: CLOSE_BUTTON_AREA_SIZE,
    paddingHorizontal: CLOSE_BUTTON_AREA_SIZE,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
