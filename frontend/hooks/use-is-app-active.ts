import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Whether the app, or its browser tab, is in the foreground. */
export const useIsAppActive = (): boolean =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
