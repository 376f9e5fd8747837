import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/button';
import { Icon } from '@/components/shared/icon';
import { Column, Row } from '@/components/shared/layout';
import { LiveText } from '@/components/shared/live-text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useStyles } from './styles/missing-messages-banner.styles';

/** One row, since `RetryBanner` leaves no room for messages above a small phone's keyboard. */
export function MissingMessagesBanner({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (!query.isError || !isOnline) return null;
  return (
    <Row wrap style={styles.banner}>
      <Icon name="alert-circle-outline" color="error" />
      <Column grow wideForLargeText>
        <LiveText role="alert" variant="label" color="error">
          {t('chat.refreshFailed')}
        </LiveText>
      </Column>
      <Button
        compact
        fitContent
        variant="dangerOutlined"
        label={t('chat.refresh')}
        loading={query.isFetching}
        onPress={query.refetch}
      />
    </Row>
  );
}
