import { DAY_MS, MINUTE_MS } from '@tuleruta/contract/calendar';
import { describe, expect, test } from 'vitest';
import { setUpDedicatedWorld } from '../support/shared-world';

const world = setUpDedicatedWorld({
  environment: { TRUSTED_PROXIES: '127.0.0.1', LOG_LEVEL: 'silent' },
});

const postFromIp = async (url, payload, ip = '192.0.2.1') => {
  const headers = { 'x-forwarded-for': ip };
  const response = await world.app.inject({ method: 'POST', url, payload, headers });
  return { status: response.statusCode, ...response.json() };
};
const requestCode = (contact, ip?) => postFromIp('/api/auth/code', { contact, language: 'en' }, ip);
const submitCode = (contact, code, ip?) => postFromIp('/api/auth/session', { contact, code }, ip);
const advanceClock = (ms) => world.clock.set(new Date(world.clock.now().getTime() + ms));
const listSentTo = (contact) => world.outbox.items.filter(({ to }) => to === contact);
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function obtainNewCode(contact, ip?) {
  advanceClock(MINUTE_MS);
  expect(await requestCode(contact, ip)).toMatchObject({ status: 200 });
  return world.outbox.getLatestCode(contact);
}

describe('codes', () => {
  test('a new person gets a code in their language, and an account that needs a profile', async () => {
    const contact = 'lupe@example.org';
    await world.anonymous.call('POST /api/auth/code', { body: { contact, language: 'es' } });
    expect(listSentTo(contact)).toMatchObject([
      { channel: 'email', text: expect.stringContaining('es tu código de TuleRuta') },
    ]);

    const { token, user } = await submitCode(contact, world.outbox.getLatestCode(contact));
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    expect(user).toMatchObject({ email: contact, language: 'es', profileComplete: false });
  });

  test('spellings of a phone number and of a code lead to one account', async () => {
    const first = await world.signIn('+12095550142');
    expect(await requestCode('(209) 555-0142')).toMatchObject({
      channel: 'sms',
      sentTo: '(209) 555-0142',
    });
    const code = world.outbox.getLatestCode('+12095550142');
    const again = await submitCode('1.209.555.0142', ` ${code.slice(0, 3)}-${code.slice(3)} `);
    expect(again.user.id).toBe(first.id);
  });

  test('asking again within a minute succeeds but sends nothing', async () => {
    await requestCode('eager@example.org');
    advanceClock(20_000);
    const { status, resendInSeconds } = await requestCode('eager@example.org');
    expect(status).toBe(200);
    expect(resendInSeconds).toBeLessThanOrEqual(40);
    expect(listSentTo('eager@example.org')).toHaveLength(1);
  });

  test('the newest three work, and signing in ends them all', async () => {
    const contact = '+12095550101';
    const codes = [];
    for (let n = 0; n < 4; n++) codes.push(await obtainNewCode(contact));
    expect(await submitCode(contact, codes[0])).toMatchObject({ status: 401, code: 'WRONG_CODE' });
    expect(await submitCode(contact, codes[1])).toMatchObject({ status: 200 });
    expect(await submitCode(contact, codes[3])).toMatchObject({
      status: 401,
      code: 'EXPIRED_CODE',
    });
  });

  test('retrying a spent code does not count as a wrong try', async () => {
    const contact = '+12095550105';
    const code = await obtainNewCode(contact);
    for (let count = 0; count < 6; count++) await submitCode(contact, code);

    expect(await submitCode(contact, await obtainNewCode(contact))).toMatchObject({ status: 200 });
  });

  test('a code lasts ten minutes', async () => {
    const code = await obtainNewCode('+12095550102');
    advanceClock(10 * MINUTE_MS + 1000);
    expect(await submitCode('+12095550102', code)).toMatchObject({
      status: 401,
      code: 'EXPIRED_CODE',
    });
  });

  test('one code entered many times at once gives one session', async () => {
    const code = await obtainNewCode('+12095550103');
    const responses = await Promise.all(
      [1, 2, 3, 4, 5].map(() => submitCode('+12095550103', code)),
    );
    const refusals = responses.filter(({ status }) => status !== 200);
    expect(refusals).toMatchObject(Array(4).fill({ code: 'EXPIRED_CODE' }));
  });

  test('a failed delivery is an error, and uses up nothing', async () => {
    world.outbox.isDown = true;
    const refused = await requestCode('unlucky@example.org');
    world.outbox.isDown = false;
    expect(refused).toMatchObject({ status: 503, code: 'DELIVERY_FAILED' });
    await requestCode('unlucky@example.org');
    expect(listSentTo('unlucky@example.org')).toHaveLength(1);
  });

  test('the database holds no code and no token', async () => {
    const code = await obtainNewCode('+12095550104');
    const { token } = await submitCode('+12095550104', code);
    const stored = JSON.stringify([
      await world.db.selectFrom('oneTimeCodes').selectAll().execute(),
      await world.db.selectFrom('sessions').selectAll().execute(),
    ]);
    for (const secret of [code, token, '2095550104']) expect(stored).not.toContain(secret);
  });
});

