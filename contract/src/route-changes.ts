import type { RouteFields } from './schemas/routes';

/** The app warns the driver, and the server notifies riders, when one of these changes. */
export const NOTIFIED_FIELDS = [
  'originLabel',
  'originLat',
  'originLng',
  'destLabel',
  'destLat',
  'destLng',
  'days',
  'departTime',
  'returnTime',
  'pricePerSeat',
] as const;

export const getChangedFields = <Field extends keyof RouteFields>(
  before: RouteFields,
  after: RouteFields,
  fields: readonly Field[],
): Field[] =>
  fields.filter((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]));
