import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { AppText } from './app-text';
import { ErrorBanner } from './banner';
import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Column } from './layout';
import { Overlay } from './overlay';
import { useStyles } from './styles/dialog.styles';

interface DialogProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  confirmButton: ButtonProps;
  /** A second choice, under the confirm button. */
  secondaryButton?: ButtonProps;
  cancelLabel?: string;
  error?: unknown;
  onClose: () => void;
}

export function Dialog({
  icon,
  tone,
  title,
  message,
  confirmButton,
  secondaryButton,
  cancelLabel,
  error,
  onClose,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <Overlay label={title} position="center" onClose={onClose}>
      <View style={styles.dialog}>
        <ScrollView
          contentContainerStyle={styles.content}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          persistentScrollbar
        >
          <Column gap="sm" centered>
            {!isLargeText && <IconTile icon={icon} tone={tone} size={64} />}
            <AppText role="heading" variant="title" centered>
              {title}
            </AppText>
            {/* Takes a browser's initial focus, which would otherwise land on the confirm button. */}
            <View tabIndex={-1} style={styles.message}>
              <AppText color="muted" centered>
                {message}
              </AppText>
            </View>
          </Column>
          {children}
        </ScrollView>
        <View style={styles.footer}>
          <ErrorBanner error={error} />
          <Column gap="xs">
            <Column gap="sm">
              <Button variant={tone === 'error' ? 'danger' : 'primary'} {...confirmButton} />
              {secondaryButton && <Button variant="outlined" {...secondaryButton} />}
            </Column>
            <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
          </Column>
        </View>
      </View>
    </Overlay>
  );
}
