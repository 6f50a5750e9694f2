import { OfflineBanner } from '@/components/ui/offline-banner';
import { useIsOnline } from '@/hooks/use-is-online';

/** Renders nothing while the device is online. */
export function MenuOfflineBanner() {
  return useIsOnline() ? null : <OfflineBanner message="Reconnect to order." />;
}
