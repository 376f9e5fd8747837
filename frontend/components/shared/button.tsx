import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { useStyles } from './styles/button.styles';
import { Touchable } from './touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  tinted: 'onTint',
  outlined: 'primary',
  text: 'primary',
  danger: 'onError',
  dangerOutlined: 'error',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** For several buttons in a wrapping `Row`, which share its width. */
  compact?: boolean;
  /** Keeps a compact button as wide as its label. In a `Column`, Yoga would stretch its height. */
  fitContent?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Disables the button while offline. A full-size button also says why. */
  requiresConnection?: boolean;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  fitContent,
  loading,
  disabled,
  requiresConnection,
  'aria-label': accessibleLabel,
}: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isBlockedOffline = !useIsOnline() && requiresConnection;
  const color = LABEL_COLORS[variant];

  return (
    <Column gap="xs" style={compact && [styles.compactContainer, !fitContent && styles.grow]}>
      <Touchable
        // Without a label, Android names a loading button "busy" and keeps that name afterwards.
        aria-label={accessibleLabel ?? label}
        aria-busy={loading}
        disabled={disabled || isBlockedOffline}
        // A loading button stays enabled, because a browser takes the focus from a disabled one.
        onPress={() => !loading && onPress()}
        style={[styles.base, styles[variant], compact && styles.compact, loading && styles.loading]}
      >
        {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
        {icon && !loading && <Icon name={icon} size={compact ? 18 : 20} color={color} />}
        <AppText variant={compact ? 'label' : 'section'} color={color} centered>
          {label}
        </AppText>
      </Touchable>
      {isBlockedOffline && !compact && (
        <AppText variant="caption" color="muted" centered>
          {t('common.offline.action')}
        </AppText>
      )}
    </Column>
  );
}
