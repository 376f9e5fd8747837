import { router } from 'expo-router';

/** A screen opened from a link may have nothing behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
