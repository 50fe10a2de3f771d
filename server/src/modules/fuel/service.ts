import {sumBy} from '@domain/arrays';
import type {FuelStation} from '@domain/fuelStation';
import {measureLine} from '@domain/measuredLine';
import {decodePolyline, encodePolyline} from '@domain/polyline';
import type {FuelPriceQuote, Route} from '@domain/route';
import type {FuelType, Vehicle} from '@domain/vehicle';
import type {Dependencies} from '../../dependencies';
import {ApiError} from '../../http/apiError';
import {getMinUpdatedAt} from './prices/priceReport';
import {listStationsInAreas, type RegionStation} from './repository';
import type {FuelSearch} from './schemas';
import {createCorridor, type Corridor} from './search/corridor';
import {createDirectionsFinder} from './search/findDirections';
import {measureDetours, type MeasuredVisit} from './search/measureDetours';
import {listRemainingLegs, type VehiclePosition} from './search/remainingLegs';
import {comparePrices, selectVisits} from './search/selectVisits';
import {isStationSuitable} from './search/suitability';

// A later visit to a station replaces an earlier one only if it saves at least this much.
const MIN_SAVING_MIN = 1;

async function listSuitableStations(
  {db, clock}: Dependencies,
  corridors: readonly Corridor[],
  vehicle: Vehicle,
): Promise<RegionStation[]> {
  const areas = corridors.flatMap(corridor => corridor.areas);
  const stations = await listStationsInAreas(db, areas, vehicle.fuelType, getMinUpdatedAt(clock.getNow()));
  return stations.filter(station => isStationSuitable(station, vehicle));
}

function selectBestVisits(visits: readonly MeasuredVisit[]): MeasuredVisit[] {
  const visitsByStationId = new Map<string, MeasuredVisit>();
  for (const visit of visits.toSorted((first, second) => first.distanceKm - second.distanceKm)) {
    const earlierVisit = visitsByStationId.get(visit.station.id);
    if (!earlierVisit || earlierVisit.detourMin - visit.detourMin >= MIN_SAVING_MIN)
      visitsByStationId.set(visit.station.id, visit);
  }
  return [...visitsByStationId.values()];
}

async function describeVisit(
  {geocoder}: Dependencies,
  {station, leg, distanceKm, detourKm, detourMin}: MeasuredVisit,
  fuelType: FuelType,
): Promise<FuelStation> {
  const {id, name, lat, lon, price, updatedAt} = station;
  const {label: address, timeZone} = await geocoder.describePoint({lat, lon});
  const place = {name, address, lat, lon, timeZone};
  const prices = price === null ? {} : {[fuelType]: price};
  return {id, ...place, prices, updatedAt, distanceKm, detourKm, detourMin, beforeStopId: leg.stop.id};
}

/** Lists the reachable stations along the rest of `route`, by price and then by detour. */
export async function searchStationsAhead(
  dependencies: Dependencies,
  route: Route,
  position: VehiclePosition | null,
): Promise<FuelSearch> {
  const {plan} = route;
  if (!plan) throw new ApiError(409, 'route_not_planned', `routeId ${route.id} has no plan`);
  const {fuelType} = plan.vehicle;

  const remainingLegs = await listRemainingLegs(dependencies, {...route, plan}, position);
  const legs = remainingLegs.map((leg, index) => ({
    ...leg,
    corridor: createCorridor(leg.line),
    startOffsetM: sumBy(remainingLegs.slice(0, index), ({line}) => line.lengthM),
  }));
  const corridors = legs.map(leg => leg.corridor);
  const stations = await listSuitableStations(dependencies, corridors, plan.vehicle);
  const findDirections = createDirectionsFinder(dependencies, plan, 'fastest');
  const visits = selectBestVisits(await measureDetours(findDirections, selectVisits(stations, legs))).sort(
    (first, second) => comparePrices(first.station, second.station) || first.detourKm - second.detourKm,
  );

  return {
    stations: await Promise.all(visits.map(visit => describeVisit(dependencies, visit, fuelType))),
    fuelType,
    polyline: encodePolyline(legs.flatMap(leg => leg.line.points)),
  };
}

/** Returns the lowest fresh price in the corridor of `polyline`. Calls no routing engine. */
export async function findCheapestPrice(
  dependencies: Dependencies,
  polyline: string,
  vehicle: Vehicle,
): Promise<FuelPriceQuote | null> {
  const corridor = createCorridor(measureLine(decodePolyline(polyline)));
  const stations = await listSuitableStations(dependencies, [corridor], vehicle);
  const cheapest = stations.sort(comparePrices).find(station => corridor.projectPoint(station));
  if (!cheapest?.price || !cheapest.updatedAt) return null;
  return {price: cheapest.price, station: {name: cheapest.name, updatedAt: cheapest.updatedAt}};
}
