// The specification's matching and order by brute force, for tests and benchmarks to check against.

import { haversineKm, MATCH_RADIUS_KM } from '@tuleruta/contract/geo';
import type { TripEnds } from '@tuleruta/contract/schemas/routes';
import type { SearchQuery } from '@tuleruta/contract/schemas/search';

export interface OracleRoute extends TripEnds {
  id: string;
  isPro: boolean;
  status: 'active' | 'paused';
  departTime: string;
  /** The weekdays on which the route runs with a free seat. */
  freeDays: number[];
}

/** The weekdays on which a departure at `departTime` falls within the window of `query`. */
function getSearchedDays({ days, earliest, latest }: SearchQuery, departTime: string): number[] {
  if (earliest <= latest) return earliest <= departTime && departTime <= latest ? days : [];
  if (departTime >= earliest) return days;
  return departTime <= latest ? days.map((day) => (day + 1) % 7) : [];
}

const getDistancesKm = (a: TripEnds, b: TripEnds): [number, number] => [
  haversineKm({ lat: a.originLat, lng: a.originLng }, { lat: b.originLat, lng: b.originLng }),
  haversineKm({ lat: a.destLat, lng: a.destLng }, { lat: b.destLat, lng: b.destLng }),
];

/** Returns the ids of all the matching routes, in order. */
export function searchByBruteForce(routes: OracleRoute[], query: SearchQuery): string[] {
  return routes
    .filter(({ status }) => status === 'active')
    .filter(({ departTime, freeDays }) =>
      getSearchedDays(query, departTime).some((day) => freeDays.includes(day)),
    )
    .flatMap((route) => {
      const [originKm, destKm] = getDistancesKm(query, route);
      const isNear = originKm <= MATCH_RADIUS_KM && destKm <= MATCH_RADIUS_KM;
      return isNear ? [{ id: route.id, tier: route.isPro ? 0 : 1, km: originKm + destKm }] : [];
    })
    .sort((a, b) => a.tier - b.tier || a.km - b.km || (a.id < b.id ? -1 : 1))
    .map(({ id }) => id);
}
