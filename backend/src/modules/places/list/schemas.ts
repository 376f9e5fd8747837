// The CSV files of a place list. Other columns are ignored.

import * as z from 'zod';

const requiredText = z.string().min(1, 'is empty');
const optionalText = z.string().default('');
const aliases = optionalText.transform((cell) =>
  cell
    .split('|')
    .map((alias) => alias.trim())
    .filter(Boolean),
);
const flag = optionalText
  .transform((cell) => cell.replace(/[.,]0+$/, '') || '0')
  .pipe(
    z.stringbool({
      truthy: ['1', 'true', 'yes', 'verdadero', 'sí'],
      falsy: ['0', 'false', 'no', 'falso'],
      error: 'must be 1, 0 or empty',
    }),
  );

/** Accepts a decimal comma and a typographic minus sign, as spreadsheets write them. */
function createCoordinateSchema(min: number, max: number): z.ZodType<number, string> {
  const error = `must be decimal degrees between ${min} and ${max}`;
  return z
    .string()
    .transform((cell) => Number(cell.replace(',', '.').replace('−', '-')))
    .pipe(z.number(error).min(min, error).max(max, error));
}

// The bounds of the contiguous United States catch swapped columns and a lost minus sign.
const position = { lat: createCoordinateSchema(24, 50), lng: createCoordinateSchema(-125, -66) };

const houseNumber = z
  .string()
  .regex(/^(\d+|\d{1,3}([,. ]\d{3})+)([.,]00?)?$/, 'must be a whole number')
  .transform((cell) => Number(cell.replace(/[.,]00?$|\D/g, '')));

const direction = optionalText
  .transform((cell) => cell.toUpperCase())
  .pipe(z.enum(['N', 'S', 'E', 'W', ''], 'must be N, S, E, W or empty'));

export const streetRow = z.object({
  name: requiredText,
  city: requiredText,
  class: optionalText,
  ...position,
  aliases,
});

export const addressRow = z.object({
  street: requiredText,
  number: houseNumber,
  city: requiredText,
  ...position,
  direction,
});

export const intersectionRow = z.object({
  street1: requiredText,
  street2: requiredText,
  city: requiredText,
  ...position,
});

export const placeRow = z.object({
  name: requiredText,
  kind: requiredText.toLowerCase(),
  address: optionalText,
  city: requiredText,
  ...position,
  near_street: optionalText,
  aliases,
  approximate: flag,
});

export const outsideTownRow = z.object({ name: requiredText });

export type StreetRow = z.infer<typeof streetRow>;
export type AddressRow = z.infer<typeof addressRow>;
export type IntersectionRow = z.infer<typeof intersectionRow>;
export type PlaceRow = z.infer<typeof placeRow>;
type OutsideTownRow = z.infer<typeof outsideTownRow>;

export interface PlaceList {
  streets: StreetRow[];
  addresses: AddressRow[];
  intersections: IntersectionRow[];
  places: PlaceRow[];
  outsideTowns: OutsideTownRow[];
}

export const LIST_FILES = {
  streets: 'streets.csv',
  addresses: 'addresses.csv',
  intersections: 'intersections.csv',
  places: 'places.csv',
  outsideTowns: 'outside-towns.csv',
} as const satisfies Record<keyof PlaceList, string>;
