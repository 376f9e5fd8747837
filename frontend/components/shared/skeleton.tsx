import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useIsMotionReduced } from '@/services/reduced-motion';
import { Card } from './card';
import { useStyles } from './styles/skeleton.styles';

const BAR_WIDTHS = ['72%', '90%', '44%'] as const;
const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.cards, !useIsMotionReduced() && PULSE_ANIMATION]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          {BAR_WIDTHS.map((width) => (
            <View key={width} style={[styles.bar, { width }]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}
