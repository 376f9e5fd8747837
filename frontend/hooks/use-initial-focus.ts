import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { moveFocus } from '@/services/move-focus';

/** A ref for a view that replaces the focused one, and takes the screen reader's focus from it. */
export function useInitialFocus(isEnabled: boolean): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (isEnabled) moveFocus(viewRef);
  }, [isEnabled]);
  return viewRef;
}
