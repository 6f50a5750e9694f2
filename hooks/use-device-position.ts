import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from '@/contexts/dependencies-context';
import { useLocation } from '@/contexts/location-context';
import { calculateDistanceMi } from '@/domain/distance';
import type { Coordinates } from '@/domain/schemas/common';
import { readDevicePosition, requestDevicePosition } from '@/services/device-location';
import type { PositionFailure } from '@/services/device-location';
import type { DinerLocation } from '@/services/storage/location-storage';

/** A shorter move is within a fix's error, and does not justify a new query. */
const MIN_MOVE_MI = 0.25;

interface PositionCallbacks {
  onLocate(location: DinerLocation): void;
  onFailure(failure: PositionFailure): void;
}

/** Neither callback runs after an unmount, so a late fix cannot replace a typed address. */
export function useRequestPosition({ onLocate, onFailure }: PositionCallbacks) {
  const { positionTimeoutMs } = useDependencies();
  const { mutate, isPending } = useMutation({
    mutationFn: () => requestDevicePosition(positionTimeoutMs),
  });

  function requestPosition() {
    mutate(undefined, {
      onSuccess: (result) =>
        result.status === 'located'
          ? onLocate({ source: 'device', ...result.coordinates })
          : onFailure(result.status),
    });
  }

  return { requestPosition, isLocating: isPending };
}

/**
 * Updates a device location at launch and on return to the foreground. The query pauses offline,
 * which keeps the location at the saved results.
 */
export function useFollowDevicePosition(): void {
  const { positionTimeoutMs } = useDependencies();
  const { location, setLocation } = useLocation();
  const { data: position } = useQuery({
    queryKey: ['devicePosition'],
    queryFn: () => readDevicePosition(positionTimeoutMs),
    enabled: location?.source === 'device',
    staleTime: 0,
  });

  const applyPosition = useEffectEvent((coordinates: Coordinates) => {
    if (location?.source === 'device' && calculateDistanceMi(location, coordinates) > MIN_MOVE_MI) {
      setLocation({ source: 'device', ...coordinates });
    }
  });
  useEffect(() => {
    if (position) applyPosition(position);
  }, [position]);
}
