// Stores each message as its own item, so that one browser tab never overwrites another's.

import type { PersistStorage } from 'zustand/middleware';
import { deviceStorage, listItemNames, removeItemsWithPrefix } from '../storage/device-storage';
import type { OutboxMessage, OutboxState } from './outbox';

const getMessagePrefix = (storeName: string): string => `${storeName}.message.`;
const getReadSeqsName = (storeName: string): string => `${storeName}.read-seqs`;

const readObject = <Value>(name: string): Value => JSON.parse(deviceStorage.getItem(name) ?? '{}');

async function writeIfChanged(name: string, value: object): Promise<void> {
  const json = JSON.stringify(value);
  if (deviceStorage.getItem(name) !== json) await deviceStorage.setItem(name, json);
}

export const outboxStorage: PersistStorage<OutboxState> = {
  getItem(storeName) {
    const messages = listItemNames(getMessagePrefix(storeName))
      .map(readObject<OutboxMessage>)
      .sort((a, b) => a.sortIndex - b.sortIndex);
    return { state: { messages, readSeqs: readObject(getReadSeqsName(storeName)) } };
  },

  async setItem(storeName, { state: { messages, readSeqs } }) {
    const prefix = getMessagePrefix(storeName);
    const currentNames = messages.map(({ clientId }) => prefix + clientId);
    const removedNames = listItemNames(prefix).filter((name) => !currentNames.includes(name));
    await Promise.all([
      ...messages.map((message) => writeIfChanged(prefix + message.clientId, message)),
      ...removedNames.map((name) => deviceStorage.removeItem(name)),
      writeIfChanged(getReadSeqsName(storeName), readSeqs),
    ]);
  },

  removeItem: removeItemsWithPrefix,
};
