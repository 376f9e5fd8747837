// Stockton's wall clock. Dates are `YYYY-MM-DD`, times are `HH:mm`, and weekday 0 is Sunday.

export const TIME_ZONE = 'America/Los_Angeles';
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export const MINUTES_PER_DAY = 24 * 60;
export const TIME_STEP_MINUTES = 15;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Made on first use: building a zoned formatter is slow enough to delay the first screen.
let wallClockFormat: Intl.DateTimeFormat | undefined;

/** The date and time in Stockton at an instant, whatever the zone of this device. */
export function getWallClock(instant: Date): { date: string; time: string } {
  wallClockFormat ??= new Intl.DateTimeFormat('en-US', {
    timeZone: TIME_ZONE,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  const [month, day, year, hour, minute] = wallClockFormat.format(instant).split(/\D+/);
  // Hermes on Android formats `h23` as `h24`, in which the first hour of the day is 24.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

export const toStocktonDate = (instant: Date): string => getWallClock(instant).date;

export const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const countDaysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Both ends included. */
export const listDatesBetween = (from: string, to: string): string[] =>
  Array.from({ length: countDaysBetween(from, to) + 1 }, (_, offset) => addDays(from, offset));

export const getWeekday = (date: string): number => new Date(date).getUTCDay();

export const toMinutes = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** Wraps around midnight in both directions. */
export function fromMinutes(minutes: number): string {
  return new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);
}

export const returnsNextDay = (departTime: string, returnTime: string): boolean =>
  returnTime < departTime;

export const addMilliseconds = (instant: Date, ms: number): Date =>
  new Date(instant.getTime() + ms);
