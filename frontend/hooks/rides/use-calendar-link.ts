import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Linking } from 'react-native';

type Outcome = 'copied' | 'copyFailed' | 'openFailed';

interface CalendarLink {
  outcome: Outcome | null;
  openLink: () => void;
  copyLink: () => Promise<void>;
}

export function useCalendarLink(url: string): CalendarLink {
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  return {
    outcome,
    openLink() {
      // `webcal:` subscribes, where `https:` would import once. Many Android phones have no handler.
      Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() => setOutcome('openFailed'));
    },
    async copyLink() {
      setOutcome((await setStringAsync(url)) ? 'copied' : 'copyFailed');
    },
  };
}
