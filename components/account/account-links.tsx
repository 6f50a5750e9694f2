import keyIcon from '@iconify-icons/mdi/key-outline';
import lifebuoyIcon from '@iconify-icons/mdi/lifebuoy';
import shieldIcon from '@iconify-icons/mdi/shield-account-outline';
import { useNavigation } from '@react-navigation/native';

import { Block } from '@/components/ui/block';
import { ListRow } from '@/components/ui/list-row';
import { useSession } from '@/contexts/session-context';
import { useHasPassword } from '@/hooks/use-account';

import { SignOutRow } from './sign-out-row';

export function AccountLinks() {
  const { navigate } = useNavigation();
  const isSignedIn = useSession().status === 'signed_in';
  const hasPassword = useHasPassword();

  return (
    <Block hasRows>
      <ListRow icon={lifebuoyIcon} title="Help" onPress={() => navigate('Help')} />
      {isSignedIn && (
        <ListRow
          icon={keyIcon}
          title={hasPassword ? 'Change password' : 'Set a password'}
          onPress={() => navigate('Password')}
        />
      )}
      <ListRow
        icon={shieldIcon}
        title="Privacy and your data"
        onPress={() => navigate('Privacy')}
      />
      {isSignedIn && <SignOutRow />}
    </Block>
  );
}
