import { readContact } from '@tuleruta/backend/modules/users/contact';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  '2095550142',
  '(209) 555-0142',
  '209.555.0142',
  '1-209-555-0142',
  '+1 (209) 555 0142',
  '(+1) 209 555 0142',
  '001 209 555 0142',
  'tel:+12095550142',
  '\u202a(209)\u00a0555\u20110142\u202c',
  '２０９ ５５５ ０１４２',
])('%s is the same phone', (typed) => {
  expect(readContact(typed)).toEqual({ channel: 'sms', value: '+12095550142' });
});

test('any separators between the groups give the same phone', () => {
  const gap = fc.constantFrom('', ' ', '-', '.', ' - ', '–', '/');
  fc.assert(
    fc.property(fc.constantFrom('', '1', '+1'), gap, gap, gap, (country, a, b, c) => {
      const typed = `${country && country + a}209${b}555${c}0142`;
      expect(readContact(typed).value).toBe('+12095550142');
    }),
  );
});

test.each([
  ' Ana.Ruiz@Example.ORG ',
  'ana. ruiz@example. org',
  'mailto:ana.ruiz@example.org',
  'Ana Ruiz <ana.ruiz@example.org>',
  'ana.ruiz@example.org.',
])('%s is the same address', (typed) => {
  expect(readContact(typed)).toEqual({ channel: 'email', value: 'ana.ruiz@example.org' });
});

test.each([
  ['+52 55 1234 5678', 'FOREIGN_PHONE'],
  ['011 52 55 1234 5678', 'FOREIGN_PHONE'],
  ['+1 416 555 0142', 'FOREIGN_PHONE'],
  ['555-0142', 'NOT_A_PHONE'],
  ['ana@example', 'NOT_AN_EMAIL'],
  ['ana@example.org, bo@example.org', 'NOT_AN_EMAIL'],
  ['ana@example.org\r\nBcc: bo@example.org', 'NOT_AN_EMAIL'],
  ['ana ruiz', 'NOT_A_CONTACT'],
])('%j is refused as %s', (typed, problem) => {
  expect(() => readContact(typed)).toThrow(
    expect.objectContaining({ fields: { contact: problem } }),
  );
});
