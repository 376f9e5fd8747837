import { getLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';

let urlAtLastSignOut: string | null | undefined;

function getInitialLocation(): string | undefined {
  const url = getLinkingURL();
  if (url === urlAtLastSignOut) return '/';
  // The router reads a launch URL with a custom scheme by itself.
  return url?.startsWith('http') ? url : undefined;
}

/** Where a session starts: at a link opened before sign-in, but never at the previous account's. */
export function useInitialLocation(): string | undefined {
  const [location] = useState(getInitialLocation);
  useEffect(() => {
    return () => {
      urlAtLastSignOut = getLinkingURL();
    };
  }, []);
  return location;
}
