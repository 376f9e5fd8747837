import { migrate } from '@tuleruta/backend/infrastructure/database/migrate';
import { explainFailure } from '@tuleruta/backend/infrastructure/program';
import { readDatabaseUrl, readSettings } from '@tuleruta/backend/infrastructure/settings';
import { expect, test } from 'vitest';
import { getServerUrl } from '../../../dev/server/databases';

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

test('a quoted value is read without its quotes', () => {
  expect(readDatabaseUrl({ DATABASE_URL: '"postgres:///tuleruta"' })).toBe('postgres:///tuleruta');
});

test('a PUBLIC_URL with a path is refused', () => {
  expect(() => readSettings({ PUBLIC_URL: 'https://example.org/rides' })).toThrow(
    'PUBLIC_URL must have no path',
  );
});

test.each([
  ['a missing database', { pathname: '/tuleruta_absent' }],
  ['an unknown role', { username: 'tuleruta_absent' }],
])('%s is blamed on DATABASE_URL', async (_description, urlParts) => {
  const { href } = Object.assign(new URL(getServerUrl()), urlParts);
  expect(await migrate(href).catch(explainFailure)).toMatch(/^PostgreSQL refused DATABASE_URL/);
});

test('a password that is not percent-encoded is explained, and not quoted', async () => {
  expect(await migrate('postgres://user:se/cr#et@127.0.0.1/db').catch(explainFailure)).toBe(
    'DATABASE_URL is not a valid URL. Percent-encode its user and password.',
  );
});
