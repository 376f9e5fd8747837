// The app's current language, and i18next's configuration.

import 'intl-pluralrules';
import type { Language } from '@tuleruta/contract/language';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { getTranslations } from '@/locales';
import { createDeviceStore } from './storage/persisted-store';

const deviceLanguage: Language = getLocales()[0].languageCode === 'es' ? 'es' : 'en';
const useLanguageStore = createDeviceStore<{ language: Language }>('language', {
  language: deviceLanguage,
});

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: deviceLanguage,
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

export const useLanguage = (): Language => useLanguageStore((state) => state.language);

export function setLanguage(language: Language): void {
  useLanguageStore.setState({ language });
}
