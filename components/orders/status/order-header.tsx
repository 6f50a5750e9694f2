import syncIcon from '@iconify-icons/mdi/sync';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/ui/banner';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { StackHeader } from '@/components/ui/stack-header';
import { TextButton } from '@/components/ui/text-button';
import { useIsOnline } from '@/hooks/use-is-online';

const STALE_STATUS_MESSAGE = 'This is the last status we received.';

interface OrderHeaderProps {
  orderId: string;
  isInterrupted: boolean;
}

export function OrderHeader({ orderId, isInterrupted }: OrderHeaderProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <StackHeader
      title="Your order"
      action={<TextButton label="Help" onPress={() => navigation.navigate('Help', { orderId })} />}
    >
      {!isOnline && <OfflineBanner message={STALE_STATUS_MESSAGE} />}
      {isOnline && isInterrupted && (
        <Banner icon={syncIcon} title="Reconnecting." message={STALE_STATUS_MESSAGE} />
      )}
    </StackHeader>
  );
}
