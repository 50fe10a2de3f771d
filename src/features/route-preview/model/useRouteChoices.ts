import {skipToken, useQuery} from '@tanstack/react-query';
import {calculateCost, type Cost} from '@domain/cost';
import type {Directions, RoutePreference} from '@domain/directions';
import {getDriverHours, getInitialDrivenMin} from '@domain/route';
import {calculateSchedule, type Schedule} from '@domain/schedule';
import {getVehicleProfile, type Vehicle} from '@domain/vehicle';
import {useMember} from '@/entities/user/model/member';
import {useApi} from '@/shared/api/useApi';
import {useNow} from '@/shared/lib/useNow';
import type {RouteInput} from './useRouteInput';

export interface RouteChoice {
  /** Every criterion by which this route is the best. */
  preferences: RoutePreference[];
  directions: Directions;
  cost: Cost;
  schedule: Schedule;
}

export function useRouteChoices({start, destination, vehicle, hazmat, isVehicleUnsuitable}: RouteInput) {
  const api = useApi();
  const now = useNow();
  const {fuelPrices} = useMember().team;

  const body = start &&
    destination &&
    vehicle &&
    !isVehicleUnsuitable && {
      stops: [start, destination].map(({lat, lon}) => ({lat, lon})),
      vehicle: getVehicleProfile(vehicle),
      ...hazmat,
      fuelCostPerKm: (vehicle.fuelLPer100 / 100) * fuelPrices[vehicle.fuelType],
      driverHours: getDriverHours(getInitialDrivenMin(vehicle)),
      includeAlternatives: true,
    };

  const {data, error, isLoading, refetch} = useQuery({
    queryKey: ['routeChoices', body],
    queryFn: body ? ({signal}) => api.post('/route', {body, signal}) : skipToken,
  });

  function createChoice(
    {preferences, ...directions}: Directions & Pick<RouteChoice, 'preferences'>,
    routeVehicle: Vehicle,
  ): RouteChoice {
    const stop = {legDurationMin: directions.durationMin, serviceMin: 0, windowStart: null, windowEnd: null};
    return {
      preferences,
      directions,
      cost: calculateCost({
        ...directions,
        fuelLPer100: routeVehicle.fuelLPer100,
        fuelPrice: fuelPrices[routeVehicle.fuelType],
      }),
      schedule: calculateSchedule(
        now.toISOString(),
        [stop],
        getDriverHours(getInitialDrivenMin(routeVehicle)),
      ),
    };
  }

  const choices =
    data && vehicle ? data.alternatives.map(alternative => createChoice(alternative, vehicle)) : [];
  return {choices, error, isLoading, retry: () => void refetch()};
}
