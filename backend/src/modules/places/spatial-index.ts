import { haversineKm, KM_PER_DEGREE_LAT, toRadians, type Point } from '@tuleruta/contract/geo';
import RBush, { type BBox } from 'rbush';

const INITIAL_RADIUS_KM = 0.25;

export class SpatialIndex<Item extends Point> extends RBush<Item> {
  override toBBox({ lat, lng }: Item): BBox {
    return { minX: lng, minY: lat, maxX: lng, maxY: lat };
  }

  override compareMinX(a: Item, b: Item): number {
    return a.lng - b.lng;
  }

  override compareMinY(a: Item, b: Item): number {
    return a.lat - b.lat;
  }

  /** Nearest first. */
  findWithin(center: Point, radiusKm: number): Item[] {
    const latSpan = radiusKm / KM_PER_DEGREE_LAT;
    const lngSpan = latSpan / Math.cos(toRadians(center.lat));
    return this.search({
      minX: center.lng - lngSpan,
      minY: center.lat - latSpan,
      maxX: center.lng + lngSpan,
      maxY: center.lat + latSpan,
    })
      .map((item) => ({ item, distanceKm: haversineKm(center, item) }))
      .filter(({ distanceKm }) => distanceKm <= radiusKm)
      .sort((a, b) => a.distanceKm - b.distanceKm)
      .map(({ item }) => item);
  }

  /** Nearest first. The radius doubles as the caller reads on, so dense areas stay cheap. */
  *iterateNearest(center: Point, maxRadiusKm: number): Generator<Item, undefined> {
    let yieldedCount = 0;
    for (let radiusKm = INITIAL_RADIUS_KM; radiusKm < 2 * maxRadiusKm; radiusKm *= 2) {
      const items = this.findWithin(center, Math.min(radiusKm, maxRadiusKm));
      yield* items.slice(yieldedCount);
      yieldedCount = items.length;
    }
  }
}
