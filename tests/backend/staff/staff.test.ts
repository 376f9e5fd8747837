import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { resolveBackendPath } from '@tuleruta/backend/infrastructure/paths';
import { beforeAll, expect, test } from 'vitest';
import { postRoute, seatRider } from '../support/carpool';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();
let staff;
beforeAll(async () => void (staff = await world.createUser({ isStaff: true })));

const on = ({ id }, body = {}) => ({ params: { id }, body });
const actionsOn = async ({ id }) =>
  (await staff.call('GET /api/staff/actions', { query: { userId: id } })).items;
const find = async (body) =>
  (await staff.call('POST /api/staff/people/search', { body })).items.map(({ id }) => id);

test('a person is found by name or by whole contact, however typed', async () => {
  const { id } = await world.createUser({
    displayName: "José Ángel O'Núñez",
    contact: '+12095550188',
  });
  for (const q of ['jose', 'ANGEL jo', "o'nunez", '(209) 555-0188']) {
    expect(await find({ q }), q).toEqual([id]);
  }
  for (const q of ['josefina', '555', "x' | !", 'nobody@example.org'])
    expect(await find({ q }), q).toEqual([]);
});

test('suspension signs them out, takes their routes down and tells their riders', async () => {
  const [driver, rider] = [await world.createUser(), await world.createUser()];
  const route = await postRoute(driver);
  await seatRider(driver, rider, route);

  const member = await staff.call(
    'POST /api/staff/people/:id/suspend',
    on(driver, { note: 'Threats' }),
  );
  expect(member).toMatchObject({ suspended: true, activeRoutes: 0 });
  expect(await find({ filter: 'suspended' })).toContain(driver.id);
  expect((await driver.send('GET /api/me')).status).toBe(401);
  await expect(world.signIn(driver.contact)).rejects.toMatchObject({ code: 'SUSPENDED' });
  expect((await rider.call('GET /api/notices')).items[0].kind).toBe('route_paused');
  expect((await rider.call('GET /api/rides')).items).toEqual([]);

  await staff.call('POST /api/staff/people/:id/reinstate', on(driver));
  expect((await world.signIn(driver.contact)).id).toBe(driver.id);
  expect(await actionsOn(driver)).toMatchObject([
    { kind: 'reinstate', staff: { id: staff.id } },
    { kind: 'suspend', note: 'Threats' },
  ]);
});

test('a suspended person can delete their account on the web, but not start again', async () => {
  const person = await world.createUser();
  await staff.call('POST /api/staff/people/:id/suspend', on(person));
  const submit = (fields) =>
    fetch(`${world.url}/delete-account`, { method: 'POST', body: new URLSearchParams(fields) });
  const { contact } = person;
  await submit({ contact });
  const page = await submit({ contact, code: world.outbox.getLatestCode(contact) });

  expect(await page.text()).toContain('Your account has been deleted.');
  await expect(world.signIn(contact)).rejects.toMatchObject({ code: 'SUSPENDED' });
});

test('granted Pro lasts through its date, with no subscription', async () => {
  const driver = await world.createUser();
  const grant = (until) => staff.call('PUT /api/staff/people/:id/pro', on(driver, { until }));
  await expect(grant('2027-02-28')).rejects.toMatchObject({ code: 'DATE_IN_PAST' });
  await grant('2027-03-20');
  for (let n = 0; n < 3; n++) await postRoute(driver);
  expect(await driver.call('GET /api/subscription')).toEqual({
    subscription: null,
    grantedUntil: '2027-03-21T06:59:59.999Z',
  });

  await world.setClock('2027-03-20T23:50:00-07:00');
  expect((await driver.call('GET /api/me')).isPro).toBe(true);
  await world.setClock('2027-03-21T00:00:01-07:00');
  expect(await driver.call('GET /api/me')).toMatchObject({ isPro: false, mustChooseRoutes: true });
  expect(await actionsOn(driver)).toMatchObject([{ kind: 'grant_pro', until: '2027-03-20' }]);
});

test('the command on the server names a staff member', async () => {
  const person = await world.createUser();
  const run = (contact) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', resolveBackendPath('src/commands/staff.ts'), 'add', contact],
      {
        env: { ...process.env, DATABASE_URL: world.databaseUrl },
      },
    );
  await run(person.contact.toUpperCase());
  expect((await person.call('GET /api/me')).isStaff).toBe(true);
  expect(await actionsOn(person)).toMatchObject([{ kind: 'add_staff', staff: null }]);
  await expect(run('nobody@example.org')).rejects.toThrow('No account uses nobody@example.org');
});
