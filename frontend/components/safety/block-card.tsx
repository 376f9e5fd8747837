import type { Block } from '@tuleruta/contract/schemas/safety';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { PersonRow } from '@/components/shared/person-row';
import { useApiMutation } from '@/hooks/use-api-mutation';
import { useFormatters } from '@/hooks/use-formatters';
import { TOPICS_CHANGED_BY_BLOCK } from '@/services/api/safety';
import { showToast } from '@/services/toast';

export function BlockCard({ block: { userId, person, createdAt } }: { block: Block }): ReactNode {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormatters();
  const unblock = useApiMutation('DELETE /api/blocks/:userId', {
    invalidates: TOPICS_CHANGED_BY_BLOCK,
    onSuccess: () => showToast(t('safety.blocks.unblocked')),
  });
  const date = formatInstantDate(createdAt, 'withYear');
  const name = person?.displayName ?? t('common.deletedUser');

  return (
    <Card>
      <PersonRow person={person} description={t('safety.blocks.since', { date })} />
      <ErrorBanner error={unblock.error} />
      <Button
        compact
        variant="outlined"
        label={t('safety.blocks.unblock')}
        aria-label={t('safety.blocks.unblockPerson', { name })}
        loading={unblock.isPending}
        requiresConnection
        onPress={() => unblock.mutate({ params: { userId } })}
      />
    </Card>
  );
}
