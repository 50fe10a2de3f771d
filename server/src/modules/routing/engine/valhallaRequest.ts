import type {LatLon} from '@domain/geometry';
import type {HazmatProfile} from '@domain/hazmat';
import {formatInstant} from '@domain/time';
import {getUtcOffsetMs} from '@domain/timeZone';
import type {VehicleProfile} from '@domain/vehicle';
import {findTimeZone} from '../../geocode/findTimeZone';
import {getTopSpeedKmh} from '../speeds/legalSpeeds';
import {encodeHazmatAsAxleCount} from './hazmatEncoding';

/** A stop farther than this from a road is outside the region. */
export const MAX_SNAP_DISTANCE_M = 1000;

/** An address is never reached from a motorway, a tunnel or a ferry. */
export const ADDRESS_SEARCH_FILTER = {max_road_class: 'trunk', exclude_tunnel: true, exclude_ferry: true};

/** Matches every road, and reports the speed of a car. */
export const UNRESTRICTED_COSTING = {
  costing: 'auto',
  costing_options: {auto: {ignore_access: true, ignore_restrictions: true}},
};

/** Valhalla stores a limit of 4.2 as 4.19. The same truncation lets a vehicle at the limit pass. */
function truncateLikeGraph(value: number): number {
  return Math.floor(Math.fround(Math.fround(value) * 100)) / 100;
}

/** `preferences` are costing options that change the choice among legal roads. */
export function createCosting(vehicle: VehicleProfile, hazmat: HazmatProfile, preferences: object = {}) {
  const options = {
    ...preferences,
    height: truncateLikeGraph(vehicle.heightM),
    width: truncateLikeGraph(vehicle.widthM),
    length: truncateLikeGraph(vehicle.lengthM),
    weight: truncateLikeGraph(vehicle.grossWeightT),
    top_speed: getTopSpeedKmh(vehicle),
    // By default, Valhalla penalizes roads that are faster than top_speed, which is every motorway.
    speed_penalty_factor: 0,
  };
  const isTruck = vehicle.type === 'truck';
  const hasHazmatRules = hazmat.hasHazmat || hazmat.tunnelCode !== null || hazmat.avoidWaterZones;
  if (!isTruck && !hasHazmatRules) return {costing: 'auto', costing_options: {auto: options}};

  const truck = {
    ...options,
    axle_load: truncateLikeGraph(vehicle.axleLoadT),
    axle_count: encodeHazmatAsAxleCount(hazmat),
    hazmat: hazmat.avoidWaterZones,
    // Only truck costing knows hazmat, so a car or van uses it without the rules that address trucks.
    ...(!isTruck && {hgv_no_access_penalty: 0, axle_load: 0.1}),
  };
  return {costing: 'truck', costing_options: {truck}};
}

/** Returns a departure in the local time of `origin`. */
export function createDateTime(origin: LatLon, departureTimeMs: number) {
  const localTimeMs = departureTimeMs + getUtcOffsetMs(departureTimeMs, findTimeZone(origin));
  return {type: 1, value: formatInstant(localTimeMs).slice(0, 'YYYY-MM-DDThh:mm'.length)};
}
