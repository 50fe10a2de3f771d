import {useState} from 'react';
import type {Route} from '@domain/route';
import {useRouteVehicle} from '@/entities/route/model/useRoutes';
import {useFuelSearch} from './useFuelSearch';

export function useFuelStations(route: Route) {
  const {data, error, isFetching, refetch} = useFuelSearch(route.id);
  const vehicle = useRouteVehicle(route);
  const [sortOrder, setSortOrder] = useState<'price' | 'distance'>('price');
  const [selectedStationId, selectStation] = useState<string | null>(null);

  // The server sorts by price.
  const stations = [...(data?.stations ?? [])];
  if (sortOrder === 'distance') stations.sort((first, second) => first.distanceKm - second.distanceKm);

  const fuelType = data?.fuelType ?? vehicle?.fuelType ?? 'diesel';
  const prices = stations.flatMap(station => station.prices[fuelType] ?? []);

  function toggleSortOrder() {
    setSortOrder(sortOrder === 'price' ? 'distance' : 'price');
    selectStation(null);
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
    toggleSortOrder,
    retry: () => void refetch(),
  };
}

export type FuelStationsModel = ReturnType<typeof useFuelStations>;
