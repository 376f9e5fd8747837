// The web app's local storage, so that tests and benchmarks can open it in a given state.

import type { User } from '@tuleruta/contract/schemas/users';

export interface StorageItem {
  name: string;
  value: string;
}

export const createStoreItem = (storeName: string, state: object): StorageItem => ({
  name: `tuleruta.${storeName}`,
  value: JSON.stringify({ state, version: 1 }),
});

/** The items that the app stores on sign-in. */
export const getSignedInStorage = (token: string, user: User): StorageItem[] => [
  { name: 'tuleruta.token', value: token },
  createStoreItem('account.session', { user, role: user.defaultRole }),
  createStoreItem('language', { language: user.language }),
];
