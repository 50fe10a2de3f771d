import {interpolatePoint} from '@domain/geometry';
import {getVehiclePreset} from '@domain/vehiclePresets';
import {TEST_NOW} from '../../../test/factories/time';
import {calculateTolls} from '../../src/modules/tolls/calculateTolls';
import {loadTariffs} from '../../src/modules/tolls/tariffs';

export const TRUCK = getVehiclePreset('semiTrailer');
export const RIGID_TRUCK = getVehiclePreset('rigid18');
export const VAN = getVehiclePreset('van');
export const CAR = getVehiclePreset('car');
export const TARIFFS = loadTariffs();

const DRIVING_MS_PER_METER = 45;

/**
 * Joins `roads` to a route driven at 80 km/h. A road is 100 km of motorway by default, outside every corridor.
 * `from` and `to` are `[lat, lon]`, and `at` sets the clock.
 */
export function buildSegments(...roads) {
  const segments = [];
  let offsetM = 0;
  let passageTimeMs = Date.parse(TEST_NOW);
  for (const {km = 100, from = [0, 0], to = from, at, segmentCount = 1, ...fields} of roads) {
    const [start, end] = [from, to].map(([lat, lon]) => ({lat, lon}));
    const lengthM = (km * 1000) / segmentCount;
    if (at) passageTimeMs = Date.parse(at);
    for (let index = 0; index < segmentCount; index++) {
      segments.push({
        offsetM,
        lengthM,
        start: interpolatePoint(start, end, index / segmentCount),
        end: interpolatePoint(start, end, (index + 1) / segmentCount),
        passageTimeMs,
        roadClass: 'motorway',
        isFerry: false,
        name: null,
        tags: {},
        ...fields,
      });
      offsetM += lengthM;
      passageTimeMs += lengthM * DRIVING_MS_PER_METER;
    }
  }
  return segments;
}

export function reverseRoad(road) {
  return {...road, from: road.to, to: road.from};
}

export function getTolls(vehicle, ...roads) {
  return calculateTolls(TARIFFS, buildSegments(...roads), vehicle).tolls;
}

export function getAmounts(vehicle, ...roads) {
  return getTolls(vehicle, ...roads).map(toll => toll.amount);
}
