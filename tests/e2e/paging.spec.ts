import { PAGE_SIZE } from '@tuleruta/contract/limits';
import { postRoute, subscribe } from '../backend/support/carpool';
import { expect, test } from './support/fixtures';
import { waitUntilStored } from './support/offline-steps';
import { getResultCards, runSearch } from './support/rider-steps';

const ROUTE_COUNT = PAGE_SIZE + 1;

async function openResults(world, openApp) {
  const driver = await world.createUser();
  await subscribe(driver);
  for (let index = 0; index < ROUTE_COUNT; index++) {
    await postRoute(driver, { pricePerSeat: 1 + index / 4 });
  }
  const page = await openApp(await world.createUser());
  await runSearch(page);
  await page.getByText(`Over ${PAGE_SIZE} rides found`).waitFor();
  return page;
}

test('scrolling loads the next page of a list that was refetched unchanged', async ({
  world,
  openApp,
}) => {
  const page = await openResults(world, openApp);
  await waitUntilStored(page, 'routes/search');
  await Promise.all([page.waitForResponse('**/api/routes/search'), page.reload()]);

  await page
    .getByRole('button', { name: 'Show more', exact: true })
    .evaluate((button) => button.scrollIntoView());

  await expect(page.getByText(`${ROUTE_COUNT} rides found`)).toBeAttached();
});

test('the map says that it is partial until the rider adds the remaining routes', async ({
  world,
  openApp,
}) => {
  const page = await openResults(world, openApp);
  await expect(page.getByText(`The map shows the first ${PAGE_SIZE}`)).toBeVisible();

  await page.getByRole('button', { name: 'Show more on the map' }).click();

  await expect(page.getByTestId('map-marker-result')).toHaveText(`${ROUTE_COUNT}`);
  await expect(page.getByText('The map shows the first')).toBeHidden();
});

test('going back from a route returns to the same scroll position', async ({ world, openApp }) => {
  const page = await openResults(world, openApp);
  const name = await getResultCards(page).last().getAttribute('aria-label');
  const card = page.getByRole('button', { name });
  await card.scrollIntoViewIfNeeded();
  const expectedBox = await card.boundingBox();

  await card.click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
});
