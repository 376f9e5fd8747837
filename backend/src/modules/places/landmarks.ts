// The rows of places.csv: named places, neighbourhoods, towns and ZIP codes.

import { haversineKm } from '@tuleruta/contract/geo';
import type { Place } from '@tuleruta/contract/schemas/places';
import type { PlaceList, PlaceRow } from './list/schemas';
import type { Lexicon } from './text/lexicon';
import { NameIndex } from './text/name-index';
import { isGenericTerm, toNameKey, toTerms } from './text/tokenizer';

export interface Landmark {
  row: PlaceRow;
  place: Place;
  townKey: string;
  isBundled: boolean;
}

const CATEGORY_BY_KIND = new Map<string, Place['category']>([
  ['employer', 'work'],
  ['hospital', 'health'],
  ['clinic', 'health'],
  ['college', 'school'],
  ['school', 'school'],
  ['transit', 'transit'],
  ['airport', 'transit'],
  ['park_and_ride', 'transit'],
  ['mall', 'shop'],
  ['store', 'shop'],
  ['grocery', 'shop'],
  ['park', 'park'],
]);
/** Kinds that people type in place of a name. */
const SEARCHABLE_KINDS = new Set(['hospital', 'clinic', 'college', 'school', 'mall', 'library']);
const BASE_COST = { town: -0.3, bundled: 0, other: 0.6, alias: 0.15 };
const SAME_NAME_RADIUS_KM = 0.3;

function toPlace({ name, kind, city, lat, lng, approximate }: PlaceRow): Place {
  if (kind === 'town') return { label: name, lat, lng, kind, approximate: true };
  const label = `${name}, ${city}`;
  if (kind === 'zip') return { label, lat, lng, kind, approximate: true };
  const category = CATEGORY_BY_KIND.get(kind) ?? 'other';
  return {
    label: name.includes(city) ? name : label,
    lat,
    lng,
    kind: 'place',
    category,
    approximate,
  };
}

/** Branches of a chain in one town are told apart by their street. */
function labelWithStreet({ row, place }: Landmark): void {
  const street = row.address || row.near_street;
  if (street) place.label = `${row.name}, ${street}, ${row.city}`;
}

/** `lists[0]` is the bundled list. A later row for the same place only adds its names as aliases. */
export function buildLandmarks(lists: PlaceList[]): Landmark[] {
  const landmarksByName = new Map<string, Landmark[]>();
  const bundledByPosition = new Map<string, Landmark>();
  for (const list of lists) {
    for (const row of list.places) {
      const nameKey = toNameKey(`${row.name} ${row.city}`);
      const positionKey = `${row.kind} ${row.lat} ${row.lng}`;
      const isBundled = list === lists[0];
      const namesakes = landmarksByName.get(nameKey) ?? [];
      const duplicate =
        namesakes.find(({ place }) => haversineKm(place, row) < SAME_NAME_RADIUS_KM) ??
        (isBundled ? undefined : bundledByPosition.get(positionKey));
      if (duplicate) {
        duplicate.row.aliases = [...duplicate.row.aliases, row.name, ...row.aliases];
        continue;
      }
      const landmark = {
        row: { ...row },
        place: toPlace(row),
        townKey: toNameKey(row.city),
        isBundled,
      };
      landmarksByName.set(nameKey, [...namesakes, landmark]);
      if (isBundled) bundledByPosition.set(positionKey, landmark);
    }
  }
  for (const namesakes of landmarksByName.values()) {
    if (namesakes.length > 1)
      namesakes.filter(({ isBundled }) => !isBundled).forEach(labelWithStreet);
  }
  return [...landmarksByName.values()].flat();
}

function getBaseCost({ place, isBundled }: Landmark): number {
  if (place.kind === 'town') return BASE_COST.town;
  return isBundled ? BASE_COST.bundled : BASE_COST.other;
}

export function indexLandmarks(landmarks: Landmark[], lexicon: Lexicon): NameIndex<Landmark> {
  const index = new NameIndex<Landmark>(lexicon);
  for (const landmark of landmarks) {
    const { row } = landmark;
    const kindTerms = SEARCHABLE_KINDS.has(row.kind) ? [row.kind] : [];
    const contextTerms = [
      ...toTerms(`${row.address} ${row.near_street} ${row.city}`),
      ...kindTerms,
    ];
    for (const name of new Set([row.name, ...row.aliases])) {
      const terms = toTerms(name);
      const specificTerms = terms.filter((term) => !isGenericTerm(term));
      index.addName({
        value: landmark,
        terms,
        keyTerms: [...(specificTerms.length > 0 ? specificTerms : terms), ...kindTerms],
        contextTerms,
        baseCost: getBaseCost(landmark) + (name === row.name ? 0 : BASE_COST.alias),
      });
    }
  }
  return index;
}
