import {getItem} from '@domain/arrays';
import {ROUTE_PREFERENCES, type Directions} from '@domain/directions';
import {sumKnownTolls} from '@domain/toll';
import {getVehicleProfile} from '@domain/vehicle';
import type {Dependencies} from '../../dependencies';
import {listRoadPoints} from '../../region/repository';
import {calculateTolls} from '../tolls/calculateTolls';
import {getTrafficSnapshot} from '../traffic/trafficSnapshot';
import {estimateFuelCostPerKm, selectCandidate, type Candidate} from './choice/candidate';
import {findAlternatives} from './choice/findAlternatives';
import {isClearlyBetter, planWithCurrentLeg} from './choice/keepCurrentLeg';
import {createDirections} from './directions/createDirections';
import {isServingDrivers} from './driverActivity';
import {findOpenLeg} from './leg/findOpenLeg';
import {getRoadSegments} from './leg/routeLeg';
import {createLegClock, type Itinerary} from './leg/timeline';
import {createEndpoint, createLegQuery, planLegs} from './planLegs';
import {prefetchLegs} from './prefetchLegs';
import {assertNoPolarStop, assertStopCount, assertStopsInRegion, createNoLegalRouteError} from './refusals';
import {getActiveRegion, type RoutingContext} from './routingContext';
import type {RequestStop, RouteRequest, RouteResponse} from './schemas';

// A prefetch verifies each leg twice, which slows an ETA refresh, whose legs are cached. An optimiser's legs are new.
const MAX_SEQUENTIAL_STOP_COUNTS = {default: 25, idleOptimization: 10};

/** Returns the index of the end of a failed leg that is cut off from the main roads of the region. */
async function findIsolatedStopIndex(
  context: RoutingContext,
  itinerary: Itinerary,
  stopIndex: number,
): Promise<number> {
  const mainRoadPoint = getItem(await listRoadPoints(context.dependencies.db, context.region.version), 0);
  const clock = createLegClock(itinerary, []);
  const findLeg = (origin: RequestStop, destination: RequestStop) =>
    findOpenLeg(context, createLegQuery(createEndpoint(origin), createEndpoint(destination), clock));

  if (await findLeg(getItem(itinerary.stops, stopIndex - 1), mainRoadPoint)) return stopIndex;
  return (await findLeg(mainRoadPoint, getItem(itinerary.stops, stopIndex))) ? stopIndex - 1 : stopIndex;
}

async function planFastestCandidate(
  context: RoutingContext,
  itinerary: Itinerary,
  maxSequentialStopCount: number,
): Promise<Candidate> {
  const {stops} = itinerary;
  if (stops.length > maxSequentialStopCount) {
    // Refuses before the searches, which take seconds for many stops.
    await assertStopsInRegion(context.dependencies.routingEngine, context.region, stops);
    await prefetchLegs(context, itinerary);
  }

  const result = await planLegs(context, itinerary);
  if ('legs' in result)
    return {legs: result.legs, preferences: [], directions: createDirections(context, stops, result.legs)};

  await assertStopsInRegion(context.dependencies.routingEngine, context.region, stops);
  throw createNoLegalRouteError(
    stops,
    await findIsolatedStopIndex(context, itinerary, result.unreachableStopIndex),
  );
}

function listChoices(candidates: readonly Candidate[], fuelCostPerKm: number): RouteResponse['alternatives'] {
  const winners = ROUTE_PREFERENCES.map(preference => selectCandidate(candidates, preference, fuelCostPerKm));
  return [...new Set(winners)].map(winner => ({
    ...winner.directions,
    preferences: ROUTE_PREFERENCES.filter((_preference, index) => winners[index] === winner),
  }));
}

async function planCandidates(
  dependencies: Dependencies,
  request: RouteRequest,
  maxSequentialStopCount: number,
) {
  const {stops, hasHazmat, tunnelCode, avoidWaterZones, preference = 'fastest'} = request;
  assertStopCount(stops);
  assertNoPolarStop(stops);
  const [region, traffic] = await Promise.all([
    getActiveRegion(dependencies.db),
    getTrafficSnapshot(dependencies),
  ]);
  const vehicle = getVehicleProfile(request.vehicle);
  const context = {dependencies, region, traffic, vehicle, hazmat: {hasHazmat, tunnelCode, avoidWaterZones}};
  const departAt = request.departAt ?? dependencies.clock.getNow().toISOString();
  const itinerary = {stops, departAt, driverHours: request.driverHours ?? null};
  const fuelCostPerKm = request.fuelCostPerKm ?? estimateFuelCostPerKm(vehicle);

  const fastest = await planFastestCandidate(context, itinerary, maxSequentialStopCount);
  const needsAlternatives = preference !== 'fastest' || request.includeAlternatives;
  const candidates = [
    fastest,
    ...(needsAlternatives ? await findAlternatives(context, itinerary, fastest) : []),
  ];
  const best = selectCandidate(candidates, preference, fuelCostPerKm);
  return {context, itinerary, preference, fuelCostPerKm, candidates, best};
}

/** Returns a verified route, or throws a 422 `ApiError` whose `details.stopIndex` names the stop. */
export async function calculateRoute(
  dependencies: Dependencies,
  request: RouteRequest,
): Promise<RouteResponse> {
  const {context, itinerary, preference, fuelCostPerKm, candidates, best} = await planCandidates(
    dependencies,
    request,
    MAX_SEQUENTIAL_STOP_COUNTS.default,
  );
  const alternatives = request.includeAlternatives ? listChoices(candidates, fuelCostPerKm) : [];

  const current = request.currentLegPolyline
    ? await planWithCurrentLeg(context, itinerary, request.currentLegPolyline, best)
    : null;
  if (current && !isClearlyBetter(best.directions, current, preference, fuelCostPerKm))
    return {...current, alternatives, timeSavedMin: null};

  const timeSavedMin = current ? Math.round(current.durationMin - best.directions.durationMin) : 0;
  return {...best.directions, alternatives, timeSavedMin: timeSavedMin > 0 ? timeSavedMin : null};
}

/** Also returns each leg's toll in EUR, without the vignettes and day rates that the legs share. */
export async function calculateRouteWithLegTolls(
  dependencies: Dependencies,
  request: Omit<RouteRequest, 'includeAlternatives' | 'currentLegPolyline'>,
): Promise<{directions: Directions; legTollCosts: number[]}> {
  const maxSequentialStopCount =
    MAX_SEQUENTIAL_STOP_COUNTS[isServingDrivers() ? 'default' : 'idleOptimization'];
  const {best} = await planCandidates(dependencies, request, maxSequentialStopCount);
  const legTollCosts = best.legs.map(leg => {
    const {tolls} = calculateTolls(dependencies.tariffs, getRoadSegments(leg, 0), request.vehicle);
    return sumKnownTolls(tolls.filter(({kind}) => kind === 'distance' || kind === 'section'));
  });
  return {directions: best.directions, legTollCosts};
}
