import { toStocktonDate } from '@tuleruta/contract/calendar';
import {
  formatDate,
  formatDays,
  formatPrice,
  formatTime,
  formatWeekday,
  type DateStyle,
  type WeekdayStyle,
} from '@tuleruta/contract/format';
import { LOCALES, type Language } from '@tuleruta/contract/language';
import { useLanguage } from '@/services/language';

export interface Formatters {
  formatNumber(value: number): string;
  formatPrice(dollars: number): string;
  formatTime(time: string): string;
  formatDate(date: string, style?: DateStyle): string;
  /** The date in Stockton at an ISO timestamp. */
  formatInstantDate(instant: string, style: DateStyle): string;
  formatWeekday(day: number, style?: WeekdayStyle): string;
  formatDays(days: readonly number[]): string;
}

const createFormatters = (language: Language): Formatters => ({
  formatNumber: (value) => value.toLocaleString(LOCALES[language]),
  formatPrice: (dollars) => formatPrice(dollars, language),
  formatTime: (time) => formatTime(time, language),
  formatDate: (date, style) => formatDate(date, language, style),
  formatInstantDate: (instant, style) =>
    formatDate(toStocktonDate(new Date(instant)), language, style),
  formatWeekday: (day, style) => formatWeekday(day, language, style),
  formatDays: (days) => formatDays(days, language),
});

const FORMATTERS = { en: createFormatters('en'), es: createFormatters('es') };

/** The contract's formatters, bound to the current language. */
export const useFormatters = (): Formatters => FORMATTERS[useLanguage()];
