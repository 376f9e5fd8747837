import { selectFittingBoxes } from '@/components/map/leaflet/label-placement';
import { createOverlays } from '@/utils/map-overlays';
import { collapseOverlappingResults } from '@/utils/marker-collisions';
import { getAdjustedLatest, getMatchingDays } from '@/utils/trip-search';
import { TRIP } from '../backend/support/carpool';

test.each([
  ['05:00', '09:00', '04:00', '09:00'],
  ['05:00', '09:00', '09:00', '09:00'],
  ['05:00', '09:00', '14:00', '16:00'],
  ['05:00', '09:00', '22:30', '00:30'],
  ['05:00', '00:15', '23:00', '00:15'],
])(
  'a window of %s to %s that is moved to %s ends at %s',
  (earliest, latest, newEarliest, expectedLatest) => {
    expect(getAdjustedLatest({ earliest, latest }, newEarliest)).toBe(expectedLatest);
  },
);

test.each([
  ['23:30', 6],
  ['00:30', 0],
])('Saturday 23:00 to 01:00 matches a departure at %s on weekday %i', (departTime, expectedDay) => {
  const timeWindow = { days: [6], earliest: '23:00', latest: '01:00' };

  expect(getMatchingDays({ days: [0, 6], departTime }, timeWindow)).toEqual([expectedDay]);
});

describe('the results map of a southbound trip', () => {
  const origin = { lat: TRIP.originLat, lng: TRIP.originLng };
  const destination = { lat: TRIP.destLat, lng: TRIP.destLng };

  function getSouthEdge(resultCount) {
    const results = Array.from({ length: resultCount }, (_, index) => ({
      ...TRIP,
      id: `${index}`,
    }));
    return createOverlays({ origin, destination, results }).bounds.south;
  }

  test('includes the destination when there are few results', () => {
    expect(getSouthEdge(3)).toBeLessThanOrEqual(destination.lat);
  });

  test('zooms to the origins when there are many', () => {
    expect(getSouthEdge(20)).toBeCloseTo(origin.lat, 1);
  });
});

describe('three results that start in a row', () => {
  const LNG_SPACING = 0.01;
  const results = ['first', 'second', 'third'].map((id, index) => ({
    ...TRIP,
    id,
    originLng: TRIP.originLng + index * LNG_SPACING,
  }));

  function listDotIds(pixelSpacing, selectedId?) {
    const { markers } = createOverlays({ results, selectedId });
    return collapseOverlappingResults(markers, pixelSpacing / LNG_SPACING)
      .filter(({ kind }) => kind === 'resultDot')
      .map(({ nextResultId }) => nextResultId)
      .sort();
  }

  test('keep their markers when none overlap', () => {
    expect(listDotIds(23)).toEqual([]);
  });

  test('keep only the best-ranked marker when all overlap', () => {
    expect(listDotIds(5)).toEqual(['second', 'third']);
  });

  test('keep a marker whose only close neighbour became a dot', () => {
    expect(listDotIds(15)).toEqual(['second']);
  });

  test('keep the selected marker whatever its rank', () => {
    expect(listDotIds(5, 'third')).toEqual(['first', 'second']);
  });
});

test('the map repeats a street’s name only far from the last one', () => {
  const boxes = [50, 150, 350].map((x) => ({
    text: 'Hammer Lane',
    x,
    y: 50,
    width: 80,
    height: 20,
  }));

  expect(selectFittingBoxes(boxes, { x: 400, y: 100 }).map(({ x }) => x)).toEqual([50, 350]);
});
