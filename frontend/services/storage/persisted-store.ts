// Zustand stores that survive a restart.

import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistStorage } from 'zustand/middleware';
import {
  deviceStorage,
  loadDeviceStorage,
  mirrorExternalChanges,
  removeItemsWithPrefix,
} from './device-storage';

export type Store<State> = UseBoundStore<StoreApi<State>>;

/** Every stored item whose name starts with this is deleted on sign-out. */
export const ACCOUNT_PREFIX = 'account.';
// Raising this needs a `migrate` option below: without one, zustand discards older state.
const FORMAT_VERSION = 1;

const rehydrateCallbacks = new Map<string, () => unknown>();
const resetCallbacks: (() => void)[] = [];

mirrorExternalChanges((itemName) => {
  for (const [storeName, rehydrate] of rehydrateCallbacks) {
    if (itemName.startsWith(storeName)) rehydrate();
  }
});

/** State that belongs to the phone, whoever is signed in. */
export function createDeviceStore<State>(
  name: string,
  initialState: State,
  storage = createJSONStorage<State>(() => deviceStorage),
): Store<State> {
  const store = create<State>()(
    persist(() => initialState, {
      name,
      version: FORMAT_VERSION,
      storage,
      // The default merges into the current state, which would keep what another tab has deleted.
      merge: (storedState) => ({ ...initialState, ...(storedState as Partial<State>) }),
    }),
  );
  rehydrateCallbacks.set(name, store.persist.rehydrate);
  return store;
}

/** State that belongs to the signed-in account. */
export function createAccountStore<State>(
  name: string,
  initialState: State,
  storage?: PersistStorage<State>,
): Store<State> {
  const store = createDeviceStore(ACCOUNT_PREFIX + name, initialState, storage);
  resetCallbacks.push(() => store.setState(initialState, true));
  return store;
}

/** Stores created after this resolves are hydrated on creation. */
export async function hydrateStores(): Promise<void> {
  await loadDeviceStorage();
  for (const rehydrate of rehydrateCallbacks.values()) rehydrate();
}

export async function clearAccountStores(): Promise<void> {
  for (const reset of resetCallbacks) reset();
  await removeItemsWithPrefix(ACCOUNT_PREFIX);
}
