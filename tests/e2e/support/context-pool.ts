// Compiling the app is half the cost of a page load, so tests reuse browser contexts. The first tab
// of each context stays open, which keeps its renderer process and compiled code alive.

import type { Browser, BrowserContext, BrowserContextOptions } from '@playwright/test';
import type { StorageItem } from '../../../dev/server/signed-in-storage';

const PHONE_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  // Far from Stockton's, so that code that uses the device's zone fails a test.
  timezoneId: 'Pacific/Auckland',
  reducedMotion: 'reduce',
};

export class ContextPool {
  private readonly reusableContexts: BrowserContext[] = [];
  private acquiredContexts: BrowserContext[] = [];

  constructor(
    private readonly browser: Browser,
    private readonly baseURL: string,
  ) {}

  /** A context whose local storage holds only `storageItems`. One with `options` is never reused. */
  async acquire(storageItems: StorageItem[], options?: BrowserContextOptions) {
    const context = await (options ? this.createContext(options) : this.getReusableContext());
    this.acquiredContexts.push(context);
    const [firstTab] = context.pages();
    await firstTab.evaluate((items) => {
      localStorage.clear();
      for (const { name, value } of items) localStorage.setItem(name, value);
    }, storageItems);
    return context;
  }

  async releaseAll() {
    for (const context of this.acquiredContexts) {
      if (this.reusableContexts.includes(context)) await resetContext(context);
      else await context.close();
    }
    this.acquiredContexts = [];
  }

  private async getReusableContext() {
    let context = this.reusableContexts.find((other) => !this.acquiredContexts.includes(other));
    if (!context) {
      context = await this.createContext();
      this.reusableContexts.push(context);
    }
    return context;
  }

  private async createContext(options?: BrowserContextOptions) {
    const { browser, baseURL } = this;
    const context = await browser.newContext({ ...PHONE_OPTIONS, baseURL, ...options });
    const firstTab = await context.newPage();
    await firstTab.goto('/api/health');
    return context;
  }
}

async function resetContext(context: BrowserContext) {
  const [, ...appTabs] = context.pages();
  await Promise.all(appTabs.map((tab) => tab.close()));
  await context.setOffline(false);
  context.removeAllListeners('console').removeAllListeners('weberror');
}
