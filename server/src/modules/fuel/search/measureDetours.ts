import pLimit from 'p-limit';
import {getItem} from '@domain/arrays';
import type {LatLon} from '@domain/geometry';
import {getBearingAtOffsetDeg, getPointAtOffset, type MeasuredLine} from '@domain/measuredLine';
import type {Dependencies} from '../../../dependencies';
import {groupItems} from '../../../grouping';
import {EngineRefusalError} from '../../routing/engine/routingEngine';
import {createCosting} from '../../routing/engine/valhallaRequest';
import {createLocation} from '../../routing/leg/legRequest';
import {getActiveRegion, type RoutingProfile} from '../../routing/routingContext';
import type {Visit} from './selectVisits';

export interface MeasuredVisit extends Visit {
  distanceKm: number;
  detourKm: number;
  detourMin: number;
}

/** In kilometres and seconds. */
interface Summary {
  length: number;
  time: number;
}

interface Trip {
  summary: Summary;
  legs: {summary: Summary}[];
}

/** Resolves to null when no path connects the locations. */
type TripRequester = (locations: object[]) => Promise<Trip | null>;

const SECTION_LENGTH_M = 20_000;
// Reaches the motorway junctions before and after a station.
const DETOUR_MARGIN_M = 20_000;
// A station that is farther from every road that the vehicle may use is unreachable.
const MAX_ACCESS_DISTANCE_M = 75;
// Keeps a single list from filling the engine's queue.
const MAX_PARALLEL_SEARCH_COUNT = 4;

/** As in a route, the vehicle leaves the station in the direction in which it arrived. */
function createStationLocation({lat, lon}: LatLon): object {
  return {
    ...createLocation({lat, lon, snapMode: 'address', radiusM: 0}),
    type: 'break_through',
    search_cutoff: MAX_ACCESS_DISTANCE_M,
  };
}

/** The heading selects the carriageway. The stop at the end of the leg can be approached from either side. */
function createLegLocation(line: MeasuredLine, offsetM: number): object {
  const headingDeg = offsetM < line.lengthM ? getBearingAtOffsetDeg(line, offsetM) : null;
  const point = getPointAtOffset(line, offsetM);
  return {...createLocation({...point, headingDeg, snapMode: 'nearest', radiusM: 0}), radius: 0};
}

/** Compares the route with paths that leave it before the section, pass a station and rejoin it afterwards. */
async function measureSection(requestTrip: TripRequester, visits: Visit[]): Promise<MeasuredVisit[]> {
  const {line, startOffsetM} = getItem(visits, 0).leg;
  const offsetsM = visits.map(visit => visit.offsetM);
  const exitOffsetM = Math.max(0, Math.min(...offsetsM) - DETOUR_MARGIN_M);
  const rejoinOffsetM = Math.min(line.lengthM, Math.max(...offsetsM) + DETOUR_MARGIN_M);
  const exitLocation = createLegLocation(line, exitOffsetM);
  const rejoinLocation = createLegLocation(line, rejoinOffsetM);

  const [directTrip, ...trips] = await Promise.all([
    requestTrip([exitLocation, rejoinLocation]),
    ...visits.map(visit => requestTrip([exitLocation, createStationLocation(visit.station), rejoinLocation])),
  ]);
  const directTimeS = directTrip?.summary.time ?? 0;
  const directDistanceKm = (rejoinOffsetM - exitOffsetM) / 1000;

  return visits.flatMap((visit, index) => {
    const trip = trips[index];
    if (!trip) return [];
    return {
      ...visit,
      distanceKm: (startOffsetM + exitOffsetM) / 1000 + getItem(trip.legs, 0).summary.length,
      detourKm: Math.max(0, trip.summary.length - directDistanceKm),
      detourMin: Math.max(0, trip.summary.time - directTimeS) / 60,
    };
  });
}

function getSectionKey({leg, offsetM}: Visit): string {
  return `${leg.stop.id}:${Math.floor(offsetM / SECTION_LENGTH_M)}`;
}

/**
 * Returns the visits that the vehicle can make with its load. It searches routes and no matrix, because Valhalla's
 * matrix examines fewer roads, and can miss the path that the vehicle would take by more than 10 km.
 */
export async function measureDetours(
  {db, routingEngine}: Dependencies,
  {vehicle, hazmat}: RoutingProfile,
  visits: readonly Visit[],
): Promise<MeasuredVisit[]> {
  const region = await getActiveRegion(db);
  const limitConcurrency = pLimit(MAX_PARALLEL_SEARCH_COUNT);

  async function requestTrip(locations: object[]): Promise<Trip | null> {
    const request = {locations, directions_type: 'none', ...createCosting(vehicle, hazmat)};
    try {
      const {trip} = await limitConcurrency(() =>
        routingEngine.runAction<{trip: Trip}>(region, 'route', request),
      );
      return trip;
    } catch (error) {
      if (error instanceof EngineRefusalError) return null;
      throw error;
    }
  }

  const sections = [...groupItems(visits, getSectionKey).values()];
  return (await Promise.all(sections.map(section => measureSection(requestTrip, section)))).flat();
}
