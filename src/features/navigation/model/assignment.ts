import {getProfileKey, isSameStop} from '@domain/guidance/itinerary';
import type {HazmatProfile} from '@domain/hazmat';
import type {Route} from '@domain/route';
import {isStopOpen, type RouteStop} from '@domain/stop';
import type {Vehicle} from '@domain/vehicle';
import type {Notice} from './guidanceStore';

/** What the driver has to do. A dispatcher can change it at any time. */
export interface Assignment {
  route: Route;
  vehicle: Vehicle;
  hazmat: HazmatProfile;
  profileKey: string;
  openStops: RouteStop[];
}

export function createAssignment(route: Route, vehicle: Vehicle, hazmat: HazmatProfile): Assignment {
  return {
    route,
    vehicle,
    hazmat,
    profileKey: getProfileKey(vehicle, hazmat),
    openStops: route.stops.filter(isStopOpen),
  };
}

/** Omits the ETAs, which guidance itself reports. */
export function serializeAssignment({route, profileKey, openStops}: Assignment): string {
  const stops = openStops.map(stop => [stop.id, stop.lat, stop.lon, stop.windowStart, stop.serviceMin]);
  return JSON.stringify([profileKey, route.preference, stops]);
}

/** Returns null for a change that needs no explanation, such as a finished stop or the driver's own fuel stop. */
export function getChangeNotice(previous: Assignment, next: Assignment): Notice | null {
  if (previous.profileKey !== next.profileKey) return {type: 'profile_changed'};
  const previousStops = previous.route.stops.filter(({kind}) => kind !== 'fuel');
  const stops = next.route.stops.filter(({kind}) => kind !== 'fuel');
  const hasSameStops =
    stops.length === previousStops.length &&
    stops.every((stop, index) => isSameStop(previousStops[index], stop));
  return hasSameStops ? null : {type: 'stops_changed'};
}
