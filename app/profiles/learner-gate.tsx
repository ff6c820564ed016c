import type { PropsWithChildren, ReactElement } from 'react';

import { LockOverlay } from '@/components/lock-overlay';
import { useIsScopeLocked } from '@/hooks/use-is-scope-locked';
import { closeProfile, useAuthStore } from '@/lib/auth-store';

import { PinPad } from './pin-pad';

/** Asks for the PIN again when the server stops accepting the open profile's token. */
export function LearnerGate({ children }: PropsWithChildren): ReactElement {
  const profile = useAuthStore((state) => state.openProfile);
  const isLocked = useIsScopeLocked('learner');

  return (
    <LockOverlay
      isLocked={isLocked}
      onBack={closeProfile}
      prompt={profile && <PinPad profile={profile} onBack={closeProfile} onForgot={closeProfile} />}
    >
      {children}
    </LockOverlay>
  );
}
