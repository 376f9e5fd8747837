import { useTranslation } from 'react-i18next';
import { useApiMutation, type ApiMutation } from '@/hooks/use-api-mutation';
import { showToast } from '@/services/toast';

export function useSkipUndo(): ApiMutation<'DELETE /api/routes/:id/skips/:date'> {
  const { t } = useTranslation();
  return useApiMutation('DELETE /api/routes/:id/skips/:date', {
    invalidates: ['rides'],
    onSuccess: () => showToast(t('week.skip.undone')),
  });
}
