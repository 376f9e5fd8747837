import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { moveFocus } from '@/services/move-focus';

/** A ref for a view that replaces the focused one, and takes the screen reader's focus from it. */
export function useInitialFocus(isEnabled: boolean, onMove?: () => void): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const takeFocus = useEffectEvent(() => {
    moveFocus(viewRef);
    onMove?.();
  });
  useEffect(() => {
    if (isEnabled) takeFocus();
  }, [isEnabled]);
  return viewRef;
}
