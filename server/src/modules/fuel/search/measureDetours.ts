import {z} from 'zod';
import {getItem, getLastItem} from '@domain/arrays';
import type {LatLon} from '@domain/geometry';
import {getBearingAtOffsetDeg, getPointAtOffset, type MeasuredLine} from '@domain/measuredLine';
import type {Dependencies} from '../../../dependencies';
import {groupItems} from '../../../grouping';
import {createCellRequester, type CellRequester} from '../../routing/calculateMatrix';
import {createCosting} from '../../routing/engine/valhallaRequest';
import {createLocation} from '../../routing/leg/legRequest';
import {findUnmatchedIndexes} from '../../routing/refusals';
import {getActiveRegion, type RoutingProfile} from '../../routing/routingContext';
import type {Visit} from './selectVisits';

export interface MeasuredVisit extends Visit {
  distanceKm: number;
  detourKm: number;
  detourMin: number;
}

const SECTION_LENGTH_M = 20_000;
// Reaches the motorway junctions before and after a station.
const DETOUR_MARGIN_M = 20_000;
// A station that is farther from every road that the vehicle may use is unreachable.
const MAX_ACCESS_DISTANCE_M = 75;

const arrivalSchema = z.object({end_heading: z.number().nullish()});

function createStationLocation({lat, lon}: LatLon, headingDeg?: number | null): object {
  return {
    ...createLocation({lat, lon, headingDeg, snapMode: 'address', radiusM: 0}),
    radius: 0,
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
async function measureSection(requestCells: CellRequester, visits: Visit[]): Promise<MeasuredVisit[]> {
  const {line, startOffsetM} = getItem(visits, 0).leg;
  const offsetsM = visits.map(visit => visit.offsetM);
  const exitOffsetM = Math.max(0, Math.min(...offsetsM) - DETOUR_MARGIN_M);
  const rejoinOffsetM = Math.min(line.lengthM, Math.max(...offsetsM) + DETOUR_MARGIN_M);
  const exitLocation = createLegLocation(line, exitOffsetM);
  const rejoinLocation = createLegLocation(line, rejoinOffsetM);
  const arrivalLocations = visits.map(visit => createStationLocation(visit.station));

  const [outboundCells = []] = await requestCells([exitLocation], [...arrivalLocations, rejoinLocation]);
  // As in a route, the vehicle leaves a stop in the direction in which it arrived.
  const departureLocations = visits.map((visit, index) =>
    createStationLocation(visit.station, arrivalSchema.parse(outboundCells[index]).end_heading),
  );
  const inboundCells = (await requestCells(departureLocations, [rejoinLocation])).flat();
  const directTimeS = getLastItem(outboundCells).time ?? 0;
  const directDistanceKm = (rejoinOffsetM - exitOffsetM) / 1000;

  return visits.flatMap((visit, index) => {
    const outbound = getItem(outboundCells, index);
    const inbound = getItem(inboundCells, index);
    if (outbound.time === null || inbound.time === null) return [];
    return {
      ...visit,
      distanceKm: (startOffsetM + exitOffsetM) / 1000 + outbound.distance,
      detourKm: Math.max(0, outbound.distance + inbound.distance - directDistanceKm),
      detourMin: Math.max(0, outbound.time + inbound.time - directTimeS) / 60,
    };
  });
}

function getSectionKey({leg, offsetM}: Visit): string {
  return `${leg.stop.id}:${Math.floor(offsetM / SECTION_LENGTH_M)}`;
}

/**
 * Returns the visits that the vehicle can make with its load. A full `calculateMatrix` does not fit here: it
 * snaps no target to a motorway, and it moves a station behind a low bridge to another road nearby.
 */
export async function measureDetours(
  {db, routingEngine}: Dependencies,
  {vehicle, hazmat}: RoutingProfile,
  visits: readonly Visit[],
): Promise<MeasuredVisit[]> {
  if (visits.length === 0) return [];
  const region = await getActiveRegion(db);
  const costing = createCosting(vehicle, hazmat);
  const locations = visits.map(visit => createStationLocation(visit.station));
  const unmatchedIndexes = await findUnmatchedIndexes(routingEngine, region, locations, costing);
  const matchedVisits = visits.filter((_visit, index) => !unmatchedIndexes.includes(index));

  const requestCells = createCellRequester(routingEngine, region, costing);
  const measuredVisits: MeasuredVisit[] = [];
  // One section at a time, so that a single search cannot fill the engine's queue.
  for (const sectionVisits of groupItems(matchedVisits, getSectionKey).values())
    measuredVisits.push(...(await measureSection(requestCells, sectionVisits)));
  return measuredVisits;
}
