import type { Browser } from '@playwright/test';

const STYLE = `
  body { margin: 0 }
  main {
    display: inline-flex; align-items: flex-start; gap: 36px; padding: 56px;
    border-radius: 40px; background: linear-gradient(135deg, #b5e2da, #fdf0c8);
  }
  img {
    width: 390px; padding: 9px; border-radius: 34px;
    background: #1c2725; box-shadow: 0 14px 32px #0a3f394d;
  }
  img:nth-child(even) { margin-top: 36px }`;

/** Frames each PNG of `screens` as a phone, side by side, and returns one PNG. */
export async function composeStrip(browser: Browser, screens: Buffer[]): Promise<Buffer> {
  const images = screens.map(
    (screen) => `<img src="data:image/png;base64,${screen.toString('base64')}">`,
  );
  const page = await browser.newPage();
  await page.setContent(`<style>${STYLE}</style><main>${images.join('')}</main>`);
  return page.getByRole('main').screenshot({ omitBackground: true });
}
