import { AccessibilityInfo, type View } from 'react-native';

export function focusTitle(title: View): void {
  AccessibilityInfo.sendAccessibilityEvent(title, 'focus');
}
