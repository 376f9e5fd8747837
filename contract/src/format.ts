// Prices, times and dates as each language writes them: on screens, and in pushes and e-mails.

import { addDays } from './calendar';
import { LOCALES, type Language } from './language';

// Intl formatters are slow to build, and lists format hundreds of values.
function perLanguage<T>(build: (locale: string) => T): (language: Language) => T {
  const built: Partial<Record<Language, T>> = {};
  return (language) => (built[language] ??= build(LOCALES[language]));
}

// Wall-clock values are read as UTC and printed as UTC, so that no device's zone can move them.
const dateFormat = (options: Intl.DateTimeFormatOptions): ((l: Language) => Intl.DateTimeFormat) =>
  perLanguage((locale) => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));

const priceFormat = (digits: number): ((l: Language) => Intl.NumberFormat) =>
  perLanguage(
    (locale) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency: 'USD',
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );

const PRICE = { whole: priceFormat(0), withCents: priceFormat(2) };
const TIME = dateFormat({ hour: 'numeric', minute: '2-digit' });
const WEEKDAY = {
  narrow: dateFormat({ weekday: 'narrow' }),
  short: dateFormat({ weekday: 'short' }),
  long: dateFormat({ weekday: 'long' }),
};
const DATE = {
  dayMonth: dateFormat({ month: 'short', day: 'numeric' }),
  short: dateFormat({ weekday: 'short', month: 'short', day: 'numeric' }),
  long: dateFormat({ weekday: 'long', month: 'long', day: 'numeric' }),
  withYear: dateFormat({ month: 'long', day: 'numeric', year: 'numeric' }),
  monthYear: dateFormat({ month: 'long', year: 'numeric' }),
};
const A_SUNDAY = '2023-01-01';

export type DateStyle = keyof typeof DATE;
export type WeekdayStyle = keyof typeof WEEKDAY;

export const formatPrice = (dollars: number, language: Language): string =>
  PRICE[Number.isInteger(dollars) ? 'whole' : 'withCents'](language).format(dollars);

export const formatTime = (time: string, language: Language): string =>
  TIME(language).format(new Date(`${A_SUNDAY}T${time}:00Z`));

export const formatDate = (date: string, language: Language, style: DateStyle = 'short'): string =>
  DATE[style](language).format(new Date(date));

export const formatWeekday = (
  day: number,
  language: Language,
  style: WeekdayStyle = 'short',
): string => WEEKDAY[style](language).format(new Date(addDays(A_SUNDAY, day)));

/** Whether the sorted `days` are three or more in a row. */
export const isDayRange = (days: readonly number[]): boolean =>
  days.length >= 3 && days.every((day, index) => day - index === days[0]);

/** "Mon–Fri" for a range, otherwise "Mon, Wed". Takes sorted days. */
export function formatDays(days: readonly number[], language: Language): string {
  const names = days.map((day) => formatWeekday(day, language));
  return isDayRange(days) ? `${names[0]}–${names[names.length - 1]}` : names.join(', ');
}
