import { formatDate, formatWeekday, isDayRange } from '@tuleruta/contract/format';
import { LOCALES, type Language } from '@tuleruta/contract/language';

const MAX_LISTED_DATES = 3;

interface DateGrammar {
  formatDateName(date: string): string;
  onDates(names: string[]): string;
  onDateRange(count: number, first: string, last: string): string;
  onWeekdays(names: string[]): string;
  onWeekdayRange(first: string, last: string): string;
}

export const formatList = (items: string[], language: Language): string =>
  new Intl.ListFormat(LOCALES[language]).format(items);

const pluralize = (name: string): string => (name.endsWith('s') ? name : `${name}s`);

const GRAMMARS: Record<Language, DateGrammar> = {
  en: {
    formatDateName: (date) => formatDate(date, 'en'),
    onDates: (names) => `on ${formatList(names, 'en')}`,
    onDateRange: (count, first, last) => `on ${count} dates, ${first} to ${last}`,
    onWeekdays: (names) => `on ${formatList(names.map(pluralize), 'en')}`,
    onWeekdayRange: (first, last) => `from ${first} to ${last}`,
  },
  es: {
    // In full, because "mar" abbreviates both martes and marzo.
    formatDateName: (date) => formatDate(date, 'es', 'long').replace(',', ''),
    onDates: (names) =>
      formatList(
        names.map((name) => `el ${name}`),
        'es',
      ),
    onDateRange: (count, first, last) => `en ${count} fechas, del ${first} al ${last}`,
    onWeekdays: (names) => `los ${formatList(names.map(pluralize), 'es')}`,
    onWeekdayRange: (first, last) => `de ${first} a ${last}`,
  },
};

/** An adverbial phrase, such as "el martes 2 de marzo". Many dates give their count and ends. */
export function formatOnDates(dates: string[], language: Language): string {
  const grammar = GRAMMARS[language];
  const names = dates.toSorted().map(grammar.formatDateName);
  return names.length > MAX_LISTED_DATES
    ? grammar.onDateRange(names.length, names[0] ?? '', names.at(-1) ?? '')
    : grammar.onDates(names);
}

/** An adverbial phrase, such as "los martes" or "from Monday to Friday". `days` must be sorted. */
export function formatOnWeekdays(days: number[], language: Language): string {
  const grammar = GRAMMARS[language];
  const names = days.map((day) => formatWeekday(day, language, 'long'));
  return isDayRange(days)
    ? grammar.onWeekdayRange(names[0] ?? '', names.at(-1) ?? '')
    : grammar.onWeekdays(names);
}
