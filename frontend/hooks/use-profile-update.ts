import { updateSessionUser } from '@/services/session';
import { useApiMutation, type ApiMutation } from './use-api-mutation';

export const useProfileUpdate = ({
  onError,
}: { onError?: () => void } = {}): ApiMutation<'PATCH /api/me'> =>
  useApiMutation('PATCH /api/me', { onSuccess: updateSessionUser, onError });
