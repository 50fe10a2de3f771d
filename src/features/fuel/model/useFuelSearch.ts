import {useQuery} from '@tanstack/react-query';
import {getReliableHeadingDeg} from '@domain/guidance/signal';
import {useApi} from '@/shared/api/useApi';
import {useServices} from '@/shared/services/services';

/** Requests the stations ahead of the phone's position, or along all remaining legs without a fix. */
export function useFuelSearch(routeId: string) {
  const api = useApi();
  const {location, permissions} = useServices();

  return useQuery({
    queryKey: ['fuelSearch', routeId],
    async queryFn({signal}) {
      const fix = (await permissions.isGranted('location')) ? await location.getCurrentFix() : null;
      const position = fix && {
        lat: fix.lat,
        lon: fix.lon,
        headingDeg: getReliableHeadingDeg(fix) ?? undefined,
      };
      return api.get('/fuel', {query: {routeId, ...position}, signal});
    },
  });
}
