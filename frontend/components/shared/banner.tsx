import type { PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { useErrorMessage } from '@/hooks/use-error-message';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { LiveText } from './live-text';
import { useStyles } from './styles/banner.styles';

interface BannerProps extends PropsWithChildren {
  message: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** `children` are actions, shown under the message. */
export function Banner({
  message,
  tone = 'positive',
  icon = tone === 'error' ? 'alert-circle-outline' : 'information-circle-outline',
  style,
  children,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, foreground } = TONES[tone];
  return (
    <Column gap="sm" style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Row style={styles.message}>
        <Icon name={icon} color={foreground} />
        <LiveText role={tone === 'error' ? 'alert' : 'status'} variant="label" color={foreground}>
          {message}
        </LiveText>
      </Row>
      {children}
    </Column>
  );
}

/** Renders nothing when there is no error. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const message = useErrorMessage(error);
  return message ? <Banner tone="error" message={message} /> : null;
}
