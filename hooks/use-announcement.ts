import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

import { announceMessage } from '@/services/announcements';

/**
 * Announces `message` to a screen reader when it first appears and whenever it changes, unless
 * another screen is in front of the caller's.
 */
export function useAnnouncement(message: string | undefined): void {
  const navigation = use(NavigationContext);
  const isScreenFocused = useEffectEvent(() => navigation?.isFocused() ?? true);

  useEffect(() => {
    if (message && isScreenFocused()) announceMessage(message);
  }, [message]);
}
