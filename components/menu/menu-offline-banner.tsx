import type { ComponentProps } from 'react';
import Animated from 'react-native-reanimated';

import { OfflineBanner } from '@/components/ui/offline-banner';
import { useIsOnline } from '@/hooks/use-is-online';

/** Renders nothing while the device is online. */
export function MenuOfflineBanner({ style }: Pick<ComponentProps<typeof Animated.View>, 'style'>) {
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <Animated.View style={style}>
      <OfflineBanner message="Reconnect to order." />
    </Animated.View>
  );
}
