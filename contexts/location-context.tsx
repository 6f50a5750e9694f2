import { createContext, useEffect, useState } from 'react';
import type { PropsWithChildren } from 'react';

import { logBackgroundError } from '@/services/errors';
import { readSavedLocation, saveLocation } from '@/services/storage/location-storage';
import type { DinerLocation } from '@/services/storage/location-storage';

import { useRequiredContext } from './required-context';

interface LocationState {
  /** Null until the diner chooses a location for the first time. */
  location: DinerLocation | null;
  setLocation(location: DinerLocation): void;
}

const LocationContext = createContext<LocationState | null>(null);

/** Renders `children` once the saved location has been read. */
export function LocationProvider({ children }: PropsWithChildren) {
  const [location, setLocationState] = useState<DinerLocation | null>();

  useEffect(() => void readSavedLocation().then(setLocationState), []);

  function setLocation(nextLocation: DinerLocation) {
    setLocationState(nextLocation);
    saveLocation(nextLocation).catch(logBackgroundError);
  }

  if (location === undefined) return null;
  return <LocationContext value={{ location, setLocation }}>{children}</LocationContext>;
}

export function useLocation(): LocationState {
  return useRequiredContext(LocationContext, 'LocationProvider');
}
