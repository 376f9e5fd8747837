import { addDays, listDatesBetween } from '@tuleruta/contract/calendar';
import { UPCOMING_DAYS } from '@tuleruta/contract/limits';
import { getCurrentLeg } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import { router, useLocalSearchParams } from 'expo-router';
import { getDayStatus, type DayStatus } from '@/utils/rides';
import { useUpcomingRides, type UpcomingRides } from './use-upcoming-rides';

export interface WeekDay {
  date: string;
  status: DayStatus;
}

interface Week extends UpcomingRides {
  days: WeekDay[];
  selectedDate: string;
  selectedRides: Ride[];
  /** A notice linked to a skipped date that is later than `days`. */
  isLinkedDateBeyondDays: boolean;
  selectDate: (date: string) => void;
}

/** The selected date is a route parameter, so a notice can select it while the screen is open. */
export function useWeek(): Week {
  const params = useLocalSearchParams<{ date?: string; routeId?: string }>();
  const upcoming = useUpcomingRides();
  const { rides, now, today } = upcoming;

  const lastDate = addDays(today, UPCOMING_DAYS - 1);
  const dates = listDatesBetween(today, lastDate);
  // Skipped rides count too, so that skipping one doesn't move the selection away from its undo.
  const requestedDate = params.date ?? rides.find((ride) => getCurrentLeg(ride, now))?.date;
  const selectedDate = dates.find((date) => date === requestedDate) ?? today;
  // An overnight ride from yesterday is listed under today.
  const listRidesOn = (date: string): Ride[] =>
    rides.filter((ride) => (date === today ? ride.date <= date : ride.date === date));
  const isLinkedRide = (ride: Ride): boolean =>
    ride.routeId === params.routeId && ride.date === params.date;
  const dayRides = listRidesOn(selectedDate);

  return {
    ...upcoming,
    days: dates.map((date) => ({ date, status: getDayStatus(listRidesOn(date)) })),
    selectedDate,
    selectedRides: [
      ...dayRides.filter(isLinkedRide),
      ...dayRides.filter((ride) => !isLinkedRide(ride)),
    ],
    isLinkedDateBeyondDays: params.date !== undefined && params.date > lastDate,
    selectDate: (date) => router.setParams({ date }),
  };
}
