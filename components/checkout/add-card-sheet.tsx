import lockIcon from '@iconify-icons/mdi/lock-outline';
import { useFormik } from 'formik';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useDependencies } from '@/contexts/dependencies-context';
import { parseCardInput } from '@/domain/card';
import type { CardInput } from '@/domain/card';
import { useIsOnline } from '@/hooks/use-is-online';
import { useAddCard } from '@/hooks/use-payment-methods';

import { CardFields } from './card-fields';
import { Footnote } from './footnote';

const EMPTY_CARD: CardInput = { cardNumber: '', expiry: '', cvc: '' };

interface CardFormProps {
  /** Called before `onClose`, after `usePaymentMethods` is refetched. */
  onAdded?: (paymentMethodId: string) => void;
  onClose: () => void;
}

/** Closing unmounts the form, which discards the card number. */
export function AddCardSheet({ isOpen, ...formProps }: CardFormProps & { isOpen: boolean }) {
  return isOpen ? <OpenAddCardSheet {...formProps} /> : null;
}

function OpenAddCardSheet({ onAdded, onClose }: CardFormProps) {
  const { getNow } = useDependencies();
  const isOnline = useIsOnline();
  const addCard = useAddCard();
  const validateCard = (values: CardInput) => parseCardInput(values, getNow()).errors;

  function saveCard(values: CardInput) {
    const { card } = parseCardInput(values, getNow());
    if (!card || addCard.isPending) return;
    addCard.mutate(card, {
      onSuccess: (paymentMethodId) => {
        if (!paymentMethodId) return;
        onAdded?.(paymentMethodId);
        onClose();
      },
    });
  }

  const form = useFormik({
    initialValues: EMPTY_CARD,
    initialErrors: validateCard(EMPTY_CARD),
    validate: validateCard,
    onSubmit: saveCard,
  });

  return (
    <Sheet
      isOpen
      title="Add a card"
      hasUnsavedInput={form.dirty}
      isBusy={addCard.isPending}
      onClose={onClose}
      footerReason={isOnline ? undefined : 'You’re offline. Reconnect to save this card.'}
      footer={
        <>
          {addCard.isError && isOnline && (
            <Banner
              tone="error"
              message="We couldn’t save this card. Check your connection and try again."
            />
          )}
          {addCard.data === null && (
            <Banner
              tone="error"
              message="This card wasn’t accepted. Check its details or use another card."
            />
          )}
          <Button
            label="Save card"
            isLoading={addCard.isPending}
            isDisabled={!isOnline}
            onPress={form.handleSubmit}
          />
        </>
      }
    >
      <CardFields form={form} />
      <Footnote
        icon={lockIcon}
        text="Your card goes straight to our payment processor. Takewell never stores its full number."
      />
    </Sheet>
  );
}
