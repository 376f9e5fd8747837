import { router } from 'expo-router';
import { setRole } from './session';

/** A screen opened from a link may have nothing behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes the pushed screens and shows the Requests tab in the rider's role. */
export function openOwnRequests(): void {
  setRole('rider');
  router.dismissTo('/requests');
}
