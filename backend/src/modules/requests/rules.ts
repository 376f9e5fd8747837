// The state machine of a seat request, and the per-day seat arithmetic.

import type { Role } from '@tuleruta/contract/schemas/fields';
import type { NoticeKind } from '@tuleruta/contract/schemas/notices';
import type { RequestStatus } from '@tuleruta/contract/schemas/routes';

export const OPEN_STATUSES = ['pending', 'accepted'] as const;
export const CLOSED_STATUSES = ['declined', 'cancelled', 'removed'] as const;
export const REQUEST_ACTIONS = ['accept', 'decline', 'cancel', 'remove'] as const;

export type RequestAction = (typeof REQUEST_ACTIONS)[number];

interface Transition {
  actor: Role;
  from: readonly RequestStatus[];
  to: RequestStatus;
  noticeKind: NoticeKind;
}

export const TRANSITIONS = {
  accept: { actor: 'driver', from: ['pending'], to: 'accepted', noticeKind: 'request_accepted' },
  decline: { actor: 'driver', from: ['pending'], to: 'declined', noticeKind: 'request_declined' },
  cancel: { actor: 'rider', from: OPEN_STATUSES, to: 'cancelled', noticeKind: 'request_cancelled' },
  remove: { actor: 'driver', from: ['accepted'], to: 'removed', noticeKind: 'request_removed' },
} as const satisfies Record<RequestAction, Transition>;

export const isOpen = (status: RequestStatus): boolean =>
  OPEN_STATUSES.some((openStatus) => openStatus === status);

export const canTransition = (status: RequestStatus, action: RequestAction): boolean =>
  TRANSITIONS[action].from.some((sourceStatus) => sourceStatus === status);

/** The action by which a driver closes an open request. */
export const getDriverCloseAction = (status: RequestStatus): RequestAction =>
  status === 'accepted' ? 'remove' : 'decline';

/** The highest number of accepted riders on any of `days`. */
export function countPeakRiders(
  requests: { status: RequestStatus; days: number[] }[],
  days: number[],
): number {
  const accepted = requests.filter(({ status }) => status === 'accepted');
  return Math.max(...days.map((day) => accepted.filter((seat) => seat.days.includes(day)).length));
}
