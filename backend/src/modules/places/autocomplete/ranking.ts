import { haversineKm, isInServiceArea, type Point } from '@tuleruta/contract/geo';
import type { Town } from '../gazetteer';
import type { Candidate } from './candidates';

const MAX_SUGGESTIONS = 8;
/** A candidate that costs this much more than the best is noise. */
const COST_MARGIN = 1.6;
const COST = { otherTown: 1.7, perKmFromTown: 0.05, perKmFromZip: 0.4 };
/** A typical urban ZIP code's radius, within which distance from its centre says nothing. */
const ZIP_RADIUS_KM = 2;
const SAME_ADDRESS_RADIUS_KM = 1;

/**
 * A postal town is often not the town of the list, so another local town only demotes a candidate.
 * A town centred outside the service area admits nothing but its own rows.
 */
export function getLocationCost(candidate: Candidate, town?: Town, zipCenter?: Point): number {
  let cost = 0;
  if (town && town.key !== candidate.townKey) {
    if (!town.center) return Infinity;
    const distanceKm = haversineKm(town.center, candidate.place);
    cost += COST.otherTown + COST.perKmFromTown * distanceKm;
  }
  if (zipCenter) {
    cost +=
      COST.perKmFromZip * Math.max(0, haversineKm(zipCenter, candidate.place) - ZIP_RADIUS_KM);
  }
  return cost;
}

/** Best first, without the candidates beyond COST_MARGIN. */
export function rankCandidates(candidates: Candidate[]): Candidate[] {
  const bestCost = candidates.reduce((best, { cost }) => Math.min(best, cost), Infinity);
  return candidates
    .filter(({ cost }) => cost < bestCost + COST_MARGIN)
    .sort((a, b) => a.cost - b.cost);
}

/** Map data omits prefixes unevenly, so "10 Pacific Avenue" repeats "10 North Pacific Avenue". */
function isDuplicate(candidate: Candidate, better: Candidate): boolean {
  if (candidate.place.label === better.place.label) return true;
  if (candidate.place.kind !== 'address' || better.place.kind !== 'address') return false;
  const isSameRoad = candidate.street?.roadKey === better.street?.roadKey;
  if (!isSameRoad || !candidate.place.approximate) return false;
  if (!candidate.street?.direction) return true;
  return (
    !better.street?.direction && haversineKm(candidate.place, better.place) < SAME_ADDRESS_RADIUS_KM
  );
}

export function selectSuggestions(ranked: Candidate[]): Candidate[] {
  const selected: Candidate[] = [];
  for (const candidate of ranked) {
    if (selected.length === MAX_SUGGESTIONS) break;
    if (!isInServiceArea(candidate.place)) continue;
    if (!selected.some((better) => isDuplicate(candidate, better))) selected.push(candidate);
  }
  return selected;
}
