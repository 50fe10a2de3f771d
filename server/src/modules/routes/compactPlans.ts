// A dispatcher's phone holds the plan of every route, so old plans are reduced to what their history screens show.
import {createIntegerRange, getItem} from '@domain/arrays';
import type {Directions} from '@domain/directions';
import {getPointAtOffset, measureLine} from '@domain/measuredLine';
import {decodePolyline, encodePolyline} from '@domain/polyline';
import {isRouteLive} from '@domain/route';
import {DAY_MS} from '@domain/time';
import type {Dependencies} from '../../dependencies';
import {createRouteChange, recordChanges, runTeamTransaction, type TeamTransaction} from '../sync/changeLog';
import {listCompactablePlans, listPlans, upsertPlan} from './planRepository';
import {listRoutes} from './repository';

export const PLAN_DETAIL_RETENTION_MS = 7 * DAY_MS;
const OUTLINE_SEGMENT_COUNT = 300;
const MAX_JOB_PLAN_COUNT = 200;

/** Keeps distances, durations and tolls, and reduces the line to an outline that passes through every stop. */
function compactDirections(directions: Directions): Directions {
  const line = measureLine(decodePolyline(directions.polyline));
  const segmentsPerLeg = Math.ceil(OUTLINE_SEGMENT_COUNT / directions.legs.length);
  const fractions = createIntegerRange({min: 1, max: segmentsPerLeg}).map(index => index / segmentsPerLeg);
  const offsetsM = directions.legs.flatMap(({endOffsetM}, legIndex) => {
    const startOffsetM = directions.legs[legIndex - 1]?.endOffsetM ?? 0;
    return fractions.map(fraction => startOffsetM + (endOffsetM - startOffsetM) * fraction);
  });
  const polyline = encodePolyline([0, ...offsetsM].map(offsetM => getPointAtOffset(line, offsetM)));

  const outline = measureLine(decodePolyline(polyline));
  const legs = directions.legs.map((leg, legIndex) => ({
    ...leg,
    endOffsetM: getItem(outline.offsetsM, (legIndex + 1) * segmentsPerLeg),
    maneuvers: [],
  }));
  return {...directions, polyline, legs, hazards: [], speedLimits: [], timedBans: undefined};
}

async function compactPlan(transaction: TeamTransaction, routeId: string): Promise<void> {
  const {db, teamId} = transaction;
  const [route] = await listRoutes(db, teamId, [routeId]);
  const [plan] = await listPlans(db, teamId, [routeId]);
  if (!route || !plan || isRouteLive(route)) return;
  await upsertPlan(db, teamId, routeId, {...plan, directions: compactDirections(plan.directions)}, null);
  await recordChanges(transaction, [createRouteChange('plans', route)]);
}

export async function compactOldPlans(dependencies: Dependencies): Promise<void> {
  const {db, clock} = dependencies;
  for (const {teamId, routeId} of await listCompactablePlans(db, clock.getNow(), MAX_JOB_PLAN_COUNT))
    await runTeamTransaction(dependencies, teamId, transaction => compactPlan(transaction, routeId));
}
