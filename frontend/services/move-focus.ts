import { AccessibilityInfo, type View } from 'react-native';

export function moveFocus(target: View): void {
  AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
}
