import {useQuery} from '@tanstack/react-query';
import type {LatLon} from '@domain/geometry';
import {useServices} from '@/shared/services/services';

/** Returns the phone's position if the permission is already granted. Shows no prompt. */
export function useKnownPosition(): LatLon | null {
  const {location, permissions} = useServices();
  const {data} = useQuery({
    queryKey: ['knownPosition'],
    async queryFn() {
      const fix = (await permissions.isGranted('location')) ? await location.getCurrentFix() : null;
      return fix && {lat: fix.lat, lon: fix.lon};
    },
  });
  return data ?? null;
}