describe('limits', () => {
  test("a burst of guesses gets five tries, and doesn't lock the owner out", async () => {
    const contact = '+12095550110';
    const code = await obtainNewCode(contact);
    const guess = () => submitCode(contact, getWrongCode(code), '192.0.2.66');
    const guesses = await Promise.all(Array.from({ length: 12 }, guess));
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(5);
    expect(await submitCode(contact, code, '192.0.2.66')).toMatchObject({ code: 'TOO_MANY_TRIES' });
    expect(await submitCode(contact, code)).toMatchObject({ status: 200 });
  });

  test('a contact gets 100 wrong tries a day from all addresses together', async () => {
    const contact = '+12095550111';
    const code = await obtainNewCode(contact);
    for (let n = 0; n < 100; n++)
      await submitCode(contact, getWrongCode(code), `192.0.2.${100 + n}`);
    expect(await submitCode(contact, code)).toMatchObject({ status: 429, code: 'TOO_MANY_TRIES' });
  });

  test('a contact gets ten codes a day from one address, and thirty in all', async () => {
    const contact = '+12095550112';
    for (const ip of ['192.0.2.1', '192.0.2.2', '192.0.2.3']) {
      for (let n = 0; n < 10; n++) await obtainNewCode(contact, ip);
      advanceClock(MINUTE_MS);
      expect(await requestCode(contact, ip)).toMatchObject({ status: 429, code: 'TOO_MANY_CODES' });
    }
    expect(await requestCode(contact, '192.0.2.4')).toMatchObject({ status: 429 });
    advanceClock(DAY_MS);
    expect(await requestCode(contact)).toMatchObject({ status: 200 });
  });
});

describe('sessions', () => {
  const getSessionStatus = async (user) => (await user.send('GET /api/me')).status;

  test('a token lapses after 90 days unused, and use keeps it alive', async () => {
    const [regular, absent] = [await world.createUser(), await world.createUser()];
    advanceClock(89 * DAY_MS);
    expect(await getSessionStatus(regular)).toBe(200);
    advanceClock(2 * DAY_MS);
    expect([await getSessionStatus(regular), await getSessionStatus(absent)]).toEqual([200, 401]);
  });

  test('signing out ends one session; signing out everywhere ends the rest', async () => {
    const devices = [];
    for (let n = 0; n < 3; n++) devices.push(await world.signIn('+12095550120'));
    await devices[0].call('DELETE /api/auth/session');
    expect(await Promise.all(devices.map(getSessionStatus))).toEqual([401, 200, 200]);
    await devices[1].call('DELETE /api/auth/sessions');
    expect(await Promise.all(devices.map(getSessionStatus))).toEqual([401, 401, 401]);
  });

  test('a push token belongs to one account at a time', async () => {
    const [first, second] = [await world.createUser(), await world.createUser()];
    for (const user of [first, second]) {
      await user.call('PUT /api/me/push-token', { body: { token: 'shared-phone' } });
    }
    const holders = await world.db
      .selectFrom('sessions')
      .select('userId')
      .where('pushToken', '=', 'shared-phone')
      .execute();
    expect(holders).toEqual([{ userId: second.id }]);
  });
});
