import {useQuery} from '@tanstack/react-query';
import {PERSISTED_QUERY_OPTIONS} from '@/shared/api/queryClient';
import {useApi} from '@/shared/api/useApi';

export const FLEET_QUERY_KEY = ['fleet'];

/** Returns the team's vehicles. `vehicles` is undefined until they load from storage or from the server. */
export function useFleet() {
  const api = useApi();
  const {data, error, refetch} = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: FLEET_QUERY_KEY,
    queryFn: ({signal}) => api.get('/vehicles', {signal}),
  });

  const vehicles = data?.vehicles;
  // Among several vehicles none is assumed: a route for the wrong one could lead under a low bridge.
  const onlyVehicle = vehicles?.length === 1 ? vehicles[0] : undefined;
  const defaultVehicle =
    vehicles?.find(vehicle => vehicle.id === data?.defaultVehicleId) ?? onlyVehicle ?? null;

  return {vehicles, defaultVehicle, error, reload: () => void refetch()};
}
