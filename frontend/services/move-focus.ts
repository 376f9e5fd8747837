import type { RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

export function moveFocus(targetRef: RefObject<View | null>): void {
  // A new native view is mounted only at the end of the current task, and misses an earlier event.
  setTimeout(() => {
    if (targetRef.current) AccessibilityInfo.sendAccessibilityEvent(targetRef.current, 'focus');
  });
}
