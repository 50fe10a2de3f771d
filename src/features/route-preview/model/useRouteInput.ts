import {useEffect, useState} from 'react';
import {NO_HAZMAT, type HazmatProfile} from '@domain/hazmat';
import {getRouteHazmatProfile} from '@domain/route';
import {useOrdersById} from '@/entities/order/model/useOrders';
import type {NamedPlace} from '@/entities/place/model/namedPlace';
import {useCurrentPlace} from '@/entities/place/model/useCurrentPlace';
import {useAssignedRoutes} from '@/entities/route/model/useRoutes';
import {useFleet} from '@/entities/vehicle/model/useFleet';

export type RouteEnd = 'start' | 'destination';

/** Holds what the user chooses: both ends of the route, the vehicle and the load. */
export function useRouteInput() {
  const fleet = useFleet();
  const {findCurrentPlace, locationStatus} = useCurrentPlace();
  const [currentPlace, setCurrentPlace] = useState<NamedPlace | null>(null);
  const [selectedPlaces, setSelectedPlaces] = useState<Partial<Record<RouteEnd, NamedPlace>>>({});

  // A side trip during an active route is made with that route's vehicle and dangerous goods.
  const ordersById = useOrdersById();
  const activeRoute = useAssignedRoutes().find(route => route.status === 'active');
  const [vehicleId, selectVehicle] = useState(activeRoute?.vehicleId);
  const [tunnelCode, selectTunnelCode] = useState(
    activeRoute ? getRouteHazmatProfile(activeRoute, ordersById).tunnelCode : null,
  );

  useEffect(() => {
    void findCurrentPlace().then(setCurrentPlace);
  }, [findCurrentPlace]);

  const vehicle = fleet.vehicles?.find(({id}) => id === vehicleId) ?? fleet.defaultVehicle;
  const hazmat: HazmatProfile = tunnelCode ? {hasHazmat: true, tunnelCode, avoidWaterZones: true} : NO_HAZMAT;

  return {
    fleet,
    locationStatus,
    start: selectedPlaces.start ?? currentPlace,
    destination: selectedPlaces.destination ?? null,
    vehicle,
    hazmat,
    isVehicleUnsuitable: hazmat.hasHazmat && vehicle?.hazmatCapable === false,
    selectPlace: (end: RouteEnd, place: NamedPlace) =>
      setSelectedPlaces(places => ({...places, [end]: place})),
    selectVehicle,
    selectTunnelCode,
  };
}

export type RouteInput = ReturnType<typeof useRouteInput>;
