import type {LatLon} from './geometry';

// Google's encoded polyline format with six decimal digits, as Valhalla emits it.
const PRECISION_FACTOR = 1e6;
const CHARACTER_OFFSET = 63;
const CHUNK_BIT_COUNT = 5;
const CHUNK_MASK = 0x1f;
const CONTINUATION_BIT = 0x20;

function encodeDelta(delta: number): string {
  let remainder = delta < 0 ? ~(delta << 1) : delta << 1;
  let encoded = '';
  while (remainder >= CONTINUATION_BIT) {
    encoded += String.fromCharCode((CONTINUATION_BIT | (remainder & CHUNK_MASK)) + CHARACTER_OFFSET);
    remainder >>= CHUNK_BIT_COUNT;
  }
  return encoded + String.fromCharCode(remainder + CHARACTER_OFFSET);
}

export function encodePolyline(points: readonly LatLon[]): string {
  let polyline = '';
  let previousLat = 0;
  let previousLon = 0;
  for (const point of points) {
    const lat = Math.round(point.lat * PRECISION_FACTOR);
    const lon = Math.round(point.lon * PRECISION_FACTOR);
    polyline += encodeDelta(lat - previousLat) + encodeDelta(lon - previousLon);
    previousLat = lat;
    previousLon = lon;
  }
  return polyline;
}

export function decodePolyline(polyline: string): LatLon[] {
  let index = 0;

  function readDelta(): number {
    let value = 0;
    let shift = 0;
    let chunk;
    do {
      chunk = polyline.charCodeAt(index++) - CHARACTER_OFFSET;
      value |= (chunk & CHUNK_MASK) << shift;
      shift += CHUNK_BIT_COUNT;
    } while (chunk >= CONTINUATION_BIT);
    return value & 1 ? ~(value >> 1) : value >> 1;
  }

  const points: LatLon[] = [];
  let lat = 0;
  let lon = 0;
  while (index < polyline.length) {
    lat += readDelta();
    lon += readDelta();
    points.push({lat: lat / PRECISION_FACTOR, lon: lon / PRECISION_FACTOR});
  }
  return points;
}
