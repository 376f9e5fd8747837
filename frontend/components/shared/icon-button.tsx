import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/theme';
import { CountBadge } from './badge';
import { Icon, type IconName } from './icon';
import { useStyles } from './styles/icon-button.styles';
import { Touchable } from './touchable';

const ICON_COLORS = {
  plain: 'primary',
  tinted: 'onTint',
  primary: 'onPrimary',
  /** Over the artwork, a map or a top bar. */
  header: 'onHeader',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  badgeCount = 0,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.base, styles[variant]]}
    >
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}
