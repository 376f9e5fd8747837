import type { Person } from '@tuleruta/contract/schemas/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { useApiMutation } from '@/hooks/use-api-mutation';
import { TOPICS_CHANGED_BY_BLOCK } from '@/services/api/safety';
import { showToast } from '@/services/toast';

interface BlockFooterProps {
  person: Person;
  onBlocked: () => void;
  onCancel: () => void;
}

export function BlockFooter({ person, onBlocked, onCancel }: BlockFooterProps): ReactNode {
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
      <ErrorBanner error={block.error} />
      <Button
        variant="danger"
        icon="ban"
        label={t('safety.block.confirm')}
        loading={block.isPending}
        requiresConnection
        onPress={() => block.mutate({ params: { userId: person.id } })}
      />
      <Button variant="text" label={t('safety.block.cancel')} onPress={onCancel} />
    </>
  );
}
