import { DAY_MS } from '@tuleruta/contract/calendar';
import { expect, onTestFinished, test } from 'vitest';
import { sendSingleMessage } from '../../../dev/server/socket-client';
import { createConversation, getBodies } from '../support/conversation';
import { retryFailedJobs } from '../support/jobs';
import { createBlankImage, uploadPhoto } from '../support/photos';
import { createScenario } from '../support/scenario';
import { blockUser } from '../support/route-api';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld({ logLevel: 'error' });

const fileReport = (reporter, subject, fields = {}) =>
  reporter.call('POST /api/reports', { body: { userId: subject.id, reason: 'other', ...fields } });

async function findReport({ id }, query = {}) {
  const staff = await world.createUser({ isStaff: true });
  const { items } = await staff.call('GET /api/staff/reports', { query });
  return items.find((report) => report.id === id);
}

const listMailAbout = ({ id }) => world.outbox.items.filter(({ text }) => text.includes(id));

test('a report is mailed to SUPPORT_EMAIL without names or details', async () => {
  const { driver, rider } = await createScenario(world);
  const report = await fileReport(rider, driver, { reason: 'no_show', details: 'Left me behind' });
  await world.runDueWork();

  const mail = listMailAbout(report);
  expect(mail).toMatchObject([
    { to: 'support@tuleruta.example', subject: 'New TuleRuta report: no show' },
  ]);
  expect(mail[0].text).not.toMatch(/Person|Left me behind/);
});

test('a report filed while the mail server is down is mailed once it is back', async () => {
  const { driver, rider } = await createScenario(world);
  world.outbox.isDown = true;
  onTestFinished(() => void (world.outbox.isDown = false));
  const report = await fileReport(rider, driver);
  await world.runDueWork();
  expect(listMailAbout(report)).toEqual([]);

  world.outbox.isDown = false;
  await retryFailedJobs(world);
  expect(listMailAbout(report)).toHaveLength(1);
});

test('the evidence keeps the name, photo and route as they were', async () => {
  const { driver, rider, route } = await createScenario(world);
  const params = { id: route.id };
  await uploadPhoto(driver, await createBlankImage().jpeg().toBuffer());
  await driver.call('PATCH /api/routes/:id', { params, body: { notes: 'Pay a deposit first' } });
  const report = await fileReport(rider, driver, { routeId: route.id });

  await driver.call('PATCH /api/routes/:id', { params, body: { notes: '' } });
  await driver.call('PATCH /api/me', { body: { displayName: 'Another Name' } });
  await driver.call('DELETE /api/me/photo');

  expect((await findReport(report)).evidence).toMatchObject({
    displayName: driver.displayName,
    photoUrl: expect.stringMatching(/^data:image\/webp;base64,/),
    route: { notes: 'Pay a deposit first' },
  });
});

test("the evidence holds the reported message and its sender's four before it", async () => {
  const { id, driver, rider } = await createConversation(world);
  for (const body of ['1', '2', '3', '4', '5']) await sendSingleMessage(driver, id, body);
  await sendSingleMessage(rider, id, 'From the reporter');
  const reportedMessage = await sendSingleMessage(driver, id, '6');
  await sendSingleMessage(driver, id, '7');

  const report = await fileReport(rider, driver, { messageId: reportedMessage.id });

  const { evidence } = await findReport(report);
  expect(getBodies(evidence.messages)).toEqual(['2', '3', '4', '5', '6']);
});

test("a message from someone else's conversation cannot be reported", async () => {
  const { rider, message } = await createScenario(world);
  await expect(
    fileReport(await world.createUser(), rider, { messageId: message.id }),
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a user who has been blocked can still report the blocker', async () => {
  const { driver, rider, message } = await createScenario(world);
  await blockUser(rider, driver);
  const report = await fileReport(driver, rider, { messageId: message.id });
  expect(await findReport(report)).toMatchObject({ subject: { id: rider.id } });
});

test('closing a report moves it out of the open queue', async () => {
  const report = await fileReport(await world.createUser(), await world.createUser());
  const staff = await world.createUser({ isStaff: true });
  await staff.call('POST /api/staff/reports/:id/close', {
    params: report,
    body: { note: 'Warned' },
  });
  expect(await findReport(report, { status: 'open' })).toBeUndefined();
  expect(await findReport(report, { status: 'closed' })).toMatchObject({ outcome: 'Warned' });
});

test("a report outlives its subject's account by one year", async () => {
  const subject = await world.createUser();
  const report = await fileReport(await world.createUser(), subject);
  await subject.call('DELETE /api/me');

  await world.advanceClock(364 * DAY_MS);
  expect(await findReport(report)).toMatchObject({
    subject: null,
    evidence: { displayName: subject.displayName },
  });
  await world.advanceClock(2 * DAY_MS);
  expect(await findReport(report)).toBeUndefined();
});
