import { loadPlaces } from '@tuleruta/backend/modules/places/loader';
import { listNearbySpots } from '@tuleruta/backend/modules/places/nearby-service';
import {
  CITY_CENTER,
  haversineKm,
  isInServiceArea,
  KM_PER_DEGREE_LAT,
  toRadians,
} from '@tuleruta/contract/geo';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const { gazetteer } = await loadPlaces();

function checkPoints(metersFromCenter, check) {
  const points = fc
    .tuple(fc.integer(metersFromCenter), fc.integer({ min: 0, max: 359 }).map(toRadians))
    .map(([meters, bearing]) => {
      const degrees = meters / 1000 / KM_PER_DEGREE_LAT;
      return {
        lat: CITY_CENTER.lat + degrees * Math.cos(bearing),
        lng: CITY_CENTER.lng + (degrees * Math.sin(bearing)) / Math.cos(toRadians(CITY_CENTER.lat)),
      };
    })
    .filter(isInServiceArea);
  fc.assert(fc.property(points, check), { numRuns: 300 });
}

const getGridCell = (point) => listNearbySpots(gazetteer, point).at(-1);

test('the first spot is the nearest one at least 200 m away', () => {
  checkPoints({ min: 0, max: 6000 }, (point) => {
    const distances = gazetteer.publicSpots.all().map((spot) => haversineKm(point, spot));
    const expected = Math.min(...distances.filter((distance) => distance >= 0.2));
    expect(haversineKm(point, listNearbySpots(gazetteer, point)[0])).toBe(expected);
  });
});

test('the last choice is the centre of the 500 m cell around the point', () => {
  checkPoints({ min: 0, max: 39_000 }, (point) => {
    expect(getGridCell(point).kind).toBe('area');
    expect(haversineKm(point, getGridCell(point))).toBeLessThan(0.36);
  });
});

test('a cell reveals nothing about where in it the point lies', () => {
  checkPoints({ min: 0, max: 39_000 }, (point) => {
    const cell = getGridCell(point);
    expect(getGridCell({ lat: cell.lat, lng: cell.lng })).toEqual(cell);
  });
});

test('a point on the edge gets a cell inside the service area', () => {
  checkPoints({ min: 39_800, max: 40_000 }, (point) => {
    expect(isInServiceArea(getGridCell(point))).toBe(true);
  });
});
