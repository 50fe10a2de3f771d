import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {MAX_ADDRESS_LENGTH} from '@domain/place';
import {matchesSearchText} from '@domain/searchText';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import type {NamedPlace} from './namedPlace';
import {useCurrentPlace} from './useCurrentPlace';
import {MIN_QUERY_LENGTH, useGeocodeResults} from './useGeocodeResults';
import {useKnownPosition} from './useKnownPosition';
import {useRecentPlaces} from './useRecentPlaces';

const MAX_RECENT_MATCH_COUNT = 3;

export type AddressSearchModel = ReturnType<typeof useAddressSearch>;

export function useAddressSearch(initialText: string, onSelect: (place: NamedPlace) => void) {
  const [text, setText] = useState(initialText.replace(/\s*\n\s*/g, ', ').slice(0, MAX_ADDRESS_LENGTH));
  const mapPicker = useDisclosure();
  const position = useKnownPosition();
  const geocode = useGeocodeResults(text.trim(), position);
  const {recentPlaces, addRecentPlace, removeRecentPlace} = useRecentPlaces();
  const {findCurrentPlace, locationStatus} = useCurrentPlace();
  // A callback passed to `mutate` is dropped on unmount, so a late fix cannot replace a later choice.
  const {mutate: requestCurrentPlace} = useMutation({mutationFn: findCurrentPlace});
  const hasQuery = text.trim().length >= MIN_QUERY_LENGTH;

  return {
    ...geocode,
    text,
    setText,
    hasQuery,
    position,
    mapPicker,
    mapCenter: position ?? recentPlaces?.[0] ?? null,
    locationStatus,
    recentPlaces: hasQuery
      ? recentPlaces?.filter(place => matchesSearchText(place.address, text)).slice(0, MAX_RECENT_MATCH_COUNT)
      : recentPlaces,
    removeRecentPlace,
    selectPlace: (place: NamedPlace) => {
      addRecentPlace(place);
      onSelect(place);
    },
    selectCurrentPlace: () => requestCurrentPlace(undefined, {onSuccess: place => place && onSelect(place)}),
  };
}
