// AsyncStorage, mirrored in memory so that stored state is available synchronously on first render.

import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'tuleruta.';
const values = new Map<string, string | null>();

export async function loadDeviceStorage(): Promise<void> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const [key, value] of entries) values.set(key, value);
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

export async function removeItemsWithPrefix(namePrefix: string): Promise<void> {
  const keys = [...values.keys()].filter((key) => key.startsWith(KEY_PREFIX + namePrefix));
  await Promise.all(keys.map((key) => deviceStorage.removeItem(key.slice(KEY_PREFIX.length))));
}
