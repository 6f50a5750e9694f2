import trashIcon from '@iconify-icons/mdi/trash-can-outline';

import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/sheet/confirm-sheet';
import { useToast } from '@/contexts/toast-context';
import type { DeleteAccountResult, DeletionRefusalReason } from '@/domain/account';
import { useDeleteAccount } from '@/hooks/use-account';

const REFUSAL_MESSAGES: Record<DeletionRefusalReason, string> = {
  order_in_progress: 'You have an order in progress. You can delete your account once it’s done.',
  payment_in_progress: 'A payment is still going through. Try again in a few minutes.',
  refund_in_progress:
    'We’re still sending you a refund. You can delete your account once it’s sent.',
};

interface DeleteAccountSheetProps {
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteAccountSheet({ onDeleted, onClose }: DeleteAccountSheetProps) {
  const { showToast } = useToast();
  const deletion = useDeleteAccount();

  function handleResult({ outcome }: DeleteAccountResult) {
    if (outcome !== 'deleted') return;
    showToast({ tone: 'success', message: 'Your account is deleted' });
    onDeleted();
  }

  return (
    <ConfirmSheet
      isOpen
      icon={trashIcon}
      title="Delete your account?"
      message="We’ll erase your profile, cards, addresses and chats, and keep past orders only anonymously, for accounting. This can’t be undone."
      confirmLabel="Delete my account"
      cancelLabel="Keep my account"
      isDestructive
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: handleResult })}
      onClose={onClose}
    >
      {deletion.data?.outcome === 'rejected' && (
        <Banner message={REFUSAL_MESSAGES[deletion.data.reason]} />
      )}
      {deletion.isError && (
        <Banner
          tone="error"
          message="We couldn’t confirm the deletion. Check your connection and try again."
        />
      )}
    </ConfirmSheet>
  );
}
