// Status changes with their side effects: notices, the search index and cache invalidation.

import type { Role } from '@tuleruta/contract/schemas/fields';
import type { UnitOfWork } from '../../infrastructure/transaction';
import { notify, type NewNotice } from '../notices/service';
import { refreshSearch } from '../search/service';
import { updateStatuses, type OpenRequest } from './repository';
import { TRANSITIONS, type RequestAction } from './rules';

type RequestParties = Pick<OpenRequest, 'id' | 'routeId' | 'driverId' | 'riderId'>;
type NoticeEnvelope = Omit<NewNotice, 'kind' | 'details'>;

interface RequestTransition {
  request: OpenRequest;
  action: RequestAction;
}

/** Addresses a notice about `request` to its `recipient` party, from the other party. */
export function addressNotice(request: RequestParties, recipient: Role): NoticeEnvelope {
  const { id: requestId, routeId, driverId, riderId } = request;
  const [userId, actorId] = recipient === 'rider' ? [riderId, driverId] : [driverId, riderId];
  return { userId, actorId, role: recipient, routeId, requestId };
}

export function invalidateParties(work: UnitOfWork, requests: RequestParties[]): void {
  const userIds = requests.flatMap(({ driverId, riderId }) => [driverId, riderId]);
  // `notices` includes the badge that counts pending requests.
  work.invalidate(userIds, 'requests', 'routes', 'rides', 'notices');
}

function toNotice({ request, action }: RequestTransition, reason: string | null): NewNotice {
  const { actor, noticeKind: kind } = TRANSITIONS[action];
  const envelope = addressNotice(request, actor === 'driver' ? 'rider' : 'driver');
  return kind === 'request_accepted'
    ? { ...envelope, kind, details: { days: request.days } }
    : { ...envelope, kind, details: { reason } };
}

/** The routes of the requests must be locked, and each transition already validated. */
export async function applyTransitions(
  work: UnitOfWork,
  transitions: RequestTransition[],
  reason: string | null = null,
): Promise<void> {
  if (transitions.length === 0) return;
  const requests = transitions.map(({ request }) => request);
  const updates = transitions.map(({ request, action }) => ({
    id: request.id,
    status: TRANSITIONS[action].to,
  }));
  await updateStatuses(work.db, updates, { decidedAt: work.now, reason });
  await refreshSearch(work, [...new Set(requests.map(({ routeId }) => routeId))]);
  await notify(
    work,
    transitions.map((transition) => toNotice(transition, reason)),
  );
  invalidateParties(work, requests);
}
