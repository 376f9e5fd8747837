// Every screen, dialog and sheet. Each stop's steps start where the previous stop ended.

import { DRIVER_STOPS, FORMER_PRO_DRIVER_STOPS } from './driver-stops';
import { NEWCOMER_STOPS } from './newcomer-stops';
import { RIDER_STOPS } from './rider-stops';
import type { TourAccounts } from './scene';
import { STAFF_STOPS } from './staff-stops';
import type { TourStop } from './steps';

/** The stops of each account, starting from Home. The newcomer starts signed out. */
export const TOUR: Record<keyof TourAccounts, TourStop[]> = {
  newcomer: NEWCOMER_STOPS,
  rider: RIDER_STOPS,
  driver: DRIVER_STOPS,
  formerProDriver: FORMER_PRO_DRIVER_STOPS,
  staff: STAFF_STOPS,
};
