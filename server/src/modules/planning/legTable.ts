import {getItem, sumBy} from '@domain/arrays';
import type {Leg} from '@domain/directions';
import type {LatLon} from '@domain/geometry';
import {getRouteHazmatProfile} from '@domain/route';
import {isStopOpen} from '@domain/stop';
import {getVehicleProfile} from '@domain/vehicle';
import type {Dependencies} from '../../dependencies';
import type {PlanInput} from '../routes/calculatePlan';
import {calculateMatrix, type TravelMatrix} from '../routing/calculateMatrix';
import type {PricedTour} from './priceTour';
import {nameRefusedStop} from './refusals';
import {findOrigin} from './remainingTour';

export type LegFigures = Pick<Leg, 'distanceKm' | 'durationMin'> & {tollCost: number};

interface LegEntry {
  matrix: Omit<LegFigures, 'tollCost'>;
  /** False when `matrix` holds substitutes, because the matrix has no path. */
  hasPath: boolean;
  /** Set once the leg has been part of a plan. */
  exact: LegFigures | null;
}

/** What is known about the leg between each two locations. Stops at one address share their entries. */
export interface LegTable {
  indexesByLocation: Map<string, number>;
  entries: LegEntry[][];
}

/** Converts the matrix's figures into an estimate for a leg that no plan has contained yet. */
export interface Calibration {
  distanceFactor: number;
  durationFactor: number;
  tollCostPerKm: number;
}

/** The matrix misses some paths that a route finds, so a leg without a path is unattractive instead of forbidden. */
const MISSING_LEG_DISTANCE_FACTOR = 10;

function getLocationKey({lat, lon}: LatLon): string {
  return `${lat},${lon}`;
}

function createEntries({distancesKm, durationsMin}: TravelMatrix): LegEntry[][] {
  const getMaximum = (rows: (number | null)[][]) => Math.max(...rows.flat().map(value => value ?? 0));
  const missingDistanceKm = MISSING_LEG_DISTANCE_FACTOR * getMaximum(distancesKm);
  const missingDurationMin = getMaximum(durationsMin);
  return distancesKm.map((row, fromIndex) =>
    row.map((distanceKm, toIndex) => ({
      matrix: {
        distanceKm: distanceKm ?? missingDistanceKm,
        durationMin: durationsMin[fromIndex]?.[toIndex] ?? missingDurationMin,
      },
      exact: fromIndex === toIndex ? {distanceKm: 0, durationMin: 0, tollCost: 0} : null,
      hasPath: distanceKm !== null,
    })),
  );
}

export async function loadLegTable(dependencies: Dependencies, input: PlanInput): Promise<LegTable> {
  const {fields, stops, orders, vehicle} = input;
  const tourPoints = [findOrigin(input), ...stops.filter(isStopOpen)];
  const tourKeys = tourPoints.map(getLocationKey);
  const points = tourPoints.filter((point, index) => tourKeys.indexOf(getLocationKey(point)) === index);

  const hazmat = getRouteHazmatProfile({...fields, stops}, orders);
  const matrix = await nameRefusedStop(
    calculateMatrix(dependencies, {points, vehicle: getVehicleProfile(vehicle), hazmat}),
    points.map(point => point.id),
  );
  const indexesByLocation = new Map(points.map((point, index) => [getLocationKey(point), index]));
  return {indexesByLocation, entries: createEntries(matrix)};
}

function findEntry({indexesByLocation, entries}: LegTable, from: LatLon, to: LatLon): LegEntry | undefined {
  return entries[indexesByLocation.get(getLocationKey(from)) ?? -1]?.[
    indexesByLocation.get(getLocationKey(to)) ?? -1
  ];
}

export function recordExactLegs(table: LegTable, {plan, legTollCosts}: PricedTour): void {
  plan.directions.legs.forEach(({distanceKm, durationMin}, index) => {
    const entry = findEntry(table, getItem(plan.points, index), getItem(plan.points, index + 1));
    if (entry) entry.exact = {distanceKm, durationMin, tollCost: getItem(legTollCosts, index)};
  });
}

/** Compares the exact legs with the matrix, which knows no tolls, traffic or legal speeds. */
export function measureCalibration({entries}: LegTable): Calibration {
  const samples = entries
    .flat()
    .flatMap(({matrix, exact, hasPath}) => (exact && hasPath ? {matrix, exact} : []));
  const matrixDistanceKm = sumBy(samples, ({matrix}) => matrix.distanceKm);
  const matrixDurationMin = sumBy(samples, ({matrix}) => matrix.durationMin);
  if (matrixDistanceKm === 0 || matrixDurationMin === 0)
    return {distanceFactor: 1, durationFactor: 1, tollCostPerKm: 0};
  return {
    distanceFactor: sumBy(samples, ({exact}) => exact.distanceKm) / matrixDistanceKm,
    durationFactor: sumBy(samples, ({exact}) => exact.durationMin) / matrixDurationMin,
    tollCostPerKm: sumBy(samples, ({exact}) => exact.tollCost) / matrixDistanceKm,
  };
}

export function estimateLeg(table: LegTable, calibration: Calibration, from: LatLon, to: LatLon): LegFigures {
  const entry = findEntry(table, from, to);
  if (!entry) throw new RangeError(`table has no leg from ${getLocationKey(from)} to ${getLocationKey(to)}`);
  const {distanceKm, durationMin} = entry.matrix;
  return (
    entry.exact ?? {
      distanceKm: distanceKm * calibration.distanceFactor,
      durationMin: durationMin * calibration.durationFactor,
      tollCost: distanceKm * calibration.tollCostPerKm,
    }
  );
}
