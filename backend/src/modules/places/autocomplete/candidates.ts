// What a sequence of tokens can name: a landmark, a street, a house number or a corner.

import type { Place } from '@tuleruta/contract/schemas/places';
import type { Gazetteer } from '../gazetteer';
import type { Street } from '../streets';
import type { Token } from '../text/lexicon';
import { CONJUNCTION } from '../text/vocabulary';

export interface Candidate {
  place: Place;
  townKey: string;
  cost: number;
  /** Set for a street or an address. */
  street?: Street;
}

const HOUSE_NUMBER = /^\d{1,6}$/;
const COST = { inexactNumber: 0.45, maxNumberGap: 0.75, trailingNumber: 0.5 };
/** The gap to the nearest known house number at which the cost stops growing. */
const MAX_NUMBER_GAP = 1000;
/** Well above the number of streets that share one name, so a town can still choose among them. */
const STREET_CUTOFF_RANK = 200;

/** The first letters of a word match thousands of streets, and only the best can be shown. */
function findBestStreets(gazetteer: Gazetteer, tokens: Token[]): [Street, number][] {
  const costByStreet = gazetteer.streets.findMatches(tokens);
  const maxCost = Float64Array.from(costByStreet.values()).sort()[STREET_CUTOFF_RANK] ?? Infinity;
  return [...costByStreet].filter(([, cost]) => cost <= maxCost);
}

function findNames(gazetteer: Gazetteer, tokens: Token[]): Candidate[] {
  const landmarks = Array.from(
    gazetteer.landmarks.findMatches(tokens),
    ([{ place, townKey }, cost]): Candidate => ({ place, townKey, cost }),
  );
  const streets = findBestStreets(gazetteer, tokens).map(([street, cost]): Candidate => {
    const { name, town, position } = street;
    const label = `${name}, ${town}`;
    const place: Place = {
      label,
      lat: position.lat,
      lng: position.lng,
      kind: 'street',
      approximate: true,
    };
    return { place, townKey: street.townKey, cost, street };
  });
  return [...landmarks, ...streets];
}

function locateHouseNumber(street: Street, number: number, streetCost: number): Candidate {
  let position = street.position;
  let gap = Infinity;
  for (const known of street.houseNumbers) {
    if (Math.abs(known.number - number) >= gap) continue;
    gap = Math.abs(known.number - number);
    position = known;
  }
  const gapCost = COST.inexactNumber + COST.maxNumberGap * Math.min(1, gap / MAX_NUMBER_GAP);
  const label = `${number} ${street.name}, ${street.town}`;
  return {
    place: { label, lat: position.lat, lng: position.lng, kind: 'address', approximate: gap > 0 },
    townKey: street.townKey,
    cost: streetCost + (gap > 0 ? gapCost : 0),
    street,
  };
}

function findAddresses(gazetteer: Gazetteer, tokens: Token[], numberIndex: number): Candidate[] {
  const number = tokens[numberIndex]?.word ?? '';
  if (!HOUSE_NUMBER.test(number)) return [];
  const streetTokens = tokens.toSpliced(numberIndex, 1);
  // In "8 Mile Road" the number is part of the name.
  const streetsNamedByNumber = gazetteer.streets.findMatches(tokens);
  const positionCost = numberIndex > 0 ? COST.trailingNumber : 0;
  return findBestStreets(gazetteer, streetTokens)
    .filter(([street]) => !streetsNamedByNumber.has(street))
    .map(([street, cost]) => locateHouseNumber(street, Number(number), cost + positionCost));
}

function findCorners(gazetteer: Gazetteer, left: Token[], right: Token[]): Candidate[] {
  const crossStreetCosts = gazetteer.streets.findMatches(right);
  return [...gazetteer.streets.findMatches(left)].flatMap(([street, cost]) =>
    street.corners.flatMap(({ crossStreet, place }) => {
      // Before the second street is typed, every corner of the first is offered.
      const crossCost = right.length > 0 ? crossStreetCosts.get(crossStreet) : crossStreet.baseCost;
      return crossCost === undefined
        ? []
        : { place, townKey: street.townKey, cost: cost + crossCost };
    }),
  );
}

export function findCandidates(gazetteer: Gazetteer, tokens: Token[]): Candidate[] {
  return [
    ...findNames(gazetteer, tokens),
    ...findAddresses(gazetteer, tokens, 0),
    // Spanish puts the number after the street.
    ...findAddresses(gazetteer, tokens, tokens.length - 1),
    ...tokens.flatMap(({ term }, index) =>
      term === CONJUNCTION
        ? findCorners(gazetteer, tokens.slice(0, index), tokens.slice(index + 1))
        : [],
    ),
  ];
}

/** Two streets with no joining word, as in "hammer pacific". */
export function findUnjoinedCorners(gazetteer: Gazetteer, tokens: Token[]): Candidate[] {
  return tokens.flatMap((_, index) =>
    findCorners(gazetteer, tokens.slice(0, index), tokens.slice(index)),
  );
}
