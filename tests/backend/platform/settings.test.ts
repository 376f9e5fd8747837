import { readSettings } from '@tuleruta/backend/infrastructure/settings';
import { expect, test } from 'vitest';

test('one error names every missing or wrong setting, and quotes no value', () => {
  const read = () =>
    readSettings({ DATABASE_URL: 'mysql://root:hunter2@db', PORT: 'eighty', MAIL_FROM: ' ' });
  expect(read).toThrow(
    new Error(
      [
        'These settings need fixing:',
        '  DATABASE_URL must look like postgres://user:password@host/database',
        '  PORT must be a port number',
        '  SMTP_URL is missing',
        '  MAIL_FROM is missing',
        '  SUPPORT_EMAIL is missing',
        '  PUBLIC_URL is missing',
        '  SECRET_KEY is missing',
      ].join('\n'),
    ),
  );
});

test('six settings are enough', () => {
  const settings = readSettings({
    DATABASE_URL: 'postgresql:///tuleruta',
    SMTP_URL: 'smtps://user:pass@mail.example.org',
    MAIL_FROM: 'TuleRuta <hello@example.org>',
    SUPPORT_EMAIL: ' help@example.org\r',
    PUBLIC_URL: 'https://rides.example.org/',
    SECRET_KEY: 'k'.repeat(32),
  });
  expect(settings).toMatchObject({
    PORT: 3000,
    PUBLIC_URL: 'https://rides.example.org',
    SUPPORT_EMAIL: 'help@example.org',
  });
});
