import checkCircleIcon from '@iconify-icons/mdi/check-circle-outline';
import trashIcon from '@iconify-icons/mdi/trash-can-outline';
import { useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/sheet/confirm-sheet';
import { Sheet } from '@/components/ui/sheet/sheet';
import { Text } from '@/components/ui/text';
import { useToast } from '@/contexts/toast-context';
import { isCardExpired } from '@/domain/card';
import type { PaymentMethod } from '@/domain/schemas/payment-method';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRemoveCard, useSetDefaultCard } from '@/hooks/use-payment-methods';
import { formatCardExpiry, formatCardName } from '@/utils/format-card';

interface CardSheetProps {
  card: PaymentMethod;
  now: Date;
  onClose: () => void;
}

export function CardSheet({ card, now, onClose }: CardSheetProps) {
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const defaultChange = useSetDefaultCard();
  const removal = useRemoveCard();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const cardName = formatCardName(card);
  const isExpired = isCardExpired(card, now);

  function closeWithToast(message: string) {
    showToast({ tone: 'success', message });
    onClose();
  }

  function setDefaultCard() {
    defaultChange.mutate(card.id, { onSuccess: () => closeWithToast('Default card changed') });
  }

  function removeCard() {
    removal.mutate(card.id, { onSuccess: () => closeWithToast('Card removed') });
  }

  if (isConfirmingRemoval) {
    return (
      <ConfirmSheet
        isOpen
        title="Remove this card?"
        message={`We’ll remove ${cardName} from your account. Any refund still goes back to it.`}
        confirmLabel="Remove"
        cancelLabel="Keep card"
        isDestructive
        isBusy={removal.isPending}
        onConfirm={removeCard}
        onClose={onClose}
      >
        {removal.isError && <Banner tone="error" message="We couldn’t remove it. Try again." />}
      </ConfirmSheet>
    );
  }

  return (
    <Sheet
      isOpen
      title={cardName}
      subtitle={formatCardExpiry(card, now)}
      isBusy={defaultChange.isPending}
      onClose={onClose}
      footerReason={isOnline ? undefined : 'You’re offline. Reconnect to change your cards.'}
      footer={
        <>
          {!card.isDefault && !isExpired && (
            <Button
              label="Make default"
              icon={checkCircleIcon}
              isLoading={defaultChange.isPending}
              isDisabled={!isOnline}
              onPress={setDefaultCard}
            />
          )}
          <Button
            label="Remove card"
            variant="secondary"
            icon={trashIcon}
            isDisabled={!isOnline || defaultChange.isPending}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        </>
      }
    >
      <Text color="textSecondary">{describeCard(card, isExpired)}</Text>
      {defaultChange.isError && (
        <Banner tone="error" message="We couldn’t change your default card. Try again." />
      )}
    </Sheet>
  );
}

function describeCard({ isDefault }: PaymentMethod, isExpired: boolean): string {
  if (isExpired) return 'This card has expired, so you can’t pay with it.';
  if (isDefault) return 'This is your default card. It’s ready for you at checkout.';
  return 'Make this your default, and it will be ready for you at checkout.';
}
