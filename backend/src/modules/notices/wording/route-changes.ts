import { formatDays, formatPrice, formatTime } from '@tuleruta/contract/format';
import type { Language } from '@tuleruta/contract/language';
import type { RouteFields } from '@tuleruta/contract/schemas/routes';
import type { NoticeDetails } from '../rules';
import type { MessageCatalog, ShownField } from './catalog';

const COORDINATES_BY_FIELD: Partial<Record<ShownField, (keyof RouteFields)[]>> = {
  originLabel: ['originLat', 'originLng'],
  destLabel: ['destLat', 'destLng'],
};

/** One sentence for each change, with the new value and the old; the most urgent first. */
export function describeChanges(
  { before, after }: NoticeDetails['route_edited'],
  catalog: MessageCatalog,
  language: Language,
): string[] {
  const formats: { [Field in ShownField]: (value: RouteFields[Field]) => string } = {
    departTime: (time) => formatTime(time, language),
    days: (days) => formatDays(days, language),
    originLabel: String,
    destLabel: String,
    returnTime: (time) => (time ? formatTime(time, language) : catalog.oneWay),
    pricePerSeat: (dollars) => formatPrice(dollars, language),
  };

  function describeChange<Field extends ShownField>(
    field: Field,
    oldValue: RouteFields[Field] | undefined,
    newValue: RouteFields[Field] | undefined,
  ): string | undefined {
    if (oldValue !== undefined && newValue !== undefined) {
      return catalog.change(formats[field](oldValue), formats[field](newValue));
    }
    return COORDINATES_BY_FIELD[field]?.some((coordinate) => coordinate in after)
      ? catalog.movedOnMap
      : undefined;
  }

  return (Object.keys(formats) as ShownField[]).flatMap((field) => {
    const change = describeChange(field, before[field], after[field]);
    return change ? [`${catalog.fields[field]}: ${change}`] : [];
  });
}
