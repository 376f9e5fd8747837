// What `npm run build && npm start` serves, with real SMTP and no stand-in.

import { resolveBackendPath } from '@tuleruta/backend/infrastructure/paths';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { buildForProduction } from '../../dev/server/expo';
import { startProductionProcess } from '../../dev/server/production-process';
import { Outbox } from '../../dev/server/stand-ins/outbox';
import { completeProfile, signInThroughScreens } from './support/account-steps';
import { addRouteThroughScreens, getInboxCard } from './support/driver-steps';
import { expect, test as base } from './support/fixtures';
import { getRequestCard, getResultCards, runSearch } from './support/rider-steps';

const BUILD_TIMEOUT_MS = 900_000;

const test = base.extend<{ productionServer: { url: string; outbox: Outbox } }>({
  async productionServer({}, use) {
    const database = await createTemporaryDatabase();
    const outbox = new Outbox();
    const { child, client, exit } = await startProductionProcess(
      [resolveBackendPath('dist/main.js')],
      { DATABASE_URL: database.url, SMTP_URL: await outbox.start() },
    );
    await use({ url: client.url, outbox });
    child.kill();
    await exit;
    await Promise.all([outbox.stop(), database.release()]);
  },
});

test.beforeAll(async () => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  await buildForProduction();
});

test('a driver posts a route, and a rider finds it and gets a seat', async ({
  productionServer,
  openApp,
}) => {
  const { url: baseURL, outbox } = productionServer;
  const driverPage = await openApp(null, '/', { baseURL });
  await signInThroughScreens(driverPage, outbox, 'rosa@example.org');
  await completeProfile(driverPage, 'Rosa', 'Driver');
  await addRouteThroughScreens(driverPage, { isFirstRoute: true, destination: 'Amazon SCK1' });

  const riderPage = await openApp(null, '/', { baseURL });
  await signInThroughScreens(riderPage, outbox, 'ana@example.org');
  await completeProfile(riderPage, 'Ana');
  await runSearch(riderPage, { destination: 'Amazon SCK1' });
  await getResultCards(riderPage).click();
  await riderPage.getByRole('button', { name: 'Request seat' }).click();

  await driverPage.getByRole('tab', { name: 'Requests, 1 new' }).click();
  await getInboxCard(driverPage, 'Ana').getByRole('button', { name: 'Accept' }).click();

  await expect(getRequestCard(riderPage, 'Rosa')).toContainText('Accepted');
});
