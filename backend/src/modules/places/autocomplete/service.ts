import type { PlaceMatches } from '@tuleruta/contract/schemas/places';
import type { Gazetteer } from '../gazetteer';
import { findCandidates, findUnjoinedCorners, type Candidate } from './candidates';
import { endsInOtherState } from './other-states';
import { dropTrailingState, listInterpretations, parseQuery, type Interpretation } from './query';
import { getLocationCost, rankCandidates, selectSuggestions } from './ranking';

/** The digits of a ZIP code that name its mail-sorting region. */
const ZIP_REGION_LENGTH = 3;
/** A match beyond the service area is reported only when it beats every local one by this much. */
const OUTSIDE_COST_MARGIN = 0.45;
const OUTSIDE: PlaceMatches = { items: [], nextCursor: null, code: 'OUTSIDE_SERVICE_AREA' };

/** Post-office boxes have local ZIP codes that no list holds, so only the region is compared. */
function isLocalZip(gazetteer: Gazetteer, zip: string): boolean {
  const region = zip.slice(0, ZIP_REGION_LENGTH);
  return [...gazetteer.zipCenters.keys()].some((listed) => listed.startsWith(region));
}

function toMatches(ranked: Candidate[]): PlaceMatches {
  const suggestions = selectSuggestions(ranked);
  const items = suggestions.map(({ place }) => place);
  const isBestOutside =
    (ranked[0]?.cost ?? Infinity) + OUTSIDE_COST_MARGIN < (suggestions[0]?.cost ?? Infinity);
  return isBestOutside ? { ...OUTSIDE, items } : { items, nextCursor: null };
}

export function suggestPlaces(gazetteer: Gazetteer, text: string): PlaceMatches {
  const { words, zip, explicitTownKey } = parseQuery(text);
  const zipCenter = gazetteer.zipCenters.get(zip ?? '');
  const search = (interpretations: Interpretation[], find = findCandidates): Candidate[] =>
    rankCandidates(
      interpretations.flatMap(({ tokens, town }) => {
        const candidates = find(gazetteer, tokens);
        for (const candidate of candidates) {
          candidate.cost += getLocationCost(candidate, town, zipCenter);
        }
        return candidates;
      }),
    );

  const interpretations = listInterpretations(gazetteer, words);
  const local = interpretations.find(({ town }) => town?.center);
  if (zip && !local && !isLocalZip(gazetteer, zip)) return OUTSIDE;
  // In "Stockton 95206" the ZIP code is the more precise of the two.
  if (zip && zipCenter && local?.tokens.length === 0) return suggestPlaces(gazetteer, zip);

  const outside = interpretations.find(({ town }) => town && !town.center);
  if (outside) {
    // Unless punctuation marks it as the town, "Sacramento" may also be Lower Sacramento Road.
    const isExplicit = outside.town?.key === explicitTownKey;
    const matches = toMatches(search(isExplicit ? [outside] : interpretations));
    const isWellKnownName = outside.tokens.length === 0 && outside.town?.isBundled;
    return isWellKnownName || matches.items.length === 0
      ? { ...OUTSIDE, items: matches.items }
      : matches;
  }

  const ranked = search(interpretations);
  if (ranked.length > 0) return toMatches(ranked);
  if (endsInOtherState(gazetteer, text)) return OUTSIDE;

  const repairedWords = gazetteer.lexicon.repairSpacing(dropTrailingState(words));
  const repaired = listInterpretations(gazetteer, repairedWords);
  const repairedRanked = search(repaired);
  return toMatches(
    repairedRanked.length > 0 ? repairedRanked : search(repaired, findUnjoinedCorners),
  );
}
