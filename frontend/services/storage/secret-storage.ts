// The keystore fails on some Android phones. A session there lasts until the app closes.

import * as SecureStore from 'expo-secure-store';

// Readable when iOS starts the app on a locked phone, and never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Null if `key` is missing or cannot be decrypted. */
export const readSecret = (key: string): Promise<string | null> =>
  SecureStore.getItemAsync(key).catch(() => null);

export const deleteSecret = (key: string): Promise<void> => SecureStore.deleteItemAsync(key);

/** If `value` cannot be stored, `key` is left without one. */
export const writeSecret = (key: string, value: string): Promise<void> =>
  SecureStore.setItemAsync(key, value, OPTIONS).catch(() => deleteSecret(key));
