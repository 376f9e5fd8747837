import { isTransientError } from './api/api-error';
import { callApiWithToken } from './api/client';
import { clearSession, getSessionToken } from './session';
import { deleteSecret, readSecret, writeSecret } from './storage/secret-storage';

const SIGNED_OUT_TOKEN_KEY = 'tuleruta.signed-out-token';

/** Works offline, since people share phones. The sign-in screen then revokes the token. */
export async function signOut(): Promise<void> {
  const token = getSessionToken();
  if (token) await writeSecret(SIGNED_OUT_TOKEN_KEY, token);
  await clearSession();
}

export async function revokeSignedOutToken(): Promise<void> {
  const token = await readSecret(SIGNED_OUT_TOKEN_KEY);
  if (!token) return;
  try {
    await callApiWithToken('DELETE /api/auth/session', token);
  } catch (error) {
    if (isTransientError(error)) return;
  }
  await deleteSecret(SIGNED_OUT_TOKEN_KEY);
}

export async function signOutEverywhere(): Promise<void> {
  await callApiWithToken('DELETE /api/auth/sessions', getSessionToken());
  await clearSession();
}

export async function deleteAccount(): Promise<void> {
  await callApiWithToken('DELETE /api/me', getSessionToken());
  await clearSession('accountDeleted');
}
