import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { getSignedInStorage } from '../../../dev/server/signed-in-storage';
import { startWorld, type TestUser, type World } from '../../backend/support/world';
import { DEV_APP } from './export-apps';

type OpenApp = (
  person: TestUser | null,
  path?: string,
  device?: BrowserContextOptions,
) => Promise<Page>;

// In a zone far from Stockton's, so that any use of the phone's own shows.
const PHONE = { viewport: { width: 390, height: 844 }, timezoneId: 'Pacific/Auckland' };
// The browser itself logs every refusal and lost connection, which tests cause on purpose.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

export const test = base.extend<{ world: World; openApp: OpenApp }>({
  async world({}, use) {
    const world = await startWorld({ webRoot: DEV_APP });
    await use(world);
    await world.stop();
  },

  /** Opens the app on a phone of its own. The test fails if the console doesn't stay clean. */
  async openApp({ browser, world }, use) {
    const phones = [];
    const complaints = [];
    await use(async (person, path = '/', device = {}) => {
      const localStorage = person
        ? getSignedInStorage(person.token, await person.call('GET /api/me'))
        : [];
      const phone = await browser.newContext({
        ...PHONE,
        baseURL: world.url,
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins: [{ origin: world.url, localStorage }] },
        ...device,
      });
      phones.push(phone);
      phone.on('weberror', (thrown) => complaints.push(thrown.error().stack));
      phone.on('console', (line) => {
        const isComplaint = ['error', 'warning'].includes(line.type());
        if (isComplaint && !NETWORK_NOISE.test(line.text())) complaints.push(line.text());
      });
      const page = await phone.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(complaints).toEqual([]);
  },
});

export { expect };
