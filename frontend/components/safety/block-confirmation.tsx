import type { Person } from '@tuleruta/contract/schemas/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { useApiMutation } from '@/hooks/use-api-mutation';
import { TOPICS_CHANGED_BY_BLOCK } from '@/services/api/safety';
import { showToast } from '@/services/toast';

export function BlockConfirmation({
  person,
  onBlocked,
}: {
  person: Person;
  onBlocked: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const block = useApiMutation('PUT /api/blocks/:userId', {
    invalidates: TOPICS_CHANGED_BY_BLOCK,
    onSuccess() {
      showToast(t('safety.block.done', { name: person.displayName }));
      onBlocked();
    },
  });
  return (
    <>
      <AppText color="muted">{t('safety.block.effects')}</AppText>
      <ErrorBanner error={block.error} />
      <Button
        variant="danger"
        icon="ban"
        label={t('safety.block.confirm')}
        loading={block.isPending}
        requiresConnection
        onPress={() => block.mutate({ params: { userId: person.id } })}
      />
    </>
  );
}
