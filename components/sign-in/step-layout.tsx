import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Illustration } from '@/components/ui/illustration';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackHeader } from '@/components/ui/stack-header';
import { Text } from '@/components/ui/text';
import type { IllustrationName } from '@/constants/illustrations';
import { DURATIONS_MS, SPACING } from '@/constants/tokens';
import { useScaledWindowSize } from '@/hooks/use-scaled-window-size';
import { useAnnouncement } from '@/hooks/use-announcement';

/** Android's back action dispatches GO_BACK, and the iOS back swipe dispatches POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** A shorter window omits the illustration, to leave room for the fields above the keyboard. */
const MIN_REGULAR_HEIGHT = 700;

interface StepLayoutProps {
  illustration: IllustrationName;
  title: string;
  description: ReactNode;
  /** Returns to the previous step. Without it, going back closes the screen. */
  onBack?: () => void;
  /** The room to keep between the focused field and the keyboard, where the window allows it. */
  bottomOffset?: number;
  children: ReactNode;
}

export function StepLayout({
  illustration,
  title,
  description,
  onBack,
  children,
  ...keyboardProps
}: StepLayoutProps) {
  const navigation = useNavigation();
  const isCompact = useScaledWindowSize().height < MIN_REGULAR_HEIGHT;

  useAnnouncement(title);
  usePreventRemove(onBack !== undefined, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack?.();
    else navigation.dispatch(action);
  });

  return (
    <Screen background="surface">
      <StackHeader onBack={onBack} />
      <ScreenScrollView {...(!isCompact && keyboardProps)}>
        <View style={styles.content}>
          <Animated.View
            entering={FadeIn.duration(DURATIONS_MS.medium)}
            style={styles.introduction}
          >
            {!isCompact && <Illustration name={illustration} size={72} />}
            <Text role="heading" variant={isCompact ? 'title' : 'display'}>
              {title}
            </Text>
            <Text color="textSecondary">{description}</Text>
          </Animated.View>
          {children}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.xl },
  introduction: { gap: SPACING.md, paddingVertical: SPACING.sm },
});
