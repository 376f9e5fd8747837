import { maskContacts } from '@tuleruta/backend/modules/chat/contact-masking';
import { expect, test } from 'vitest';

test.each([
  '2095550142',
  '(209) 555-0142',
  '+1 209.555.0142',
  '209 – 555 – 0142',
  '209/555-0142',
  '555-0142',
  '+52 55 1234 5678',
  '2 0 9 5 5 5 0 1 4 2',
  '２０９５５５０１４２',
  'luis@example.org',
  'José.Peña+rides@correo.example.mx',
  'luis @ example.org',
])('masks %s', (contact) => {
  expect(maskContacts(`Use ${contact}, thanks.`)).toBe('Use •••, thanks.');
});

test.each([
  'See you at 7:30 - 7:45',
  '3600 W Hammer Ln, 95209',
  'It is $3.50 a day',
  'From 03/01/2027 to 2027-03-15',
  'Meet @ 7.30',
])('leaves "%s" unchanged', (text) => {
  expect(maskContacts(text)).toBe(text);
});
