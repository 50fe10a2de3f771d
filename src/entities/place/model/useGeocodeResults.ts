import {keepPreviousData, useQuery} from '@tanstack/react-query';
import type {LatLon} from '@domain/geometry';
import {useApi} from '@/shared/api/useApi';
import {useDebouncedValue} from '@/shared/lib/useDebouncedValue';

export const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 150;

/** Searches as `text` changes. The previous `results` stay until the next ones arrive. */
export function useGeocodeResults(text: string, position: LatLon | null) {
  const api = useApi();
  const debouncedText = useDebouncedValue(text, DEBOUNCE_MS);
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: ['geocode', debouncedText, position],
    queryFn: ({signal}) =>
      debouncedText.length < MIN_QUERY_LENGTH
        ? null
        : api.get('/geocode', {query: {q: debouncedText, ...position}, signal}),
    placeholderData: keepPreviousData,
  });

  return {
    results: data?.results,
    error,
    isSearching: isFetching || text !== debouncedText,
    retry: () => void refetch(),
  };
}
