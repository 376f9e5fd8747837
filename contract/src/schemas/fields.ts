// The building blocks of every schema. A failed check's message is a `FieldProblem`.

import * as z from 'zod';
import { LANGUAGES } from '../language';
import { LIMITS, type Range } from '../limits';
import { isPlainText, countCharacters, normalizeText } from '../text';

const isBlank = (value: string): boolean => /^[\s\p{Cf}\u2800\u3164]*$/u.test(value);

const addTextChecks = (base: z.ZodString, { min, max }: Range): z.ZodString =>
  base
    .refine(isPlainText, { error: 'BAD_CHARACTERS', abort: true })
    .refine((value) => min === 0 || !isBlank(value), { error: 'REQUIRED', abort: true })
    .refine((value) => countCharacters(value) >= min, 'TOO_SHORT')
    .refine((value) => countCharacters(value) <= max, 'TOO_LONG')
    .meta({ minLength: min, maxLength: max });

export const text = (range: Range): z.ZodString =>
  addTextChecks(z.string('REQUIRED').overwrite(normalizeText), range);

// A name is set into other text, which these invisible characters would reverse.
const DIRECTION_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;

/** Text on one line, such as a name. */
export const line = (range: Range): z.ZodString =>
  addTextChecks(
    z
      .string('REQUIRED')
      .overwrite((value) =>
        normalizeText(value.replace(DIRECTION_OVERRIDES, '')).replace(/\s+/g, ' '),
      ),
    range,
  );

export const numberIn = ({ min, max }: Range, problem = 'OUT_OF_RANGE'): z.ZodNumber =>
  z.number().min(min, problem).max(max, problem);

export const id = z.guid().toLowerCase();
export const instant = z.iso.datetime();
export const date = z.iso.date().regex(/^2\d{3}/, 'OUT_OF_RANGE');
export const time = z.string('REQUIRED').regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const latitude = numberIn({ min: -90, max: 90 });
export const longitude = numberIn({ min: -180, max: 180 });
export const count = z.int().min(0);
export const language = z.enum(LANGUAGES);
export const role = z.enum(['rider', 'driver']);
export const note = text(LIMITS.note);

export const days = z
  .array(z.int().min(0).max(6))
  .min(1, 'NO_DAYS')
  .max(14)
  .overwrite((list) => [...new Set(list)].sort());

export const byId = z.object({ id });
/** Repeating a call with the same `clientId` gives the first result. */
export const idempotencyFields = { clientId: id.optional() };
export const cursorFields = { cursor: z.string().max(300).nullish() };
export const pageQuery = z.object(cursorFields);

export const pageOf = <T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export type Role = z.infer<typeof role>;

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}
