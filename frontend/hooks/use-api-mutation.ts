import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Endpoint, Input, Output } from '@tuleruta/contract/api';
import type { Topic } from '@tuleruta/contract/socket';
import { callApi } from '@/services/api/client';
import { invalidateTopics } from '@/services/api/invalidation';

export type ApiMutation<E extends Endpoint> = UseMutationResult<Output<E>, Error, Input<E>>;

interface ApiMutationOptions<E extends Endpoint> {
  invalidates?: Topic[];
  onSuccess?: (output: Output<E>, input: Input<E>) => unknown;
  onError?: (error: Error) => void;
}

export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [], onSuccess, onError }: ApiMutationOptions<E> = {},
): ApiMutation<E> {
  return useMutation({
    mutationFn: (input: Input<E>) => callApi(endpoint, input),
    onSuccess,
    onError,
    // Also after an error: a conflict usually means that the screen was out of date.
    onSettled: () => void invalidateTopics(invalidates),
  });
}
