import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/ui/button';
import type { User } from '@/domain/schemas/user';

import { LoadingStep } from './loading-step';
import { NewPasswordStep } from './new-password-step';
import { SignUpStep } from './sign-up-step';

interface SetupStepsProps {
  profile: User;
  isPasswordReset: boolean;
  onComplete: () => void;
}

/** The steps after a session starts: a name for a new diner, or a password for a reset. */
export function SetupSteps({ profile, isPasswordReset, onComplete }: SetupStepsProps) {
  const needsName = profile.name === '';
  // The sign-up step has its own password field.
  const [needsPassword, setNeedsPassword] = useState(isPasswordReset && !needsName);
  const isComplete = useIsFocused() && !needsName && !needsPassword;
  const handleComplete = useEffectEvent(onComplete);
  const closePasswordStep = () => setNeedsPassword(false);

  useEffect(() => {
    if (isComplete) handleComplete();
  }, [isComplete]);

  if (needsName) return <SignUpStep profile={profile} />;
  if (!needsPassword) return <LoadingStep />;
  return (
    <NewPasswordStep onSaved={closePasswordStep}>
      <Button variant="secondary" label="Not now" onPress={closePasswordStep} />
    </NewPasswordStep>
  );
}
