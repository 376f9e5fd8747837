import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { Row } from '@/components/shared/layout';
import { useSecondsUntil } from '@/hooks/use-seconds-until';
import { useStyles } from './styles/resend-button.styles';

interface ResendButtonProps {
  availableAtMs: number;
  loading: boolean;
  onPress: () => void;
}

/** Counts down in plain text, since a disabled button is too faint to read. */
export function ResendButton({ availableAtMs, loading, onPress }: ResendButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const seconds = useSecondsUntil(availableAtMs);

  if (seconds > 0) {
    return (
      <Row centered style={styles.countdown}>
        <AppText variant="label" color="muted" centered>
          {t('signIn.resendIn', { seconds })}
        </AppText>
      </Row>
    );
  }
  return (
    <Button compact variant="text" label={t('signIn.resend')} loading={loading} onPress={onPress} />
  );
}
