// "Online" means that our server answers. The API client reports each outcome to `onlineManager`;
// this module polls while offline, and checks again whenever the phone's network changes.

import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { callApi } from './api/client';

const MIN_POLL_DELAY_MS = 500;
const MAX_POLL_DELAY_MS = 4000;

/** Updates the online state with a request to the server. Never rejects. */
export async function checkConnection(): Promise<void> {
  await callApi('GET /api/health').catch(() => undefined);
}

/** Returns a function that stops monitoring. */
export function monitorConnection(): () => void {
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  function schedulePoll(delayMs: number): void {
    clearTimeout(pollTimer);
    if (onlineManager.isOnline()) return;
    pollTimer = setTimeout(() => {
      if (focusManager.isFocused()) void checkConnection();
      schedulePoll(Math.min(delayMs * 2, MAX_POLL_DELAY_MS));
    }, delayMs);
  }

  // The defaults would trust `navigator.onLine` and probe a Google address.
  onlineManager.setEventListener(() => undefined);
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const unsubscribeFromOnlineState = onlineManager.subscribe(() => schedulePoll(MIN_POLL_DELAY_MS));
  const unsubscribeFromNetwork = NetInfo.addEventListener(() => void checkConnection());
  // The system ends requests in the background, so the app often returns to the foreground offline.
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused && !onlineManager.isOnline()) void checkConnection();
  });
  return () => {
    clearTimeout(pollTimer);
    unsubscribeFromOnlineState();
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
  };
}
