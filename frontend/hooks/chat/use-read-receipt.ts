import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsAppActive } from '@/hooks/use-is-app-active';
import { enqueueRead } from '@/services/chat/outbox';

/** Marks messages up to `seq` as read, while this screen is on top and the app is in the foreground. */
export function useReadReceipt(conversationId: string, seq: number | undefined): void {
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (isScreenFocused && isAppActive && seq !== undefined) enqueueRead(conversationId, seq);
  }, [isScreenFocused, isAppActive, conversationId, seq]);
}
