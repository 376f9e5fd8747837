import { FREE_ROUTES } from '@tuleruta/contract/limits';
import { getChangedFields, NOTIFIED_FIELDS } from '@tuleruta/contract/route-changes';
import type { RouteFields, RouteStatus } from '@tuleruta/contract/schemas/routes';
import type { NoticeDetails } from '../notices/rules';

export function diffNotifiedFields(
  before: RouteFields,
  after: RouteFields,
): NoticeDetails['route_edited'] {
  const changedFields = getChangedFields(before, after, NOTIFIED_FIELDS);
  const pickChanged = (route: RouteFields): Partial<RouteFields> =>
    Object.fromEntries(changedFields.map((field) => [field, route[field]]));
  return { before: pickChanged(before), after: pickChanged(after) };
}

/** The active routes that a driver without Pro cannot keep: all but the oldest FREE_ROUTES. */
export const findExcessRoutes = <Route extends { status: RouteStatus; createdAt: Date }>(
  routes: Route[],
): Route[] =>
  routes
    .filter(({ status }) => status === 'active')
    .sort((a, b) => a.createdAt.getTime() - b.createdAt.getTime())
    .slice(FREE_ROUTES);
