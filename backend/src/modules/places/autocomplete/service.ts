import type { PlaceMatches } from '@tuleruta/contract/schemas/places';
import type { Gazetteer } from '../gazetteer';
import { findCandidates, findUnjoinedCorners, type Candidate } from './candidates';
import {
  dropTrailingState,
  listInterpretations,
  parseQuery,
  type Interpretation,
  type Query,
} from './query';
import { getLocationCost, rankCandidates, selectSuggestions } from './ranking';

/** The digits of a ZIP code that name its mail-sorting region. */
const ZIP_REGION_LENGTH = 3;
/** A match beyond the service area is reported only when it beats every local one by this much. */
const OUTSIDE_COST_MARGIN = 0.45;

function isExplicitlyOutside(gazetteer: Gazetteer, { zip, explicitTownKey = '' }: Query): boolean {
  const town = gazetteer.townsByNameKey.get(explicitTownKey);
  if (town) return town.coverage === 'outside';
  if (!zip) return false;
  // Post-office boxes have local ZIP codes that no list holds, so only the region is compared.
  const region = zip.slice(0, ZIP_REGION_LENGTH);
  return ![...gazetteer.zipCenters.keys()].some((listed) => listed.startsWith(region));
}

function toMatches(ranked: Candidate[], namesOutsideTown = false): PlaceMatches {
  const suggestions = selectSuggestions(ranked);
  const isBestOutside =
    (ranked[0]?.cost ?? Infinity) + OUTSIDE_COST_MARGIN < (suggestions[0]?.cost ?? Infinity);
  return {
    items: suggestions.map(({ place }) => place),
    nextCursor: null,
    ...((namesOutsideTown || isBestOutside) && { code: 'OUTSIDE_SERVICE_AREA' }),
  };
}

export function suggestPlaces(gazetteer: Gazetteer, text: string): PlaceMatches {
  const query = parseQuery(text);
  if (isExplicitlyOutside(gazetteer, query)) return toMatches([], true);

  const words = query.words.length === 0 && query.zip ? [query.zip] : query.words;
  const zipCenter = gazetteer.zipCenters.get(query.zip ?? '');
  const search = (interpretations: Interpretation[], find = findCandidates): Candidate[] =>
    rankCandidates(
      interpretations.flatMap(({ tokens, town }) =>
        find(gazetteer, tokens).map((candidate) => ({
          ...candidate,
          cost: candidate.cost + getLocationCost(candidate, town, zipCenter),
        })),
      ),
    );

  const interpretations = listInterpretations(gazetteer, words);
  const isLocal = ({ town }: Interpretation): boolean => town?.coverage !== 'outside';
  const ranked = search(interpretations.filter(isLocal));
  const outside = interpretations.find(({ town }) => town && town.coverage !== 'inside');
  if (ranked.length > 0) {
    return toMatches(ranked, outside?.tokens.length === 0 && outside.town?.isBundled);
  }
  if (outside) return toMatches([], true);

  const repairedWords = gazetteer.lexicon.repairSpacing(dropTrailingState(words));
  const repaired = listInterpretations(gazetteer, repairedWords).filter(isLocal);
  const repairedRanked = search(repaired);
  return toMatches(
    repairedRanked.length > 0 ? repairedRanked : search(repaired, findUnjoinedCorners),
  );
}
