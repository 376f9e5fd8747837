// A stand-in for a push network: the dev server relays each push over a WebSocket.

import { randomUUID } from 'expo-crypto';
import { API_URL } from '@/constants/config';
import type { PushService } from '@/services/push';
import { createDeviceStore } from '@/services/storage/persisted-store';

const RECONNECT_DELAY_MS = 2000;
const deviceToken = `local-${randomUUID()}`;

export const useLocalPushStore = createDeviceStore('dev.push', { isDenied: false });

export const localPush: PushService = {
  register: async () => (useLocalPushStore.getState().isDenied ? null : deviceToken),

  onReceive(handler) {
    let socket: WebSocket;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    function connectSocket(): void {
      socket = new WebSocket(
        `${API_URL.replace(/^http/, 'ws')}/dev/pushes/socket?token=${deviceToken}`,
      );
      socket.onmessage = ({ data }) => handler({ ...JSON.parse(data), wasTapped: false });
      socket.onclose = () => (reconnectTimer = setTimeout(connectSocket, RECONNECT_DELAY_MS));
    }

    connectSocket();
    return () => {
      clearTimeout(reconnectTimer);
      socket.onclose = null;
      socket.close();
    };
  },
};
