import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/sheet/confirm-sheet';
import { useToast } from '@/contexts/toast-context';
import type { Address } from '@/domain/schemas/address';
import { useDeleteAddress } from '@/hooks/use-addresses';

interface DeleteAddressSheetProps {
  uid: string;
  address: Address;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteAddressSheet({ uid, address, onDeleted, onClose }: DeleteAddressSheetProps) {
  const { showToast } = useToast();
  const deletion = useDeleteAddress(uid, address.id);

  function handleDeleted() {
    showToast({ message: 'Address deleted' });
    onDeleted();
  }

  return (
    <ConfirmSheet
      isOpen
      title="Delete this address?"
      message={`We’ll remove ${address.line1} from your account. Orders you’ve already placed won’t change.`}
      confirmLabel="Delete"
      cancelLabel="Keep address"
      isDestructive
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: handleDeleted })}
      onClose={onClose}
    >
      {deletion.isError && (
        <Banner
          tone="error"
          message="We couldn’t delete it. Check your connection and try again."
        />
      )}
    </ConfirmSheet>
  );
}
