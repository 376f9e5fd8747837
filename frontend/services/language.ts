import type { Language } from '@tuleruta/contract/language';
import { getLocales } from 'expo-localization';
import { createDeviceStore } from './storage/persisted-store';

const deviceLanguage: Language = getLocales()[0].languageCode === 'es' ? 'es' : 'en';
export const useLanguageStore = createDeviceStore<{ language: Language }>('language', {
  language: deviceLanguage,
});

export const useLanguage = (): Language => useLanguageStore((state) => state.language);

export function setLanguage(language: Language): void {
  useLanguageStore.setState({ language });
}
