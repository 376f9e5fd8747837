// What an edit changes, and which riders it affects.

import { getChangedFields, NOTIFIED_FIELDS } from '@tuleruta/contract/route-changes';
import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import {
  routeChanges,
  type RouteChanges,
  type RouteFields,
} from '@tuleruta/contract/schemas/routes';

type RiderEffect = 'closed' | 'daysDropped' | 'paused' | 'notified';

export interface AffectedRider {
  request: SeatRequest;
  effect: RiderEffect;
  droppedDays: number[];
  losesPickupTime: boolean;
}

const EDITABLE_FIELDS = routeChanges.keyof().options;

/**
 * The fields of `after` that differ from `before`. Also includes the fields of `previousAttempt`,
 * which the server may have applied although its response was lost.
 */
export function getRouteChanges(
  before: RouteFields,
  after: RouteFields,
  previousAttempt: RouteChanges = {},
): RouteChanges {
  const changedFields = getChangedFields(before, after, EDITABLE_FIELDS);
  const fields = EDITABLE_FIELDS.filter(
    (field) => changedFields.includes(field) || field in previousAttempt,
  );
  return Object.fromEntries(fields.map((field) => [field, after[field]]));
}

export const hasChanges = (changes: RouteChanges): boolean => Object.keys(changes).length > 0;

function getEffect(
  request: SeatRequest,
  changes: RouteChanges,
  droppedDays: number[],
): RiderEffect | null {
  if (droppedDays.length === request.days.length) return 'closed';
  if (droppedDays.length > 0) return 'daysDropped';
  if (changes.status === 'paused' && request.status === 'accepted') return 'paused';
  return NOTIFIED_FIELDS.some((field) => field in changes) ? 'notified' : null;
}

export function findAffectedRiders(
  openRequests: SeatRequest[],
  changes: RouteChanges,
): AffectedRider[] {
  return openRequests.flatMap((request) => {
    const keptDays = changes.days ?? request.days;
    const droppedDays = request.days.filter((day) => !keptDays.includes(day));
    const effect = getEffect(request, changes, droppedDays);
    if (!effect) return [];
    const losesPickupTime =
      effect !== 'closed' && 'departTime' in changes && request.pickup.time !== null;
    return { request, effect, droppedDays, losesPickupTime };
  });
}

/** Deleting a route closes every open request, as dropping all its days would. */
export const findRidersAffectedByDeletion = (openRequests: SeatRequest[]): AffectedRider[] =>
  findAffectedRiders(openRequests, { days: [] });
