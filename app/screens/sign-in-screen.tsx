import { useState } from 'react';

import { CredentialSteps } from '@/components/sign-in/credential-steps';
import { LoadingStep } from '@/components/sign-in/loading-step';
import { SetupSteps } from '@/components/sign-in/setup-steps';
import type { SignInMethod } from '@/components/sign-in/sign-in-methods';
import { useSession } from '@/contexts/session-context';
import { useProfile } from '@/hooks/use-profile';
import { useIsSigningIn } from '@/hooks/use-sign-in';
import type { RootScreenProps } from '@/types/routes';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>) {
  const { status } = useSession();
  const { data: profile } = useProfile();
  const isSigningIn = useIsSigningIn();
  const [method, setMethod] = useState<SignInMethod>('code');

  function openDestination() {
    const destination = route.params?.destination;
    if (destination) navigation.replace(destination);
    else navigation.goBack();
  }

  if (profile) {
    return (
      <SetupSteps
        profile={profile}
        isPasswordReset={method === 'password_reset'}
        onComplete={openDestination}
      />
    );
  }
  if (status === 'guest' || isSigningIn) {
    return <CredentialSteps method={method} onMethodChange={setMethod} />;
  }
  return <LoadingStep />;
}
