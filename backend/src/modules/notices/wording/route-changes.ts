import { formatDays, formatPrice, formatTime } from '@tuleruta/contract/format';
import type { Language } from '@tuleruta/contract/language';
import type { RouteFields } from '@tuleruta/contract/schemas/routes';
import type { NoticeDetails } from '../rules';
import type { Phrasebook, ShownField } from './phrasebook';

const POINT_OF: Partial<Record<ShownField, (keyof RouteFields)[]>> = {
  originLabel: ['originLat', 'originLng'],
  destLabel: ['destLat', 'destLng'],
};

/** One sentence for each change, with the new value and the old; the most urgent first. */
export function describeChanges(
  { before, after }: NoticeDetails['route_edited'],
  book: Phrasebook,
  language: Language,
): string[] {
  const formats: { [Field in ShownField]: (value: RouteFields[Field]) => string } = {
    departTime: (time) => formatTime(time, language),
    days: (days) => formatDays(days, language),
    originLabel: String,
    destLabel: String,
    returnTime: (time) => (time ? formatTime(time, language) : book.oneWay),
    pricePerSeat: (dollars) => formatPrice(dollars, language),
  };

  function describe<Field extends ShownField>(
    field: Field,
    was: RouteFields[Field] | undefined,
    now: RouteFields[Field] | undefined,
  ): string | undefined {
    if (was !== undefined && now !== undefined) {
      return book.change(formats[field](was), formats[field](now));
    }
    return POINT_OF[field]?.some((coordinate) => coordinate in after) ? book.movedOnMap : undefined;
  }

  return (Object.keys(formats) as ShownField[]).flatMap((field) => {
    const change = describe(field, before[field], after[field]);
    return change ? [`${book.fields[field]}: ${change}`] : [];
  });
}
