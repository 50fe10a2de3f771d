import pLimit from 'p-limit';
import {getItem} from '@domain/arrays';
import {getBearingAtOffsetDeg, getPointAtOffset, type MeasuredLine} from '@domain/measuredLine';
import {groupItems} from '../../../grouping';
import type {RequestStop} from '../../routing/schemas';
import type {DirectionsFinder} from './findDirections';
import type {Visit} from './selectVisits';

export interface MeasuredVisit extends Visit {
  distanceKm: number;
  detourKm: number;
  detourMin: number;
}

const SECTION_LENGTH_M = 20_000;
// Reaches the motorway junctions before and after a station.
const DETOUR_MARGIN_M = 20_000;
// A station that is farther from the end of the legal road is unreachable.
const MAX_ACCESS_DISTANCE_M = 75;
// Keeps a single list from filling the engine's queue.
const MAX_PARALLEL_SEARCH_COUNT = 6;

/** The heading selects the carriageway. The stop at the end of the leg can be approached from either side. */
function createLegStop(line: MeasuredLine, offsetM: number): RequestStop {
  const headingDeg = offsetM < line.lengthM ? getBearingAtOffsetDeg(line, offsetM) : null;
  return {...getPointAtOffset(line, offsetM), headingDeg};
}

/** Compares the route with paths that leave it before the section, pass a station and rejoin it afterwards. */
async function measureSection(findDirections: DirectionsFinder, visits: Visit[]): Promise<MeasuredVisit[]> {
  const {line, startOffsetM} = getItem(visits, 0).leg;
  const offsetsM = visits.map(visit => visit.offsetM);
  const exitOffsetM = Math.max(0, Math.min(...offsetsM) - DETOUR_MARGIN_M);
  const exit = createLegStop(line, exitOffsetM);
  const rejoin = createLegStop(line, Math.min(line.lengthM, Math.max(...offsetsM) + DETOUR_MARGIN_M));

  const [direct, ...detours] = await Promise.all([
    findDirections([exit, rejoin]),
    ...visits.map(({station: {lat, lon}}) => findDirections([exit, {lat, lon}, rejoin])),
  ]);

  return visits.flatMap((visit, index) => {
    const detour = detours[index];
    if (!direct || !detour || getItem(detour.legs, 0).shortfallM > MAX_ACCESS_DISTANCE_M) return [];
    return {
      ...visit,
      distanceKm: (startOffsetM + exitOffsetM) / 1000 + getItem(detour.legs, 0).distanceKm,
      detourKm: Math.max(0, detour.distanceKm - direct.distanceKm),
      detourMin: Math.max(0, detour.durationMin - direct.durationMin),
    };
  });
}

function getSectionKey({leg, offsetM}: Visit): string {
  return `${leg.stop.id}:${Math.floor(offsetM / SECTION_LENGTH_M)}`;
}

/**
 * Returns the visits that the vehicle can make with its load. It calculates routes, not a matrix: Valhalla's matrix
 * examines fewer roads, and can miss the path that the vehicle would take by more than 10 km.
 */
export async function measureDetours(
  findDirections: DirectionsFinder,
  visits: readonly Visit[],
): Promise<MeasuredVisit[]> {
  const limitConcurrency = pLimit(MAX_PARALLEL_SEARCH_COUNT);
  const enqueueSearch: DirectionsFinder = stops => limitConcurrency(findDirections, stops);
  const sections = [...groupItems(visits, getSectionKey).values()];
  return (await Promise.all(sections.map(section => measureSection(enqueueSearch, section)))).flat();
}
