export interface LatLon {
  lat: number;
  lon: number;
}

interface SegmentProjection {
  point: LatLon;
  /** Position of `point` on the segment, from 0 at its start to 1 at its end. */
  fraction: number;
  distanceM: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function getMetersPerLonDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the great-circle distance. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat * sinHalfLat + cosProduct * sinHalfLon * sinHalfLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the bearing clockwise from north in [0, 360). Planar, so intended for nearby points. */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  const eastM = (to.lon - from.lon) * getMetersPerLonDegree(from.lat);
  const northM = (to.lat - from.lat) * METERS_PER_DEGREE;
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the rotation between two bearings in [-180, 180); positive is clockwise. */
export function getTurnAngleDeg(fromBearingDeg: number, toBearingDeg: number): number {
  return ((((toBearingDeg - fromBearingDeg) % 360) + 540) % 360) - 180;
}

/** Returns the point at `distanceM` from `origin`. Planar, so intended for short distances. */
export function translatePoint(origin: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return {
    lat: origin.lat + (Math.cos(bearingRad) * distanceM) / METERS_PER_DEGREE,
    lon: origin.lon + (Math.sin(bearingRad) * distanceM) / getMetersPerLonDegree(origin.lat),
  };
}

export function interpolatePoint(start: LatLon, end: LatLon, fraction: number): LatLon {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
  };
}

/** Returns the point of the segment from `start` to `end` that is nearest to `point`. */
export function projectOntoSegment(point: LatLon, start: LatLon, end: LatLon): SegmentProjection {
  const metersPerLonDegree = getMetersPerLonDegree(point.lat);
  const segmentX = (end.lon - start.lon) * metersPerLonDegree;
  const segmentY = (end.lat - start.lat) * METERS_PER_DEGREE;
  const pointX = (point.lon - start.lon) * metersPerLonDegree;
  const pointY = (point.lat - start.lat) * METERS_PER_DEGREE;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const unclampedFraction = squaredLength === 0 ? 0 : (pointX * segmentX + pointY * segmentY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, unclampedFraction));
  const errorX = pointX - segmentX * fraction;
  const errorY = pointY - segmentY * fraction;
  return {
    point: interpolatePoint(start, end, fraction),
    fraction,
    distanceM: Math.sqrt(errorX * errorX + errorY * errorY),
  };
}
