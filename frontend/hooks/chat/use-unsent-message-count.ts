import { useOutboxStore } from '@/services/chat/outbox';

export const useUnsentMessageCount = (): number =>
  useOutboxStore(({ messages }) => messages.filter(({ status }) => status !== 'sent').length);
