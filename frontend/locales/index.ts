import type { Language } from '@tuleruta/contract/language';
import * as sections from './sections';

type Sections = typeof sections;
export type Translations = { [Name in keyof Sections]: Sections[Name]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

export function getTranslations(language: Language): Translations {
  const entries = Object.entries(sections).map(([name, section]) => [name, section[language]]);
  return Object.fromEntries(entries) as Translations;
}
