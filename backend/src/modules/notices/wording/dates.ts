import { formatDate } from '@tuleruta/contract/format';
import { LOCALES, type Language } from '@tuleruta/contract/language';

const MOST_LISTED = 3;

const RANGE: Record<Language, (count: number, first: string, last: string) => string> = {
  en: (count, first, last) => `${count} dates, ${first} to ${last}`,
  es: (count, first, last) => `${count} fechas, del ${first} al ${last}`,
};

export const formatList = (items: string[], language: Language): string =>
  new Intl.ListFormat(LOCALES[language]).format(items);

/** A few dates by name; many by their count and their ends. */
export function formatDates(dates: string[], language: Language): string {
  const names = dates.toSorted().map((date) => formatDate(date, language));
  return names.length > MOST_LISTED
    ? RANGE[language](names.length, names[0] ?? '', names.at(-1) ?? '')
    : formatList(names, language);
}
