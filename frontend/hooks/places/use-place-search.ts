import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PlaceMatches } from '@tuleruta/contract/schemas/places';
import { useDebounce } from 'use-debounce';
import { getPlaceMatchesQuery } from '@/services/api/places';

const DEBOUNCE_MS = 200;
const MIN_TEXT_LENGTH = 2;

export interface PlaceSearch {
  /** False while `text` is too short to search for. */
  isActive: boolean;
  /** False while `query.data` still answers an earlier text. */
  isCurrent: boolean;
  query: UseQueryResult<PlaceMatches>;
}

export function usePlaceSearch(text: string): PlaceSearch {
  const trimmedText = text.trim();
  const [debouncedText] = useDebounce(trimmedText, DEBOUNCE_MS);
  const query = useQuery({
    ...getPlaceMatchesQuery(debouncedText),
    enabled: debouncedText.length >= MIN_TEXT_LENGTH,
    placeholderData: keepPreviousData,
  });
  return {
    isActive: trimmedText.length >= MIN_TEXT_LENGTH,
    isCurrent: trimmedText === debouncedText && !query.isPlaceholderData,
    query,
  };
}
