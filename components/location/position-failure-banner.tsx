import locationOffIcon from '@iconify-icons/mdi/map-marker-off-outline';

import { Banner } from '@/components/ui/banner';
import { useToast } from '@/contexts/toast-context';
import { openLocationSettings } from '@/services/device-location';
import type { PositionFailure } from '@/services/device-location';

const NOTICES: Record<PositionFailure, { title: string; message: string }> = {
  denied: {
    title: 'Your location isn’t shared.',
    message: 'An address or ZIP works just as well.',
  },
  blocked: {
    title: 'Location is off for Takewell.',
    message: 'Allow it in Settings, or enter an address.',
  },
  services_off: {
    title: 'Location services are off.',
    message: 'Turn them on in Settings, or enter an address.',
  },
  no_fix: {
    title: 'We couldn’t find your location.',
    message: 'Try again, or enter an address.',
  },
};

export function PositionFailureBanner({ failure }: { failure: PositionFailure }) {
  const { showToast } = useToast();
  const needsSettings = failure === 'blocked' || failure === 'services_off';

  function openSettings() {
    openLocationSettings(failure).catch(() =>
      showToast({ message: 'Open your phone’s Settings to turn on location.' }),
    );
  }

  return (
    <Banner
      {...NOTICES[failure]}
      icon={locationOffIcon}
      tone={failure === 'denied' ? 'neutral' : 'warning'}
      action={needsSettings ? { label: 'Open Settings', onPress: openSettings } : undefined}
    />
  );
}
