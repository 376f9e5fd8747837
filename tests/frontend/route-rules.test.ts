import fc from 'fast-check';
import { getPrecedingNight } from '@/utils/get-preceding-night';
import { calculateFairShare, formatPriceInput, isFarAboveShare, parsePrice } from '@/utils/price';
import { summarizeProStatus } from '@/utils/pro-status';
import { findAffectedRiders, getRouteChanges } from '@/utils/route-changes';
import { convertToFormValues, createFormValues, routeFormSchema } from '@/utils/route-form';
import { offsetLatitude, ROUTE } from '../backend/support/carpool';
import '../backend/support/setup';

const SAVED_ROUTE = { ...ROUTE, returnTime: null, notes: '', status: 'active' };

const parseForm = (values) =>
  routeFormSchema.safeParse({ ...convertToFormValues(SAVED_ROUTE), ...values });
const getProblems = (values) => parseForm(values).error?.issues.map(({ message }) => message);

describe('typed prices', () => {
  test('every usual spelling of an amount gives that amount', () => {
    const spelling = fc.record({
      cents: fc.integer({ min: 0, max: 5000 }),
      separator: fc.constantFrom('.', ','),
      prefix: fc.constantFrom('', ' ', '$', '$ ', 'US$', '＄'),
      suffix: fc.constantFrom('', ' ', '$', '\u00a0USD', ' dollars', ' Dólares', 'dlls'),
      hasTrailingZeros: fc.boolean(),
    });
    fc.assert(
      fc.property(spelling, ({ cents, separator, prefix, suffix, hasTrailingZeros }) => {
        const dollars = cents / 100;
        const amount = hasTrailingZeros ? dollars.toFixed(2) : String(dollars);
        expect(parsePrice(prefix + amount.replace('.', separator) + suffix)).toBe(dollars);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('every price from $0 to $50 survives the form unchanged', () => {
    const prices = Array.from({ length: 5001 }, (_, cents) => cents / 100);

    const savedPrices = prices.map(
      (price) => parseForm({ pricePerSeat: formatPriceInput(price) }).data?.pricePerSeat,
    );

    expect(savedPrices).toEqual(prices);
  });

  test.each([
    ['.5', 0.5],
    ['3.', 3],
    ['03', 3],
    ['Gratis', 0],
  ])('%j is $%d', (text, expected) => {
    expect(parsePrice(text)).toBe(expected);
  });

  test.each([
    [' ', 'REQUIRED'],
    ['$', 'NOT_A_PRICE'],
    ['3,500', 'NOT_A_PRICE'],
    ['3 50', 'NOT_A_PRICE'],
    ['3-4', 'NOT_A_PRICE'],
    ['1e1', 'NOT_A_PRICE'],
    ['50¢', 'NOT_A_PRICE'],
    ['-1', 'PRICE_OUT_OF_RANGE'],
    ['50.01', 'PRICE_OUT_OF_RANGE'],
  ])('%j is refused as %s', (text, expectedProblem) => {
    expect(getProblems({ pricePerSeat: text })).toEqual([expectedProblem]);
  });
});

describe('fair share', () => {
  const origin = { lat: 37.9, lng: -121.3 };
  const createTrip = (distanceKm, seats) => ({
    origin,
    destination: { ...origin, lat: offsetLatitude(origin.lat, distanceKm) },
    isRoundTrip: true,
    seats,
  });

  test('the driver pays one share of the trip', () => {
    expect(calculateFairShare(createTrip(12, 3))).toEqual({
      dollars: 3.5,
      roadMiles: 20,
      personCount: 4,
    });
  });

  test('a short trip suggests at least 50 cents', () => {
    expect(calculateFairShare(createTrip(0.3, 6)).dollars).toBe(0.5);
  });

  test.each([
    [3, 0.5, false],
    [8, 4, false],
    [8.5, 4, true],
  ])('%d against a share of %d is far above: %j', (price, share, expected) => {
    expect(isFarAboveShare(price, share)).toBe(expected);
  });
});

describe('form values', () => {
  const params = { originLabel: '1200 Elm St', originLat: '37.96', originLng: '-121.3' };

  test('an untouched form has no changes', () => {
    expect(getRouteChanges(SAVED_ROUTE, parseForm({}).data)).toEqual({});
  });

  test('a field reverted after a lost response is sent again', () => {
    expect(getRouteChanges(SAVED_ROUTE, SAVED_ROUTE, { seats: 5 })).toEqual({ seats: ROUTE.seats });
  });

  test('the two ends must differ', () => {
    const { origin } = convertToFormValues(SAVED_ROUTE);
    expect(getProblems({ destination: origin })).toEqual(['SAME_PLACE']);
  });

  test('an address is never prefilled', () => {
    expect(createFormValues({ ...params, originKind: 'address' }).origin).toBeNull();
  });

  test('invalid prefill parameters are ignored', () => {
    const invalidParams = {
      ...params,
      originKind: 'place',
      originLat: 'x',
      days: '1,9',
      departTime: '7',
    };
    expect(createFormValues(invalidParams)).toEqual(createFormValues({}));
  });
});

describe('affected riders', () => {
  const createRequest = (status) => ({ status, days: [1, 2], pickup: { time: '07:20' } });

  test.each([
    ['accepted', { days: [3] }, 'closed'],
    ['accepted', { days: [2, 3] }, 'daysDropped'],
    ['accepted', { status: 'paused' }, 'paused'],
    ['pending', { status: 'paused' }, undefined],
    ['pending', { pricePerSeat: 4 }, 'notified'],
    ['accepted', { returnTime: null }, 'notified'],
    ['accepted', { seats: 4, notes: 'Hi', pickupRadiusKm: 2 }, undefined],
  ])('a %s request under %j is %s', (status, changes, expectedEffect) => {
    expect(findAffectedRiders([createRequest(status)], changes)[0]?.effect).toBe(expectedEffect);
  });

  test('a new departure clears an agreed pickup time', () => {
    const [rider] = findAffectedRiders([createRequest('accepted')], { departTime: '08:00' });
    expect(rider.losesPickupTime).toBe(true);
  });
});

test('a staff grant hides an expired subscription and ends on its Stockton date', () => {
  const subscription = { plan: 'monthly', status: 'expired', expiresAt: '2027-01-01T20:00:00Z' };

  const summaries = summarizeProStatus({ subscription, grantedUntil: '2027-03-06T07:59:59Z' });

  expect(summaries).toEqual([{ source: 'granted', state: 'ends', date: '2027-03-05' }]);
});

test('a cancelled subscription ends instead of renewing', () => {
  const subscription = { plan: 'yearly', status: 'cancelled', expiresAt: '2027-04-01T20:00:00Z' };

  const summaries = summarizeProStatus({ subscription, grantedUntil: null });

  expect(summaries).toEqual([{ source: 'yearly', state: 'ends', date: '2027-04-01' }]);
});

describe('departures after midnight', () => {
  test('Sunday at 00:15 is Saturday night', () => {
    expect(getPrecedingNight(0, '00:15')).toBe(6);
  });

  test.each(['03:00', '23:55'])('%s belongs to its own day', (departTime) => {
    expect(getPrecedingNight(1, departTime)).toBeUndefined();
  });
});
