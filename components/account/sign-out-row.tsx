import logoutIcon from '@iconify-icons/mdi/logout';
import { useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { ListRow } from '@/components/ui/list-row';
import { ConfirmSheet } from '@/components/ui/sheet/confirm-sheet';
import { useSignOut } from '@/hooks/use-account';

export function SignOutRow() {
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon={logoutIcon}
        title="Sign out"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Sign out?"
        message="Your cart stays on this phone. Your orders and cards will be here when you sign back in."
        confirmLabel="Yes, sign out"
        cancelLabel="Stay signed in"
        isBusy={signOut.isPending}
        onConfirm={signOut.mutate}
        onClose={() => setIsConfirming(false)}
      >
        {signOut.isError && <Banner tone="error" message="We couldn’t sign you out. Try again." />}
      </ConfirmSheet>
    </>
  );
}
