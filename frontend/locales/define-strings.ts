import type { Language } from '@tuleruta/contract/language';

/** Fails the type check unless `es` has exactly the keys of `en`. */
export function defineStrings<Strings>(strings: {
  en: Strings;
  es: NoInfer<Strings>;
}): Record<Language, Strings> {
  return strings;
}
