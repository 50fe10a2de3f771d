import {useEffect, useState} from 'react';
import {NO_HAZMAT, type HazmatProfile, type TunnelCode} from '@domain/hazmat';
import {useOrdersById} from '@/entities/order/model/useOrders';
import type {NamedPlace} from '@/entities/place/model/namedPlace';
import {useCurrentPlace} from '@/entities/place/model/useCurrentPlace';
import {useRoutes} from '@/entities/route/model/useRoutes';
import {useMember} from '@/entities/user/model/member';
import {useFleet} from '@/entities/vehicle/model/useFleet';
import {getTripDefaults} from './tripDefaults';

export type RouteEnd = 'start' | 'destination';

/** Holds what the user chooses: both ends of the route, the vehicle and the load. */
export function useRouteInput() {
  const fleet = useFleet();
  const {findCurrentPlace, locationStatus} = useCurrentPlace();
  const [currentPlace, setCurrentPlace] = useState<NamedPlace | null>(null);
  const [selectedPlaces, setSelectedPlaces] = useState<Partial<Record<RouteEnd, NamedPlace>>>({});

  const defaults = getTripDefaults(useRoutes(), useOrdersById(), useMember().user.id);
  const [vehicleId, selectVehicle] = useState(defaults.vehicleId);
  const [selectedTunnelCode, selectTunnelCode] = useState<TunnelCode | null>();

  useEffect(() => {
    void findCurrentPlace().then(setCurrentPlace);
  }, [findCurrentPlace]);

  const vehicle = fleet.vehicles?.find(({id}) => id === vehicleId) ?? fleet.defaultVehicle;
  const defaultTunnelCode = vehicle?.id === defaults.vehicleId ? defaults.tunnelCode : null;
  const tunnelCode = selectedTunnelCode === undefined ? defaultTunnelCode : selectedTunnelCode;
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
