// The in-memory indexes over the bundled list and the list in PLACES_DIR.

import { isInServiceArea, type Point } from '@tuleruta/contract/geo';
import type { Place } from '@tuleruta/contract/schemas/places';
import { buildLandmarks, indexLandmarks, type Landmark } from './landmarks';
import type { PlaceList } from './list/schemas';
import { SpatialIndex } from './spatial-index';
import { buildStreetNetwork, indexStreets, type Street } from './streets';
import { Lexicon } from './text/lexicon';
import type { NameIndex } from './text/name-index';
import { toNameKey } from './text/tokenizer';

export interface Town {
  key: string;
  /** Absent for a town centred outside the service area. */
  center?: Point;
  /** Bundled towns are well known, so their bare name means the town even if a street shares it. */
  isBundled: boolean;
}

export interface Gazetteer {
  lexicon: Lexicon;
  streets: NameIndex<Street>;
  landmarks: NameIndex<Landmark>;
  townsByNameKey: Map<string, Town>;
  zipCenters: Map<string, Point>;
  /** Corners and places in the service area where a driver can stop. */
  publicSpots: SpatialIndex<Place>;
}

const NON_SPOT_KINDS = new Set(['housing', 'neighborhood', 'locality']);

function collectTowns(lists: PlaceList[]): Map<string, Town> {
  const towns = lists.flatMap((list): Town[] => {
    const isBundled = list === lists[0];
    return [
      ...list.places
        .filter(({ kind }) => kind === 'town')
        .map((row): Town => ({ key: toNameKey(row.name), center: row, isBundled })),
      ...list.outsideTowns.map((row): Town => ({ key: toNameKey(row.name), isBundled })),
    ];
  });
  // Reversed, so that the first row of a name wins.
  return new Map(towns.reverse().map((town) => [town.key, town]));
}

/** `lists[0]` is the bundled list. */
export function buildGazetteer(lists: PlaceList[]): Gazetteer {
  const lexicon = new Lexicon();
  const { streets, corners } = buildStreetNetwork(lists);
  const landmarks = buildLandmarks(lists);
  const namedSpots = landmarks
    .filter(({ row, place }) => !place.approximate && !NON_SPOT_KINDS.has(row.kind))
    .map(({ place }) => place);
  const publicSpots = new SpatialIndex<Place>();
  publicSpots.load([...namedSpots, ...corners].filter(isInServiceArea));
  return {
    lexicon,
    streets: indexStreets(streets, lexicon),
    landmarks: indexLandmarks(landmarks, lexicon),
    townsByNameKey: collectTowns(lists),
    zipCenters: new Map(
      landmarks.filter(({ row }) => row.kind === 'zip').map(({ row }) => [row.name, row]),
    ),
    publicSpots,
  };
}
