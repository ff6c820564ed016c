import { create } from 'zustand';

import type { TokenStorage } from './device-services';
import type { Grade } from './grades';
import type { Language } from './languages';

export type AccessScope = 'account' | 'parent' | 'learner';

export interface OpenProfile {
  id: string;
  firstName: string;
  grade: Grade;
  language: Language;
  /** The profile's index in the account's list, so that siblings get different badge colours. */
  colorIndex: number;
}

interface AuthState {
  tokens: Record<AccessScope, string | null>;
  /** Stays set after the learner token expires, so that the offline cache remains readable. */
  openProfile: OpenProfile | null;
}

const AUTH_STORAGE_KEY = 'chalkstep.auth';

const SIGNED_OUT_STATE: AuthState = {
  tokens: { account: null, parent: null, learner: null },
  openProfile: null,
};

export const useAuthStore = create<AuthState>(() => SIGNED_OUT_STATE);

/** Loads the stored state and saves every later change. The parent token is never stored. */
export async function restoreAuthState(storage: TokenStorage): Promise<void> {
  // An Android keystore entry can be unreadable after a backup is restored: that is signed out.
  const storedState = await storage.getItem(AUTH_STORAGE_KEY).catch(() => null);
  if (storedState) useAuthStore.setState(JSON.parse(storedState) as AuthState);

  useAuthStore.subscribe(({ tokens, openProfile }) => {
    const state: AuthState = { tokens: { ...tokens, parent: null }, openProfile };
    void storage.setItem(AUTH_STORAGE_KEY, JSON.stringify(state));
  });
}

export function getAccessToken(scope: AccessScope): string | null {
  return useAuthStore.getState().tokens[scope];
}

export function setAccessToken(scope: AccessScope, accessToken: string | null): void {
  useAuthStore.setState(({ tokens }) => ({ tokens: { ...tokens, [scope]: accessToken } }));
}

export function openProfile(profile: OpenProfile, learnerToken: string): void {
  const { id, firstName, grade, language, colorIndex } = profile;
  useAuthStore.setState(({ tokens }) => ({
    tokens: { ...tokens, learner: learnerToken },
    openProfile: { id, firstName, grade, language, colorIndex },
  }));
}

export function setOpenProfileLanguage(language: Language): void {
  useAuthStore.setState((state) => ({
    openProfile: state.openProfile && { ...state.openProfile, language },
  }));
}

export function closeProfile(): void {
  useAuthStore.setState(({ tokens }) => ({
    tokens: { ...tokens, learner: null },
    openProfile: null,
  }));
}

export function clearAuthState(): void {
  useAuthStore.setState(SIGNED_OUT_STATE);
}
