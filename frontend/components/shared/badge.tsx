import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { useStyles } from './styles/badge.styles';

const MAX_DISPLAYED_COUNT = 99;

export interface BadgeProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function Badge({ label, icon, tone }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, foreground } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={13} color={foreground} />
      <AppText variant="badge" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

export function ProBadge(): ReactNode {
  return <Badge label="PRO" icon="star" tone="pro" />;
}

/** Hidden from screen readers: include the count in the parent's label. */
export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.count, style]}>
      <AppText variant="badge" color="onError" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}
