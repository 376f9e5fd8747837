import { usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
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

  // A ref, because subscribing again on each navigation could repeat the tap that launched the app.
  const pathnameRef = useRef(pathname);
  useEffect(() => {
    pathnameRef.current = pathname;
  }, [pathname]);

  useEffect(() => {
    return pushService?.onReceive((received) => {
      const { kind, conversationId } = received.data;
      const isForOpenChat = kind === 'message' && pathnameRef.current === `/chat/${conversationId}`;
      if (received.wasTapped) openNotice(received.data, pathnameRef.current);
      else if (!isForOpenChat) setPush(received);
    });
  }, [pushService]);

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
