// The route editor's values, and their conversion from and to the contract's route fields.

import { days, note, time } from '@tuleruta/contract/schemas/fields';
import { point } from '@tuleruta/contract/schemas/places';
import { newRoute, placeLabel, type RouteFields } from '@tuleruta/contract/schemas/routes';
import { toLabeledTrip } from '@tuleruta/contract/trip';
import * as z from 'zod';
import { formatPriceInput, parsePrice } from './price';

const DEFAULT_SEATS = 3;
const DEFAULT_PICKUP_RADIUS_KM = 1.5;

const labelledPoint = z.object({ ...point.shape, label: placeLabel }, 'REQUIRED');

const typedPrice = z
  .string()
  .trim()
  .min(1, 'REQUIRED')
  .transform(parsePrice)
  .pipe(z.number('NOT_A_PRICE'))
  .pipe(newRoute.shape.pricePerSeat);

/** A field that is null until the driver fills it in, and must be filled in. */
const makeInitiallyEmpty = <Value>(
  schema: z.ZodType<Value, Value>,
): z.ZodType<Value, Value | null> => z.custom<Value | null>().pipe(schema);

export const routeFormSchema = z
  .object({
    origin: makeInitiallyEmpty(labelledPoint),
    destination: makeInitiallyEmpty(labelledPoint),
    days,
    departTime: makeInitiallyEmpty(time),
    returnTime: time.nullable(),
    pickupRadiusKm: newRoute.shape.pickupRadiusKm,
    seats: newRoute.shape.seats,
    pricePerSeat: typedPrice,
    notes: note,
    isActive: z.boolean(),
  })
  .refine(
    ({ origin, destination }) => origin.lat !== destination.lat || origin.lng !== destination.lng,
    { path: ['destination'], error: 'SAME_PLACE' },
  )
  .transform(({ origin, destination, isActive, ...fields }): RouteFields => ({
    ...fields,
    ...toLabeledTrip(origin, destination),
    status: isActive ? 'active' : 'paused',
  }));

export type RouteFormValues = z.input<typeof routeFormSchema>;

export const ROUTE_FORM_FIELDS = routeFormSchema.in.keyof().options;

export const convertToFormValues = (route: RouteFields): RouteFormValues => ({
  origin: { label: route.originLabel, lat: route.originLat, lng: route.originLng },
  destination: { label: route.destLabel, lat: route.destLat, lng: route.destLng },
  days: route.days,
  departTime: route.departTime,
  returnTime: route.returnTime,
  pickupRadiusKm: route.pickupRadiusKm,
  seats: route.seats,
  pricePerSeat: formatPriceInput(route.pricePerSeat),
  notes: route.notes,
  isActive: route.status === 'active',
});

type PrefillParams = Record<string, string | string[] | undefined>;

/** Null for an address, which may be a home, and for a place of unknown kind. */
function parsePublicPlace(
  params: PrefillParams,
  prefix: 'origin' | 'dest',
): RouteFormValues['origin'] {
  const kind = params[`${prefix}Kind`];
  if (!kind || kind === 'address') return null;
  const result = labelledPoint.safeParse({
    label: params[`${prefix}Label`],
    lat: Number(params[`${prefix}Lat`]),
    lng: Number(params[`${prefix}Lng`]),
  });
  return result.data ?? null;
}

/** A new route's values, prefilled from a search. Invalid `params` are ignored. */
export const createFormValues = (params: PrefillParams): RouteFormValues => ({
  origin: parsePublicPlace(params, 'origin'),
  destination: parsePublicPlace(params, 'dest'),
  days: days.safeParse(String(params.days).match(/\d+/g)?.map(Number)).data ?? [],
  departTime: time.safeParse(params.departTime).data ?? null,
  returnTime: null,
  pickupRadiusKm: DEFAULT_PICKUP_RADIUS_KM,
  seats: DEFAULT_SEATS,
  pricePerSeat: '',
  notes: '',
  isActive: true,
});
