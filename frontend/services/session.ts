// The signed-in session: its token, its user and the Rider/Driver toggle.

import type { Role } from '@tuleruta/contract/schemas/fields';
import type { User } from '@tuleruta/contract/schemas/users';
import { deleteSavedFiles } from './files/save-json-file';
import { create } from 'zustand';
import { setLanguage } from './language';
import { queryClient } from './query-client';
import { subscribeToExternalChanges } from './storage/external-changes';
import { clearAccountStores, createAccountStore, hydrateStores } from './storage/persisted-store';
import { deleteSecret, readSecret, writeSecret } from './storage/secret-storage';
import { hideToast } from './toast';

interface SessionState {
  user: User | null;
  role: Role;
}

const TOKEN_KEY = 'tuleruta.token';
const useSessionStore = createAccountStore<SessionState>('session', { user: null, role: 'rider' });
let sessionToken: string | null = null;

// Browser tabs share one session, so a sign-in or sign-out in one applies to all of them.
subscribeToExternalChanges((key, value) => {
  if (key !== TOKEN_KEY) return;
  sessionToken = value;
  hideToast();
  queryClient.clear();
});

type SignOutReason = 'sessionEnded' | 'accountDeleted';

/** Why the last session ended. Null if the user signed out. */
export const useSignOutReason = create<SignOutReason | null>(() => null);

export const getSessionToken = (): string | null => sessionToken;

export const useSessionUser = (): User | null => useSessionStore((state) => state.user);

export const useRole = (): Role => useSessionStore((state) => state.role);

export function setRole(role: Role): void {
  useSessionStore.setState({ role });
}

function storeUser(user: User): void {
  const { user: previousUser, role } = useSessionStore.getState();
  const isDefaultRoleUnchanged = previousUser?.defaultRole === user.defaultRole;
  useSessionStore.setState({ user, role: isDefaultRoleUnchanged ? role : user.defaultRole });
  if (user.profileComplete && previousUser?.language !== user.language) setLanguage(user.language);
}

/** Ignores a response that arrives after its account has signed out. */
export function updateSessionUser(user: User): void {
  if (useSessionStore.getState().user?.id === user.id) storeUser(user);
}

export async function startSession(token: string, user: User): Promise<void> {
  await clearAccountStores();
  await writeSecret(TOKEN_KEY, token);
  sessionToken = token;
  storeUser(user);
}

/** Deletes the token and all account data from the device. Does not call the server. */
export async function clearSession(reason: SignOutReason | null = null): Promise<void> {
  sessionToken = null;
  useSignOutReason.setState(reason);
  hideToast();
  queryClient.clear();
  await Promise.all([clearAccountStores(), deleteSecret(TOKEN_KEY)]);
  deleteSavedFiles();
}

export async function restoreSession(): Promise<void> {
  [sessionToken] = await Promise.all([readSecret(TOKEN_KEY), hydrateStores()]);
  // After a reinstall, the iOS keychain still has the token but the stored user is gone.
  if (!sessionToken || !useSessionStore.getState().user) await clearSession();
}
