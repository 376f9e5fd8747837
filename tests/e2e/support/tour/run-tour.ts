import { expect, test, type Page } from '@playwright/test';
import type { Language } from '@tuleruta/contract/language';
import type { World } from '../../../backend/support/world';
import type { Label, TourStop } from './steps';
import { getStringPattern } from './strings';

const ACTIVE_LAYER = '[role="dialog"], body:not(:has([aria-modal]))';

/** Opens `stops` in order, and calls `checkStop` on each once it has loaded. */
export async function runTour(
  { page, world, language }: { page: Page; world: World; language: Language },
  stops: TourStop[],
  checkStop: (stop: TourStop) => Promise<void>,
) {
  const activeLayer = page.locator(ACTIVE_LAYER);
  const getPattern = (label: Label) =>
    typeof label === 'string' ? getStringPattern(language, label) : label;

  for (const stop of stops) {
    await test.step(stop.name, async () => {
      for (const runStep of stop.steps) await runStep({ page, world, activeLayer, getPattern });
      const expectedText = activeLayer.getByText(getPattern(stop.expectedText));
      await expectedText.filter({ visible: true }).first().waitFor();
      await expect(activeLayer.getByRole('progressbar')).toHaveCount(0);
      await checkStop(stop);
    });
  }
}
