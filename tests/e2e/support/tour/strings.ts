// The app's locale files, so that one tour runs in either language.

import { createRequire } from 'node:module';
import type { Language } from '@tuleruta/contract/language';
import { PRESET_REASONS } from '@tuleruta/contract/preset-reasons';

// The frontend is a CommonJS package, whose TypeScript Playwright compiles only under `require`.
const { getTranslations } = createRequire(import.meta.url)('../../../../frontend/locales');

function flattenStrings(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenStrings(value, `${prefix}${name}.`),
  );
}

function getStrings(language: Language): Record<string, string> {
  const presetReasons = Object.values(PRESET_REASONS).map((reason) => reason[language]);
  return Object.fromEntries(flattenStrings({ ...getTranslations(language), presetReasons }));
}

export const STRINGS = { en: getStrings('en'), es: getStrings('es') };

export const PLACEHOLDER = /{{.+?}}/g;

const escapeRegExp = (text: string) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

/** Matches text that contains the string of `key`, with any value for each placeholder. */
export function getStringPattern(language: Language, key: string): RegExp {
  const template = STRINGS[language][key];
  if (!template) throw new Error(`The locale files have no key "${key}".`);
  return new RegExp(template.split(PLACEHOLDER).map(escapeRegExp).join('.+'));
}
