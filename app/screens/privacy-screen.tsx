import trashIcon from '@iconify-icons/mdi/trash-can-outline';
import { useState } from 'react';

import { DeleteAccountSheet } from '@/components/account/delete-account-sheet';
import { LegalLinks } from '@/components/account/legal-links';
import { PrivacySummary } from '@/components/account/privacy-summary';
import { Block } from '@/components/ui/block';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackHeader } from '@/components/ui/stack-header';
import { useSession } from '@/contexts/session-context';
import type { RootScreenProps } from '@/types/routes';

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>) {
  const { status } = useSession();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <Screen>
      <StackHeader title="Privacy" />
      <ScreenScrollView>
        <PrivacySummary />
        <LegalLinks />
        {status === 'signed_in' && (
          <Block hasRows>
            <ListRow
              icon={trashIcon}
              iconTone="error"
              title="Delete account"
              subtitle="Erase your personal data for good"
              onPress={() => setIsConfirmingDeletion(true)}
            />
          </Block>
        )}
      </ScreenScrollView>
      {isConfirmingDeletion && (
        <DeleteAccountSheet
          onDeleted={navigation.goBack}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
