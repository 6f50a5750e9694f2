import chatIcon from '@iconify-icons/mdi/chat-outline';
import emailIcon from '@iconify-icons/mdi/email-outline';
import phoneIcon from '@iconify-icons/mdi/phone-outline';
import { useNavigation } from '@react-navigation/native';

import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/tokens';
import { useDependencies } from '@/contexts/dependencies-context';
import { formatPhone } from '@/domain/phone';
import type { Order } from '@/domain/schemas/order';
import { useContactActions } from '@/hooks/use-contact-actions';

/** A chat belongs to an order, so it is offered only with one. */
export function ContactOptions({ order }: { order: Order | undefined }) {
  const navigation = useNavigation();
  const { phone, email } = useDependencies().config.support;
  const { callPhone, sendEmail } = useContactActions();
  const emailSubject = order ? `Help with order ${order.number}` : 'Help with Takewell';

  return (
    <>
      {order && (
        <>
          <ListRow
            icon={chatIcon}
            iconTone="primary"
            title="Chat with us"
            subtitle={`About order ${order.number}`}
            onPress={() => navigation.navigate('Chat', { orderId: order.id })}
          />
          <Divider spacing={SPACING.xs} />
        </>
      )}
      <ListRow
        icon={phoneIcon}
        iconTone="primary"
        title="Call support"
        subtitle={formatPhone(phone)}
        onPress={() => callPhone(phone)}
      />
      <Divider spacing={SPACING.xs} />
      <ListRow
        icon={emailIcon}
        iconTone="primary"
        title="E-mail support"
        subtitle={email}
        onPress={() => sendEmail(email, emailSubject)}
      />
    </>
  );
}
