import {getItem} from '@domain/arrays';
import {MAX_ADDRESS_LENGTH} from '@domain/place';
import type {IndexedPlace} from './indexedPlace';
import type {GeocodeResult} from './schemas';
import {formatStreetLine} from './text/countries';

export type PlaceText = Pick<GeocodeResult, 'label' | 'name' | 'detail'>;

const joinLines = (...lines: string[]) => lines.filter(Boolean).join(', ');

/** `houseNumber` applies when `place` is a street. */
export function formatPlace(place: IndexedPlace, houseNumber = ''): PlaceText {
  const name = formatStreetLine(getItem(place.names, 0), houseNumber, place.countryCode);
  const cityLine = [place.postcode, place.city].filter(part => part && part !== name).join(' ');
  const detail = joinLines(formatStreetLine(place.street, place.houseNumber, place.countryCode), cityLine);
  return {name, detail, label: joinLines(name, detail).slice(0, MAX_ADDRESS_LENGTH)};
}
