// The places that this account chose last. They stay on the phone and are deleted on sign-out.

import type { Place } from '@tuleruta/contract/schemas/places';
import { createAccountStore } from './storage/persisted-store';

const MAX_RECENT_PLACE_COUNT = 6;

const useRecentPlaceStore = createAccountStore<{ places: Place[] }>('recent-places', {
  places: [],
});

export const useRecentPlaces = (): Place[] => useRecentPlaceStore((state) => state.places);

export function addRecentPlace(place: Place): void {
  useRecentPlaceStore.setState(({ places }) => ({
    places: [place, ...places.filter(({ label }) => label !== place.label)].slice(
      0,
      MAX_RECENT_PLACE_COUNT,
    ),
  }));
}

export function clearRecentPlaces(): void {
  useRecentPlaceStore.setState({ places: [] });
}
