import {getBearingDeg, getDistanceM, getTurnAngleDeg, interpolatePoint, type LatLon} from '@domain/geometry';
import {getPointAtOffset, type MeasuredLine} from '@domain/measuredLine';
import type {MapVehicle} from '@/shared/map/mapTypes';

/** What one frame shows of the vehicle. */
export interface VehiclePose {
  point: LatLon;
  headingDeg: number;
  zoom: number;
  /** Null when the vehicle is off the route. */
  routePosition: {line: MeasuredLine; offsetM: number} | null;
}

const STANDSTILL_ZOOM = 16.9;
const MOTORWAY_ZOOM = 15.4;
const MOTORWAY_SPEED_MPS = 25;
// Share of the difference to the speed's zoom that one fix applies, so that noise in the speed is not visible.
const ZOOM_SMOOTHING_FACTOR = 0.3;
// After a reroute, a fix and the line that its offset refers to arrive in separate messages.
const MAX_OFFSET_ERROR_M = 100;
const BEARING_RADIUS_M = 15;

export function interpolateNumber(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function interpolateBearing(startDeg: number, endDeg: number, fraction: number): number {
  return (startDeg + getTurnAngleDeg(startDeg, endDeg) * fraction + 360) % 360;
}

function getZoom(speedMps: number, currentZoom: number | undefined): number {
  const zoom = interpolateNumber(STANDSTILL_ZOOM, MOTORWAY_ZOOM, Math.min(1, speedMps / MOTORWAY_SPEED_MPS));
  return interpolateNumber(currentZoom ?? zoom, zoom, ZOOM_SMOOTHING_FACTOR);
}

/** Averages over the short segments at junctions. Returns null where the route reverses. */
function findRoadBearingDeg(line: MeasuredLine, offsetM: number): number | null {
  const behind = getPointAtOffset(line, offsetM - BEARING_RADIUS_M);
  const ahead = getPointAtOffset(line, offsetM + BEARING_RADIUS_M);
  return getDistanceM(behind, ahead) < BEARING_RADIUS_M / 2 ? null : getBearingDeg(behind, ahead);
}

/** Returns the pose `leadTimeMs` after the fix, so that an animation of that duration does not lag the vehicle. */
export function predictPose(
  vehicle: MapVehicle,
  line: MeasuredLine | undefined,
  leadTimeMs: number,
  currentZoom?: number,
): VehiclePose {
  const {lat, lon, headingDeg, speedMps} = vehicle;
  const zoom = getZoom(speedMps, currentZoom);
  if (
    !line ||
    vehicle.offsetM === null ||
    getDistanceM(vehicle, getPointAtOffset(line, vehicle.offsetM)) > MAX_OFFSET_ERROR_M
  )
    return {point: {lat, lon}, headingDeg, zoom, routePosition: null};

  const offsetM = Math.min(line.lengthM, vehicle.offsetM + (speedMps * leadTimeMs) / 1000);
  return {
    point: getPointAtOffset(line, offsetM),
    headingDeg: findRoadBearingDeg(line, offsetM) ?? headingDeg,
    zoom,
    routePosition: {line, offsetM},
  };
}

/** Moves along the road when both poses are on the same line, and straight otherwise. */
export function interpolatePose(start: VehiclePose, end: VehiclePose, fraction: number): VehiclePose {
  const headingDeg = interpolateBearing(start.headingDeg, end.headingDeg, fraction);
  const zoom = interpolateNumber(start.zoom, end.zoom, fraction);
  if (!end.routePosition || start.routePosition?.line !== end.routePosition.line)
    return {...end, headingDeg, zoom, point: interpolatePoint(start.point, end.point, fraction)};

  const {line} = end.routePosition;
  const offsetM = interpolateNumber(start.routePosition.offsetM, end.routePosition.offsetM, fraction);
  return {point: getPointAtOffset(line, offsetM), headingDeg, zoom, routePosition: {line, offsetM}};
}

export function hasVisibleDifference(start: VehiclePose, end: VehiclePose): boolean {
  return (
    getDistanceM(start.point, end.point) > 0.3 ||
    Math.abs(getTurnAngleDeg(start.headingDeg, end.headingDeg)) > 1 ||
    Math.abs(start.zoom - end.zoom) > 0.05
  );
}
