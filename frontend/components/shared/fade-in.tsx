import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { FADE_DURATION_MS } from '@/constants/theme';
import { useIsMotionReduced } from '@/services/reduced-motion';

const FADE_ANIMATION = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: FADE_DURATION_MS,
};

export function FadeIn({ style, ...viewProps }: ViewProps): ReactNode {
  return <Animated.View {...viewProps} style={[style, !useIsMotionReduced() && FADE_ANIMATION]} />;
}
