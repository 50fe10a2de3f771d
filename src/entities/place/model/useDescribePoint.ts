import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {LatLon} from '@domain/geometry';
import {useApi} from '@/shared/api/useApi';
import {useServices} from '@/shared/services/services';
import {convertToPlace, type NamedPlace} from './namedPlace';

// The point is usable without its address, so a weak signal must not delay it for long.
const REVERSE_GEOCODE_TIMEOUT_MS = 4000;

/** Returns a function that names a point. Without the server, it uses a generic name and the phone's zone. */
export function useDescribePoint() {
  const {t} = useTranslation();
  const api = useApi();
  const {system} = useServices();

  return useCallback(
    async ({lat, lon}: LatLon): Promise<NamedPlace> => {
      const fallbackName = t('place.mapPoint');
      try {
        const result = await api.get('/geocode/reverse', {
          query: {lat, lon},
          timeout: REVERSE_GEOCODE_TIMEOUT_MS,
        });
        return convertToPlace(result, fallbackName);
      } catch {
        return {
          lat,
          lon,
          address: fallbackName,
          name: fallbackName,
          detail: '',
          timeZone: system.getTimeZone(),
        };
      }
    },
    [api, system, t],
  );
}
