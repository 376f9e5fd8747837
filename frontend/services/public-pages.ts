import type { Language } from '@tuleruta/contract/language';
import { Linking } from 'react-native';
import { API_URL } from '@/constants/config';

export type PublicPage = 'terms' | 'privacy' | 'support';

export function openPublicPage(page: PublicPage, language: Language): void {
  void Linking.openURL(`${API_URL}/${page}?lang=${language}`);
}
