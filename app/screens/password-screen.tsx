import { useEffect } from 'react';

import { NewPasswordStep } from '@/components/sign-in/new-password-step';
import { useSession } from '@/contexts/session-context';
import type { RootScreenProps } from '@/types/routes';

export function PasswordScreen({ navigation }: RootScreenProps<'Password'>) {
  const { status } = useSession();

  // Firebase Auth ends the session when it finds that another device revoked it.
  useEffect(() => {
    if (status === 'guest') navigation.replace('SignIn');
  }, [navigation, status]);

  // The code step intercepts `goBack`, and can still be mounted when the save completes.
  return <NewPasswordStep onSaved={() => navigation.popTo('Tabs', { screen: 'Account' })} />;
}
