import { focusManager } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useDependencies } from '@/contexts/dependencies-context';

/** Returns the current time, updated at each minute boundary and on return to the foreground. */
export function useNow(): Date {
  const { getNow } = useDependencies();
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const updateNow = () => setNow(getNow());
    const delayMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
    const timer = setTimeout(updateNow, delayMs);
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [getNow, now]);

  return now;
}
