import {useState} from 'react';
import type {FuelStation} from '@domain/fuelStation';
import type {Route} from '@domain/route';
import {useRouteVehicle} from '@/entities/route/model/useRoutes';
import {useFuelSearch} from './useFuelSearch';

type SortOrder = 'price' | 'distance';

/** The station whose pin was pressed comes first, because its row may otherwise be out of view. */
function sortStations(stationsByPrice: FuelStation[], sortOrder: SortOrder, pinStationId: string | null) {
  const stations = [...stationsByPrice];
  if (sortOrder === 'distance') stations.sort((first, second) => first.distanceKm - second.distanceKm);
  return [
    ...stations.filter(({id}) => id === pinStationId),
    ...stations.filter(({id}) => id !== pinStationId),
  ];
}

export function useFuelStations(route: Route) {
  const {data, error, isFetching, refetch} = useFuelSearch(route.id);
  const vehicle = useRouteVehicle(route);
  const [sortOrder, setSortOrder] = useState<SortOrder>('price');
  const [selectedStationId, selectStation] = useState<string | null>(null);
  const [pinStationId, setPinStationId] = useState<string | null>(null);

  const stations = sortStations(data?.stations ?? [], sortOrder, pinStationId);
  const fuelType = data?.fuelType ?? vehicle?.fuelType ?? 'diesel';
  const prices = stations.flatMap(station => station.prices[fuelType] ?? []);

  function toggleSortOrder() {
    setSortOrder(sortOrder === 'price' ? 'distance' : 'price');
    selectStation(null);
    setPinStationId(null);
  }

  function selectPin(markerId: string) {
    if (!stations.some(station => station.id === markerId)) return;
    selectStation(markerId);
    setPinStationId(markerId);
  }

  return {
    stations,
    fuelType,
    sortOrder,
    polyline: data?.polyline,
    /** Null when there is nothing to compare. */
    lowestPrice: prices.length > 1 ? Math.min(...prices) : null,
    selectedStation: stations.find(station => station.id === selectedStationId) ?? stations[0],
    isLoading: isFetching && !data,
    error: data ? null : error,
    selectStation,
    selectPin,
    toggleSortOrder,
    retry: () => void refetch(),
  };
}

export type FuelStationsModel = ReturnType<typeof useFuelStations>;
