// AsyncStorage, mirrored in memory so that stored state is available synchronously on first render.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { subscribeToExternalChanges } from './external-changes';

const KEY_PREFIX = 'tuleruta.';
const values = new Map<string, string | null>();

/** Android cannot read an item larger than 2 MB. Such an item must not hide the others. */
async function loadItem(key: string): Promise<void> {
  values.set(key, await AsyncStorage.getItem(key).catch(() => null));
}

export async function loadDeviceStorage(): Promise<void> {
  await Promise.all((await AsyncStorage.getAllKeys()).map(loadItem));
}

export const deviceStorage = {
  getItem: (name: string): string | null => values.get(KEY_PREFIX + name) ?? null,

  setItem(name: string, value: string): Promise<void> {
    values.set(KEY_PREFIX + name, value);
    return AsyncStorage.setItem(KEY_PREFIX + name, value);
  },

  removeItem(name: string): Promise<void> {
    values.delete(KEY_PREFIX + name);
    return AsyncStorage.removeItem(KEY_PREFIX + name);
  },
};

export const listItemNames = (namePrefix: string): string[] =>
  [...values.keys()]
    .filter((key) => key.startsWith(KEY_PREFIX + namePrefix))
    .map((key) => key.slice(KEY_PREFIX.length));

export async function removeItemsWithPrefix(namePrefix: string): Promise<void> {
  await Promise.all(listItemNames(namePrefix).map((name) => deviceStorage.removeItem(name)));
}

/** Mirrors each item that another browser tab changes, and then calls `onChange` with its name. */
export function mirrorExternalChanges(onChange: (name: string) => void): void {
  subscribeToExternalChanges((key, value) => {
    if (!key.startsWith(KEY_PREFIX)) return;
    if (value === null) values.delete(key);
    else values.set(key, value);
    onChange(key.slice(KEY_PREFIX.length));
  });
}
