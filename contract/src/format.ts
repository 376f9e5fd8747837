// Prices, times and dates as each language writes them: on screens, and in pushes and e-mails.

import { addDays } from './calendar';
import { LOCALES, type Language } from './language';

// Intl formatters are slow to build, and lists format hundreds of values.
function memoizeByLanguage<T>(build: (locale: string) => T): (language: Language) => T {
  const cache: Partial<Record<Language, T>> = {};
  return (language) => (cache[language] ??= build(LOCALES[language]));
}

// Wall-clock values are read as UTC and printed as UTC, so that no device's zone can move them.
const createDateFormat = (
  options: Intl.DateTimeFormatOptions,
): ((language: Language) => Intl.DateTimeFormat) =>
  memoizeByLanguage((locale) => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));

const createPriceFormat = (digits: number): ((language: Language) => Intl.NumberFormat) =>
  memoizeByLanguage(
    (locale) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency: 'USD',
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );

const PRICE = { whole: createPriceFormat(0), withCents: createPriceFormat(2) };
const TIME = createDateFormat({ hour: 'numeric', minute: '2-digit' });
const WEEKDAY = {
  narrow: createDateFormat({ weekday: 'narrow' }),
  short: createDateFormat({ weekday: 'short' }),
  long: createDateFormat({ weekday: 'long' }),
};
const DATE = {
  dayMonth: createDateFormat({ month: 'short', day: 'numeric' }),
  short: createDateFormat({ weekday: 'short', month: 'short', day: 'numeric' }),
  long: createDateFormat({ weekday: 'long', month: 'long', day: 'numeric' }),
  withYear: createDateFormat({ month: 'long', day: 'numeric', year: 'numeric' }),
  monthYear: createDateFormat({ month: 'long', year: 'numeric' }),
};
const REFERENCE_SUNDAY = '2023-01-01';

export type DateStyle = keyof typeof DATE;
export type WeekdayStyle = keyof typeof WEEKDAY;

export const formatPrice = (dollars: number, language: Language): string =>
  PRICE[Number.isInteger(dollars) ? 'whole' : 'withCents'](language).format(dollars);

export const formatTime = (time: string, language: Language): string =>
  TIME(language).format(new Date(`${REFERENCE_SUNDAY}T${time}:00Z`));

export const formatDate = (date: string, language: Language, style: DateStyle = 'short'): string =>
  DATE[style](language).format(new Date(date));

export const formatWeekday = (
  day: number,
  language: Language,
  style: WeekdayStyle = 'short',
): string => WEEKDAY[style](language).format(new Date(addDays(REFERENCE_SUNDAY, day)));

/** Whether the sorted `days` are three or more in a row. */
export const isDayRange = (days: readonly number[]): boolean =>
  days.length >= 3 && days.every((day, index) => day - index === days[0]);

/** "Mon–Fri" for a range, otherwise "Mon, Wed". Takes sorted days. */
export function formatDays(days: readonly number[], language: Language): string {
  const names = days.map((day) => formatWeekday(day, language));
  return isDayRange(days) ? `${names[0]}–${names[names.length - 1]}` : names.join(', ');
}
