// Valid and malformed values for any schema of the contract.

import { addDays } from '@tuleruta/contract/calendar';
import fc from 'fast-check';
import * as z from 'zod';

export const MALFORMED_VALUES = [
  null,
  true,
  '',
  'nul\u0000byte',
  'lone \ud800 surrogate',
  `'"\\%_<b>`,
  'x'.repeat(2000),
  '2027-02-30',
  '2999-12-31',
  -1,
  0.001,
  5e-324,
  2 ** 31,
  1e308,
  [],
  [null],
  { length: 1 },
  JSON.parse(`${'['.repeat(200)}${']'.repeat(200)}`),
];

const UUID = '00000000-0000-4000-8000-000000000000';
const CURSOR_KEYS = [
  ...[-1, 0.5, 5e-324, 2 ** 31, 1e308, '\u0000', '99:99'],
  ...['0000-01-01', '2027-02-30', '2999-12-31', '0000-01-01T00:00:00Z', '1000-01-01T00:00:00Z'],
];

/** Well-formed cursors, in each shape that a list uses, whose sort keys are out of range. */
export const FORGED_CURSORS = CURSOR_KEYS.flatMap((key) => [
  key,
  [key, UUID],
  [true, key, UUID],
  [key, '07:30', UUID],
]).map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

function buildStringArbitrary({ format, pattern, minLength, maxLength }, knownIds) {
  if (format === 'uuid') return fc.constantFrom(...knownIds, UUID);
  if (format === 'date') {
    return fc.integer({ min: -20, max: 120 }).map((offset) => addDays('2027-03-01', offset));
  }
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.string({ unit: 'grapheme', minLength, maxLength });
}

function buildFromJsonSchema(schema, knownIds) {
  const build = (child) => buildFromJsonSchema(child, knownIds);
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map(build));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const range = { min: schema.minimum, max: schema.maximum };
  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.integer(range);
    case 'number':
      return fc.double({ ...range, noNaN: true });
    case 'string':
      return buildStringArbitrary(schema, knownIds);
    case 'array':
      return fc.array(build(schema.items), {
        minLength: schema.minItems,
        maxLength: schema.maxItems,
      });
    case 'object': {
      const fields = Object.entries(schema.properties).map(([name, child]) => [name, build(child)]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    default:
      throw new Error(`Unsupported JSON Schema: ${JSON.stringify(schema)}`);
  }
}

/** Generates values of a zod `schema`. Ids come from `knownIds`, so that they reach real rows. */
export const buildArbitrary = (schema: z.ZodType, knownIds: string[]) =>
  buildFromJsonSchema(z.toJSONSchema(schema, { io: 'input' }), knownIds);
