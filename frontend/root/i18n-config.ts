// No service imports this file, so Fast Refresh keeps the session when a string is edited.

import 'intl-pluralrules';
import type { Language } from '@tuleruta/contract/language';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { getTranslations } from '@/locales';
import { useLanguageStore } from '@/services/language';

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: useLanguageStore.getState().language,
  resources: {
    en: { translation: getTranslations('en') },
    es: { translation: getTranslations('es') },
  },
  initAsync: false,
  // React renders strings as text, so HTML escaping would show up as entities.
  interpolation: { escapeValue: false },
});

function applyLanguage({ language }: { language: Language }): void {
  if (i18n.language !== language) void i18n.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
}
useLanguageStore.subscribe(applyLanguage);
