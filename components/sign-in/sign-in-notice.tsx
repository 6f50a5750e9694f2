import { Banner } from '@/components/ui/banner';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { useIsOnline } from '@/hooks/use-is-online';

import { describeSignInError } from './sign-in-messages';

interface SignInNoticeProps {
  error: Error | null;
  onRetry?: () => void;
}

/** Says that the device is offline, or else why the last request failed. */
export function SignInNotice({ error, onRetry }: SignInNoticeProps) {
  const isOnline = useIsOnline();

  if (!isOnline) return <OfflineBanner message="Reconnect to continue." />;
  if (!error) return null;
  return (
    <Banner
      tone="error"
      message={describeSignInError(error)}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}
