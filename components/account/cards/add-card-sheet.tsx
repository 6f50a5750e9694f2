import lockIcon from '@iconify-icons/mdi/lock-outline';
import { useFormik } from 'formik';

import { FormSheet } from '@/components/ui/sheet/form-sheet';
import { useDependencies } from '@/contexts/dependencies-context';
import { parseCardInput } from '@/domain/card';
import type { CardInput } from '@/domain/card';
import { useAddCard } from '@/hooks/use-payment-methods';

import { CardFields } from './card-fields';
import { Footnote } from './footnote';

const EMPTY_CARD: CardInput = { cardNumber: '', expiry: '', cvc: '' };
const REFUSAL_MESSAGE = 'This card wasn’t accepted. Check its details or use another card.';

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
    <FormSheet
      title="Add a card"
      form={form}
      mutation={addCard}
      submitLabel="Save card"
      subject="this card"
      refusalMessage={addCard.data === null ? REFUSAL_MESSAGE : undefined}
      onClose={onClose}
    >
      <CardFields form={form} />
      <Footnote
        icon={lockIcon}
        text="Your card goes straight to our payment processor. Takewell never stores its full number."
      />
    </FormSheet>
  );
}
