// The server's time, since cheap phones often have the wrong one.

import { createDeviceStore } from './storage/persisted-store';

// Smaller differences are network latency.
const TOLERANCE_MS = 30_000;

const clockStore = createDeviceStore('clock', { offsetMs: 0 });

export const toServerTime = (deviceTimeMs: number): Date =>
  new Date(deviceTimeMs + clockStore.getState().offsetMs);

export const getServerTime = (): Date => toServerTime(Date.now());

export const subscribeToClockCorrections = clockStore.subscribe;

export function recordServerTime(serverTime: string): void {
  const offsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(offsetMs - clockStore.getState().offsetMs) > TOLERANCE_MS) {
    clockStore.setState({ offsetMs });
  }
}
