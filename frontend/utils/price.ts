import { haversineKm, KM_PER_MILE, type Point } from '@tuleruta/contract/geo';
import { LIMITS } from '@tuleruta/contract/limits';

const CURRENCY_PREFIX = /^(us\$|usd|\$)\s*/;
const CURRENCY_SUFFIX = /\s*(us\$|usd|\$|dollars?|d[oó]lar(es)?|dll?s\.?|bucks?)$/;
// Three digits after the separator could mean thousands, so they do not match.
const AMOUNT = /^-?(\d+[.,]?|\d*[.,]\d{1,2})$/;
const ZERO_PRICE_WORDS = ['free', 'gratis'];

/** The IRS standard mileage rate for 2025, which covers fuel, wear and insurance. */
const COST_PER_MILE_DOLLARS = 0.7;
/** An estimate of road distance over straight-line distance. */
const DETOUR_FACTOR = 1.3;
const SHARE_STEP_DOLLARS = 0.5;
const HIGH_PRICE_RATIO = 2;
const HIGH_PRICE_MIN_EXCESS_DOLLARS = 3;

export interface SharedTrip {
  origin: Point;
  destination: Point;
  isRoundTrip: boolean;
  seats: number;
}

export interface FairShare {
  dollars: number;
  roadMiles: number;
  personCount: number;
}

/** Dollars from text such as `$3`, `3.5` or `3,50`. Null if `text` is not one unambiguous amount. */
export function parsePrice(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim().toLowerCase();
  if (ZERO_PRICE_WORDS.includes(normalizedText)) return 0;
  const amount = normalizedText.replace(CURRENCY_PREFIX, '').replace(CURRENCY_SUFFIX, '');
  return AMOUNT.test(amount) ? Number(amount.replace(',', '.')) : null;
}

export const formatPriceInput = (dollars: number): string =>
  dollars.toFixed(Number.isInteger(dollars) ? 0 : 2);

/** One day's driving cost, split equally between the driver and a full car. */
export function calculateFairShare(trip: SharedTrip): FairShare {
  const legMiles = (haversineKm(trip.origin, trip.destination) * DETOUR_FACTOR) / KM_PER_MILE;
  const roadMiles = Math.ceil(trip.isRoundTrip ? 2 * legMiles : legMiles);
  const personCount = trip.seats + 1;
  const exactDollars = (roadMiles * COST_PER_MILE_DOLLARS) / personCount;
  const stepCount = Math.max(1, Math.floor(exactDollars / SHARE_STEP_DOLLARS));
  const dollars = Math.min(stepCount * SHARE_STEP_DOLLARS, LIMITS.priceDollars.max);
  return { dollars, roadMiles, personCount };
}

export const isFarAboveShare = (priceDollars: number, shareDollars: number): boolean =>
  priceDollars > shareDollars * HIGH_PRICE_RATIO &&
  priceDollars > shareDollars + HIGH_PRICE_MIN_EXCESS_DOLLARS;
