import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useDependencies } from '@/contexts/dependencies-context';

/**
 * Returns the seconds left of `durationSeconds` since mounting. It reads the clock on each tick,
 * because timers pause while the app is in the background.
 */
export function useCountdown(durationSeconds: number): number {
  const { getNow } = useDependencies();
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const startMs = getNow().getTime();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((getNow().getTime() - startMs) / millisecondsInSecond);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
      if (elapsedSeconds >= durationSeconds) clearInterval(timer);
    }, millisecondsInSecond);
    return () => clearInterval(timer);
  }, [durationSeconds, getNow]);

  return remainingSeconds;
}
