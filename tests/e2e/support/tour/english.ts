import type { Page } from '@playwright/test';
import { PLACEHOLDER, STRINGS } from './strings';

export const splitWords = (text: string) =>
  text
    .replace(PLACEHOLDER, ' ')
    .toLowerCase()
    .match(/\p{L}{2,}/gu) ?? [];

const listWords = (strings: Record<string, string>) => splitWords(Object.values(strings).join(' '));

// Dates come from a formatter, not from the locale files.
const DATE_WORDS = splitWords('March Monday Tuesday Wednesday Thursday Friday Mon Tue Wed Thu Fri');
const SPANISH_WORDS = new Set(listWords(STRINGS.es));
const ENGLISH_WORDS = new Set([...listWords(STRINGS.en), ...DATE_WORDS]);

// Parts of the place names on the tour, and the chip for "domingo".
const FALSE_POSITIVES = /\b(Street|Point|Do)\b/g;
const EMAIL_OR_URL = /\S+(@|:\/\/)\S+/g;

/** Words on `page`, accessible names included, that only the English locale files contain. */
export async function findEnglishWords(page: Page): Promise<string[]> {
  const text = await page.evaluate(() => {
    const attributeNames = ['aria-label', 'aria-valuetext', 'placeholder', 'title', 'alt'];
    const attributeValues = attributeNames.flatMap((name) =>
      [...document.querySelectorAll(`[${name}]`)].map((element) => element.getAttribute(name)),
    );
    const devPanelText = document.querySelector('[data-testid="dev-panel"]').innerText;
    return [document.body.innerText.replace(devPanelText, ''), ...attributeValues].join('\n');
  });
  const words = new Set(splitWords(text.replace(FALSE_POSITIVES, ' ').replace(EMAIL_OR_URL, ' ')));
  return [...words].filter((word) => ENGLISH_WORDS.has(word) && !SPANISH_WORDS.has(word));
}
