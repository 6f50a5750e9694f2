import { onAuthStateChanged } from 'firebase/auth';

import type { FirebaseConnection } from './firebase';

export type Session =
  { status: 'restoring' | 'guest'; uid: null } | { status: 'signed_in'; uid: string };

/** An account with an unverified e-mail owns no data, so it is reported as a guest. */
export function subscribeToSession(
  { auth }: FirebaseConnection,
  onChange: (session: Session) => void,
): () => void {
  return onAuthStateChanged(auth, (user) => {
    onChange(
      user?.email && user.emailVerified
        ? { status: 'signed_in', uid: user.uid }
        : { status: 'guest', uid: null },
    );
  });
}
