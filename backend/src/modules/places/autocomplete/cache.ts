import type { PlaceMatches } from '@tuleruta/contract/schemas/places';
import { LruMap } from 'toad-cache';
import type { Gazetteer } from '../gazetteer';
import { suggestPlaces } from './service';

// A query's first letters match the most names, and few distinct prefixes exist.
const MAX_CACHED_LENGTH = 3;
const CAPACITY = 5000;

/** Returns `suggestPlaces` for `gazetteer`, with the results of short texts cached. */
export function createCachedSuggester(gazetteer: Gazetteer): (text: string) => PlaceMatches {
  const cache = new LruMap<PlaceMatches>(CAPACITY);
  return (text) => {
    if (text.length > MAX_CACHED_LENGTH) return suggestPlaces(gazetteer, text);
    const prefix = text.toLowerCase();
    const matches = cache.get(prefix) ?? suggestPlaces(gazetteer, prefix);
    cache.set(prefix, matches);
    return matches;
  };
}
