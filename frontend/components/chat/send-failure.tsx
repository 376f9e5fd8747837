import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Chip } from '@/components/shared/chip';
import { Row } from '@/components/shared/layout';
import type { FailureCode } from '@/services/api/api-error';
import { retryMessage } from '@/services/chat/outbox';
import { useStyles } from './styles/message-row.styles';

interface SendFailureProps {
  clientId: string;
  failureCode: FailureCode;
}

export function SendFailure({ clientId, failureCode }: SendFailureProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap style={styles.failure}>
      <AppText variant="caption" color="error" style={styles.failureCause}>
        {t(`errors.${failureCode}`)}
      </AppText>
      <Chip icon="refresh" label={t('chat.actions.retry')} onPress={() => retryMessage(clientId)} />
    </Row>
  );
}
