import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/contexts/services';
import { openNotice } from '@/services/open-notice';
import type { ReceivedPush } from '@/services/push';

const DISPLAY_DURATION_MS = 6000;

/** The push to show while the app is in the foreground. A tapped push opens its screen instead. */
export function useIncomingPush(): {
  push: ReceivedPush | null;
  dismissPush: () => void;
  openPush: () => void;
} {
  const { push: pushService } = useServices();
  const pathname = usePathname();
  const [push, setPush] = useState<ReceivedPush | null>(null);

  const handlePush = useEffectEvent((received: ReceivedPush) => {
    const { kind, conversationId } = received.data;
    const isForOpenChat = kind === 'message' && pathname === `/chat/${conversationId}`;
    if (received.wasTapped) openNotice(received.data, pathname);
    else if (!isForOpenChat) setPush(received);
  });
  useEffect(() => pushService?.onReceive((received) => handlePush(received)), [pushService]);

  useEffect(() => {
    if (!push) return;
    const timer = setTimeout(() => setPush(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [push]);

  return {
    push,
    dismissPush: () => setPush(null),
    openPush() {
      setPush(null);
      if (push) openNotice(push.data, pathname);
    },
  };
}
