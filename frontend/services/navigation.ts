import type { Role } from '@tuleruta/contract/schemas/fields';
import { router } from 'expo-router';
import { setRole } from './session';

/** A screen opened from a link may have nothing behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes the pushed screens and shows the tab at `path` in `role`. */
export function openTabInRole(path: '/' | '/requests', role: Role): void {
  setRole(role);
  router.dismissTo(path);
}
