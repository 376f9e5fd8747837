// Every limit that both the forms and the server enforce.

export const LIMITS = {
  displayName: { min: 2, max: 40 },
  contact: { min: 1, max: 254 },
  placeLabel: { min: 1, max: 160 },
  placeQuery: { min: 0, max: 200 },
  note: { min: 0, max: 300 },
  message: { min: 1, max: 1000 },
  reportDetails: { min: 0, max: 1000 },
  carDetail: { min: 1, max: 30 },
  plate: { min: 0, max: 10 },
  pickupPlace: { min: 0, max: 160 },
  seats: { min: 1, max: 6 },
  priceDollars: { min: 0, max: 50 },
  pickupRadiusKm: { min: 0.5, max: 5 },
} as const;

export const CODE_LENGTH = 6;
export const FREE_ROUTES = 2;
export const POINTS_PER_RIDE = { free: 10, pro: 20 } as const;
export const MAX_ALERTS = 5;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const REQUESTS_PER_ROUTE_PER_WEEK = 3;
export const UPCOMING_DAYS = 14;
export const SKIP_AHEAD_DAYS = 90;
export const PAGE_SIZE = 20;
export const MESSAGE_PAGE_SIZE = 50;
/** A report copies this many earlier messages of the same sender with the reported one. */
export const REPORT_CONTEXT_MESSAGES = 4;

export interface Range {
  readonly min: number;
  readonly max: number;
}
