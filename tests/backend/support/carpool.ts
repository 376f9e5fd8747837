// Fixtures that are created through the API.

import { KM_PER_DEGREE_LAT } from '@tuleruta/contract/geo';
import type { ApiClient } from '../../../dev/server/api-client';

export const TRIP = {
  originLat: 38.0213,
  originLng: -121.3308,
  destLat: 37.8941,
  destLng: -121.2386,
};

export const ROUTE = {
  ...TRIP,
  originLabel: 'Hammer Ln & Pacific Ave, Stockton',
  destLabel: 'Stockton Metropolitan Airport',
  pickupRadiusKm: 1,
  days: [1, 2, 3, 4, 5],
  departTime: '07:30',
  seats: 2,
  pricePerSeat: 3.5,
};

export const CAR = { make: 'Toyota', model: 'Corolla', color: 'Gray', plate: '8ABC123' };

export const SEARCH = { ...TRIP, days: [1], earliest: '07:00', latest: '08:00' };

export const offsetLatitude = (lat: number, km: number) => lat + km / KM_PER_DEGREE_LAT;

export const postRoute = (driver: ApiClient, fields = {}) =>
  driver.call('POST /api/routes', { body: { ...ROUTE, ...fields } });

export const requestSeat = (rider: ApiClient, route, fields = {}) =>
  rider.call('POST /api/routes/:id/requests', {
    params: { id: route.id },
    body: { days: route.days, ...fields },
  });

/** Requests a seat and has the driver accept. */
export async function seatRider(driver: ApiClient, rider: ApiClient, route, fields = {}) {
  const { id } = await requestSeat(rider, route, fields);
  return driver.call('POST /api/requests/:id/accept', { params: { id } });
}

/** Buys Pro from the local store, and returns the receipt. */
export async function subscribe(user: ApiClient, plan = 'monthly') {
  const purchase = await user.send('POST /dev/store/purchases', { body: { plan } });
  const { receipt } = purchase.body as { receipt: string };
  await user.call('POST /api/subscription', { body: { receipt } });
  return receipt;
}

export const postStoreEvent = (client: ApiClient, receipt: string, event: string) =>
  client.send('POST /dev/store/events', { body: { receipt, event } });
