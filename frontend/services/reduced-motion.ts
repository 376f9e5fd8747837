import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useIsMotionReduced = create<boolean>((setIsReduced) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
  return false;
});
