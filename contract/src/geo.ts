// Distances, and the area that TuleRuta serves.

export interface Point {
  lat: number;
  lng: number;
}

export const CITY_CENTER: Point = { lat: 37.9577, lng: -121.2908 };
export const SERVICE_RADIUS_KM = 40;
export const MATCH_RADIUS_KM = 5;
export const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_MILE = 1.609344;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

export const KM_PER_DEGREE_LAT = EARTH_RADIUS_KM * toRadians(1);

export function haversineKm(a: Point, b: Point): number {
  const chord =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) *
      Math.cos(toRadians(b.lat)) *
      Math.sin(toRadians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export const isInServiceArea = (point: Point): boolean =>
  haversineKm(CITY_CENTER, point) <= SERVICE_RADIUS_KM;
