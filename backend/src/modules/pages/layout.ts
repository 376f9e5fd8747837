// The public pages are plain HTML with no script, so that they open on any phone and any signal.

import { LANGUAGES, type Language } from '@tuleruta/contract/language';
import escape from 'escape-html';
import { STYLESHEET } from './stylesheet';
import { en } from './wording/en';
import { es } from './wording/es';
import type { PageText } from './wording/page-text';

export const PAGES = ['terms', 'privacy', 'support', 'delete-account'] as const;
export type PageName = (typeof PAGES)[number];

export const TEXT: Record<Language, PageText> = { en, es };

export function renderPage(
  name: PageName,
  language: Language,
  supportEmail: string,
  form = '',
): string {
  const text = TEXT[language];
  const { title, lead, sections } = text[name];
  const supportLink = `<a href="mailto:${escape(supportEmail)}">${escape(supportEmail)}</a>`;
  const renderParagraph = (content: string): string =>
    `<p>${escape(content).replace('{support}', () => supportLink)}</p>`;
  const body = sections.map(
    ([heading, ...paragraphs]) =>
      `<h2>${escape(heading)}</h2>${paragraphs.map(renderParagraph).join('')}`,
  );
  const otherLanguages = LANGUAGES.filter((other) => other !== language).map(
    (other) => `<a href="/${name}?lang=${other}" lang="${other}">${TEXT[other].languageName}</a>`,
  );
  const otherPages = PAGES.filter((other) => other !== name).map(
    (other) => `<a href="/${other}?lang=${language}">${escape(text[other].title)}</a>`,
  );

  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)} · TuleRuta</title>
<style>${STYLESHEET}</style>
<header>
  <div><strong>TuleRuta</strong>${otherLanguages.join('')}</div>
  <h1>${escape(title)}</h1>
</header>
<main>${renderParagraph(lead)}${form}${body.join('')}</main>
<footer><nav><a href="/">${text.openApp}</a>${otherPages.join('')}</nav></footer>
</html>`;
}
