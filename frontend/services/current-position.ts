import type { Point } from '@tuleruta/contract/geo';
import * as Location from 'expo-location';

export type PositionFailure = 'denied' | 'unavailable';

// Indoors a phone can wait for a GPS fix indefinitely.
const TIMEOUT_MS = 15_000;
const USABLE_LAST_FIX = { maxAge: 60_000, requiredAccuracy: 200 };

async function readPosition(): Promise<Point> {
  const { coords } =
    (await Location.getLastKnownPositionAsync(USABLE_LAST_FIX)) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Asks for permission if it has not been granted yet. Never rejects. */
export async function getCurrentPosition(): Promise<Point | PositionFailure> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { status } = await Location.requestForegroundPermissionsAsync();
    if (status !== Location.PermissionStatus.GRANTED) return 'denied';
    const timeout = new Promise<PositionFailure>((resolve) => {
      timer = setTimeout(() => resolve('unavailable'), TIMEOUT_MS);
    });
    return await Promise.race([readPosition(), timeout]);
  } catch {
    // Location services are turned off, or the phone has no provider.
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
