import { createContext, useContext } from 'react';

import type { OpenProfile } from '@/lib/auth-store';

export const OpenProfileContext = createContext<OpenProfile | null>(null);

export function useOpenProfile(): OpenProfile {
  const profile = useContext(OpenProfileContext);
  if (!profile) throw new Error('useOpenProfile was called while no profile is open.');
  return profile;
}
