import { postRoute } from '../backend/support/carpool';
import { expect, test } from './support/fixtures';

async function createReportedDriver(world) {
  const staff = await world.createUser({ displayName: 'Sam Staff', isStaff: true });
  const driver = await world.createUser({ displayName: 'Rex Driver' });
  const reporter = await world.createUser({ displayName: 'Ana Ruiz' });
  const route = await postRoute(driver, { notes: 'Pay a month ahead' });
  await reporter.call('POST /api/reports', {
    body: { userId: driver.id, routeId: route.id, reason: 'scam' },
  });
  return { staff, driver, reporter };
}

test('the queue shows the copy of a reported route', async ({ world, openApp }) => {
  const { staff } = await createReportedDriver(world);

  const page = await openApp(staff, '/staff');

  await expect(page.getByText('Scam or overcharging')).toBeVisible();
  await expect(page.getByText('Pay a month ahead')).toBeVisible();
});

test('closing a report records it in the log', async ({ world, openApp }) => {
  const { staff } = await createReportedDriver(world);
  const page = await openApp(staff, '/staff');

  await page.getByRole('button', { name: 'Close report' }).click();
  await page.getByLabel('Note for the log').fill('Warned by phone');
  await page.getByRole('dialog').getByRole('button', { name: 'Close report' }).click();
  await expect(page.getByText('No reports here')).toBeVisible();
  await page.getByRole('radio', { name: 'Log' }).click();

  await expect(page.getByText('Closed a report about Rex Driver')).toBeVisible();
  await expect(page.getByText('Warned by phone')).toBeVisible();
});

test('suspending a person signs their open app out', async ({ world, openApp }) => {
  const { staff, driver } = await createReportedDriver(world);
  const driverPage = await openApp(driver);
  const page = await openApp(staff, '/staff');

  await page.getByRole('radio', { name: 'People' }).click();
  await expect(page.getByRole('button', { name: /Ana Ruiz/ })).toBeVisible();
  await page.getByLabel('Name, phone or e-mail').fill('rex');
  await expect(page.getByRole('button', { name: /Ana Ruiz/ })).toBeHidden();
  await page.getByRole('button', { name: /Rex Driver/ }).click();
  await page.getByRole('button', { name: 'Suspend' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Suspend' }).click();

  await expect(page.getByRole('button', { name: 'Reinstate' })).toBeVisible();
  await expect(driverPage.getByText('Sign in or join')).toBeVisible();
});

test('staff grant Pro through a date', async ({ world, openApp }) => {
  const { staff, driver } = await createReportedDriver(world);
  const page = await openApp(staff, `/staff/${driver.id}`);

  await page.getByRole('button', { name: 'Grant Pro' }).click();
  await page.getByLabel('Last day of Pro').selectOption('2027-06-30');
  await page.getByRole('dialog').getByRole('button', { name: 'Grant Pro' }).click();

  await expect(page.getByText('Pro through June 30, 2027')).toBeVisible();
});

test('the staff screen refuses other accounts', async ({ world, openApp }) => {
  const { reporter } = await createReportedDriver(world);

  const page = await openApp(reporter, '/staff');

  await expect(page.getByText('Your account can’t do that.')).toBeVisible();
});
