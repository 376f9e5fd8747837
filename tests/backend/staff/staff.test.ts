import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';
import { bundleProgram } from '../../../dev/server/program-bundle';
import { postRoute, seatRider } from '../support/carpool';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();
let staff;
beforeAll(async () => void (staff = await world.createUser({ isStaff: true })));

const buildInput = ({ id }, body = {}) => ({ params: { id }, body });
const listActionsOn = async ({ id }) =>
  (await staff.call('GET /api/staff/actions', { query: { userId: id } })).items;
const searchMemberIds = async (body) =>
  (await staff.call('POST /api/staff/people/search', { body })).items.map(({ id }) => id);

test('a person is found by name or by whole contact, however typed', async () => {
  const { id } = await world.createUser({
    displayName: "José Ángel O'Núñez",
    contact: '+12095550188',
  });
  for (const q of ['jose', 'ANGEL jo', "o'nunez", '(209) 555-0188']) {
    expect(await searchMemberIds({ q }), q).toEqual([id]);
  }
  for (const q of ['josefina', '555', "x' | !", 'nobody@example.org'])
    expect(await searchMemberIds({ q }), q).toEqual([]);
});

test('suspension signs them out, takes their routes down and tells their riders', async () => {
  const [driver, rider] = [await world.createUser(), await world.createUser()];
  const route = await postRoute(driver);
  await seatRider(driver, rider, route);

  const member = await staff.call(
    'POST /api/staff/people/:id/suspend',
    buildInput(driver, { note: 'Threats' }),
  );
  expect(member).toMatchObject({ suspended: true, activeRoutes: 0 });
  expect(await searchMemberIds({ filter: 'suspended' })).toContain(driver.id);
  expect((await driver.send('GET /api/me')).status).toBe(401);
  await expect(world.signIn(driver.contact)).rejects.toMatchObject({ code: 'SUSPENDED' });
  expect((await rider.call('GET /api/notices')).items[0].kind).toBe('route_paused');
  expect((await rider.call('GET /api/rides')).items).toEqual([]);

  await staff.call('POST /api/staff/people/:id/reinstate', buildInput(driver));
  expect((await world.signIn(driver.contact)).id).toBe(driver.id);
  expect(await listActionsOn(driver)).toMatchObject([
    { kind: 'reinstate', staff: { id: staff.id } },
    { kind: 'suspend', note: 'Threats' },
  ]);
});

test('a suspended person can delete their account on the web, but not start again', async () => {
  const user = await world.createUser();
  await staff.call('POST /api/staff/people/:id/suspend', buildInput(user));
  const submitDeletionForm = (fields) =>
    fetch(`${world.url}/delete-account`, { method: 'POST', body: new URLSearchParams(fields) });
  const { contact } = user;
  await submitDeletionForm({ contact });
  const page = await submitDeletionForm({ contact, code: world.outbox.getLatestCode(contact) });

  expect(await page.text()).toContain('Your account has been deleted.');
  await expect(world.signIn(contact)).rejects.toMatchObject({ code: 'SUSPENDED' });
});

test('granted Pro lasts through its date, with no subscription', async () => {
  const driver = await world.createUser();
  const grantPro = (until) =>
    staff.call('PUT /api/staff/people/:id/pro', buildInput(driver, { until }));
  await expect(grantPro('2027-02-28')).rejects.toMatchObject({ code: 'DATE_IN_PAST' });
  await grantPro('2027-03-20');
  for (let n = 0; n < 3; n++) await postRoute(driver);
  expect(await driver.call('GET /api/subscription')).toEqual({
    subscription: null,
    grantedUntil: '2027-03-21T06:59:59.999Z',
  });

  await world.setClock('2027-03-20T23:50:00-07:00');
  expect((await driver.call('GET /api/me')).isPro).toBe(true);
  await world.setClock('2027-03-21T00:00:01-07:00');
  expect(await driver.call('GET /api/me')).toMatchObject({ isPro: false, mustChooseRoutes: true });
  expect(await listActionsOn(driver)).toMatchObject([{ kind: 'grant_pro', until: '2027-03-20' }]);
});

test('the command on the server names a staff member', async () => {
  const user = await world.createUser();
  const commandPath = await bundleProgram('backend/src/commands/staff.ts');
  const runStaffCommand = (contact) =>
    promisify(execFile)(process.execPath, [commandPath, 'add', contact], {
      env: { ...process.env, DATABASE_URL: world.databaseUrl },
    });
  await runStaffCommand(user.contact.toUpperCase());
  expect((await user.call('GET /api/me')).isStaff).toBe(true);
  expect(await listActionsOn(user)).toMatchObject([{ kind: 'add_staff', staff: null }]);
  await expect(runStaffCommand('nobody@example.org')).rejects.toThrow(
    'No account uses nobody@example.org',
  );
});
