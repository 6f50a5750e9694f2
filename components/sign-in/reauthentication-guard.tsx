import type { ReactNode } from 'react';

import type { PasswordSave } from '@/hooks/use-account';

import { CodeStep } from './code-step';

interface ReauthenticationGuardProps {
  passwordSave: PasswordSave;
  /** Must submit the password again. */
  onVerified: () => void;
  children: ReactNode;
}

/** Replaces `children` with the code step while `passwordSave` needs a more recent sign-in. */
export function ReauthenticationGuard({
  passwordSave,
  onVerified,
  children,
}: ReauthenticationGuardProps) {
  if (!passwordSave.challenge) return children;

  return (
    <CodeStep
      title="Confirm it’s you"
      initialChallenge={passwordSave.challenge}
      onBack={passwordSave.discardChallenge}
      onVerified={onVerified}
    />
  );
}
