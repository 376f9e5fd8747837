import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Member } from '@tuleruta/contract/schemas/staff';
import { callApi } from '@/services/api/client';
import { invalidateTopics } from '@/services/api/invalidation';

export type MemberAction = 'suspend' | 'reinstate' | 'grantPro';

interface ActionInput {
  note: string;
  /** Used only by `grantPro`. */
  until: string;
}

function sendAction(
  action: MemberAction,
  id: string,
  { note, until }: ActionInput,
): Promise<Member> {
  const params = { id };
  if (action === 'grantPro')
    return callApi('PUT /api/staff/people/:id/pro', { params, body: { note, until } });
  return callApi(`POST /api/staff/people/:id/${action}`, { params, body: { note } });
}

export function useMemberAction(
  action: MemberAction,
  memberId: string,
  onSuccess: () => void,
): UseMutationResult<Member, Error, ActionInput> {
  return useMutation({
    mutationFn: (input: ActionInput) => sendAction(action, memberId, input),
    onSuccess,
    onSettled: () => void invalidateTopics(['staff']),
  });
}
