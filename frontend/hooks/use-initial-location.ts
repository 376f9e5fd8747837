import type { User } from '@tuleruta/contract/schemas/users';
import { getLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

/** The app's own scheme, or Expo Go's. */
const APP_LINK = /^(?:tuleruta:\/*|exps?:.*?\/--\/)(.*)/;

// Android can restart the activity and keep this module, and `getLinkingURL` keeps its last value.
let handledUrl: string | null = null;

function getLaunchUrl(): string | null {
  const url = getLinkingURL();
  return url === handledUrl ? null : url;
}

/** Where a session starts: at the last link opened before it, but never at the previous account's. */
export function useInitialLocation(user: User | null): string {
  const [url, setUrl] = useState(getLaunchUrl);
  const isRouterMounted = Boolean(user?.profileComplete);

  useEffect(() => {
    if (isRouterMounted) {
      return () => {
        handledUrl = getLinkingURL();
        setUrl(null);
      };
    }
    const subscription = Linking.addEventListener('url', (event) => setUrl(event.url));
    return () => subscription.remove();
  }, [isRouterMounted]);

  return url?.startsWith('http') ? url : `/${url?.match(APP_LINK)?.[1] ?? ''}`;
}
