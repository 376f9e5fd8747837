import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Banner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { Dialog } from '@/components/shared/dialog';
import { Fact } from '@/components/shared/fact';
import { Column, Row } from '@/components/shared/layout';
import { useCalendarLink } from '@/hooks/rides/use-calendar-link';
import { useApiMutation } from '@/hooks/use-api-mutation';

export function CalendarLinkPanel({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const { outcome, openLink, copyLink } = useCalendarLink(url);
  const [isConfirmingRevoke, setIsConfirmingRevoke] = useState(false);
  const revokeMutation = useApiMutation('DELETE /api/rides/calendar', {
    invalidates: ['rides'],
    onSuccess: () => setIsConfirmingRevoke(false),
  });

  return (
    <>
      <Card>
        <Column gap="xs">
          <AppText variant="label">{t('week.calendar.link')}</AppText>
          <AppText selectable variant="caption" color="muted">
            {url}
          </AppText>
        </Column>
        <Fact icon="lock-closed-outline" text={t('week.calendar.linkHint')} />
      </Card>
      {outcome && (
        <Banner
          tone={outcome === 'copied' ? 'positive' : 'warning'}
          message={t(`week.calendar.${outcome}`)}
        />
      )}
      <Button icon="calendar-outline" label={t('week.calendar.open')} onPress={openLink} />
      <Row wrap>
        <Button
          compact
          variant="outlined"
          icon="copy-outline"
          label={t('week.calendar.copy')}
          onPress={copyLink}
        />
        <Button
          compact
          variant="dangerOutlined"
          label={t('week.calendar.revoke')}
          requiresConnection
          onPress={() => setIsConfirmingRevoke(true)}
        />
      </Row>
      {isConfirmingRevoke && (
        <Dialog
          icon="unlink-outline"
          tone="error"
          title={t('week.calendar.revokeTitle')}
          message={t('week.calendar.revokeMessage')}
          error={revokeMutation.error}
          confirmButton={{
            label: t('week.calendar.revokeConfirm'),
            loading: revokeMutation.isPending,
            requiresConnection: true,
            onPress: () => revokeMutation.mutate({}),
          }}
          onClose={() => setIsConfirmingRevoke(false)}
        />
      )}
    </>
  );
}
