import { describe, expect, test } from 'vitest';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();

const getPage = async (path, headers = {}) => (await fetch(world.url + path, { headers })).text();

async function submitDeletionForm(fields) {
  const body = new URLSearchParams(fields);
  const url = `${world.url}/delete-account`;
  return (await fetch(url, { method: 'POST', body })).text();
}

describe.each(['/terms', '/privacy', '/support', '/delete-account'])('%s', (path) => {
  test("follows the browser's language", async () => {
    expect(await getPage(path, { 'accept-language': 'es-MX,es' })).toContain('<html lang="es">');
    expect(await getPage(path, { 'accept-language': 'en-US,es' })).toContain('<html lang="en">');
  });

  test('is served with a trailing slash too', async () => {
    expect(await getPage(`${path}/`)).toBe(await getPage(path));
  });

  test("prefers the lang parameter to the browser's language", async () => {
    const html = await getPage(`${path}?lang=es`, { 'accept-language': 'en-US' });
    expect(html).toContain('<html lang="es">');
  });
});

test('the terms say that nobody is background-checked', async () => {
  expect(await getPage('/terms')).toContain('Nobody is background-checked');
});

test('the support page links to SUPPORT_EMAIL', async () => {
  expect(await getPage('/support')).toContain('href="mailto:support@tuleruta.example"');
});

describe('the deletion form', () => {
  test('does not reveal whether a contact has an account', async () => {
    const { contact } = await world.createUser();
    const knownPage = await submitDeletionForm({ contact });
    const unknownPage = await submitDeletionForm({ contact: 'unknown@example.org' });
    expect(unknownPage.replaceAll('unknown@example.org', contact)).toBe(knownPage);
  });

  test('refuses a code that was sent for signing in', async () => {
    const user = await world.createUser();
    const { contact } = user;
    await world.anonymous.call('POST /api/auth/code', { body: { contact } });
    const html = await submitDeletionForm({ contact, code: world.outbox.getLatestCode(contact) });
    expect(html).toContain('role="alert"');
    expect((await user.send('GET /api/me')).status).toBe(200);
  });

  test('returns invalid input as escaped text', async () => {
    const html = await submitDeletionForm({ contact: '"><script>alert(1)</script>' });
    expect(html).toContain('value="&quot;&gt;&lt;script&gt;');
    expect(html).not.toContain('<script>');
  });
});
