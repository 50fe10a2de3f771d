import {getItem, getLastItem} from '@domain/arrays';
import {getDistanceM} from '@domain/geometry';
import {findEdgeRuns, type EdgeRun, type PathEdge} from '../path/roadPath';
import type {RoutingContext} from '../routingContext';
import {LOCAL_ROAD_RANGES_M, type Endpoint, type LegQuery} from './legRequest';
import type {RouteLeg} from './routeLeg';
import {searchUntilAccepted, type Solution} from './searchUntilAccepted';

type RunLister = (leg: RouteLeg) => EdgeRun<true>[];

const MAX_SEARCH_COUNT = 6;
const MAX_REMOVED_RUN_COUNT = 5;
// The length of a leg over the straight distance between its ends.
const MAX_DETOUR_RATIO = 2.5;
// The median of the passages in Berlin whose height is mapped.
const TYPICAL_PASSAGE_HEIGHT_M = 3.3;
const MAX_PASSAGE_SHORTFALL_M = 200;

/** A long detour suggests a restriction in mid-leg, which local roads may bypass. */
async function shortenDetour(context: RoutingContext, solution: Solution): Promise<Solution> {
  const {points, lengthM} = solution.leg.line;
  const straightDistanceM = getDistanceM(getItem(points, 0), getLastItem(points));
  if (
    lengthM <= Math.max(MAX_DETOUR_RATIO * straightDistanceM, 2 * LOCAL_ROAD_RANGES_M[solution.query.scope])
  )
    return solution;
  return (
    (await searchUntilAccepted(context, {...solution.query, scope: 'wide'}, MAX_SEARCH_COUNT)) ?? solution
  );
}

function hasMappedHeight({tags, restrictions}: PathEdge): boolean {
  return 'maxheight' in tags || restrictions.some(({kind}) => kind === 'height');
}

/** Returns the ways through buildings without a mapped clearance that may be too low for the vehicle. */
function listUnsignedPassages({vehicle}: RoutingContext, {edges}: RouteLeg): EdgeRun<true>[] {
  if (vehicle.heightM <= TYPICAL_PASSAGE_HEIGHT_M) return [];
  return findEdgeRuns(edges, ({tags}) => (tags.tunnel === 'building_passage' ? true : null)).filter(run =>
    run.edges.every(edge => edge.roadClass === 'service_other' && !hasMappedHeight(edge)),
  );
}

function listWayIds(runs: EdgeRun<true>[]): number[] {
  return runs.flatMap(run => run.edges.map(edge => edge.wayId));
}

/** Searches a leg on which `listAvoidedRuns` finds only `toleratedWayIds`. */
function searchWithoutRuns(
  context: RoutingContext,
  query: LegQuery,
  listAvoidedRuns: RunLister,
  toleratedWayIds: number[],
): Promise<Solution | null> {
  return searchUntilAccepted(context, query, MAX_SEARCH_COUNT, leg =>
    listAvoidedRuns(leg)
      .flatMap(run => run.edges)
      .filter(edge => !toleratedWayIds.includes(edge.wayId)),
  );
}

/** Keeps each of `runs` only if the stop cannot be reached without it or a further one of `listAvoidedRuns`. */
async function removeAvoidableRuns(
  context: RoutingContext,
  initialSolution: Solution,
  runs: EdgeRun<true>[],
  listAvoidedRuns: RunLister,
): Promise<Solution> {
  let solution = initialSolution;
  for (const run of runs.slice(0, MAX_REMOVED_RUN_COUNT)) {
    const removedWayIds = listWayIds([run]);
    const toleratedWayIds = listWayIds(listAvoidedRuns(solution.leg)).filter(
      id => !removedWayIds.includes(id),
    );
    solution =
      (await searchWithoutRuns(context, solution.query, listAvoidedRuns, toleratedWayIds)) ?? solution;
  }
  return solution;
}

function bypassUnsignedPassages(context: RoutingContext, solution: Solution): Promise<Solution> {
  const listPassages: RunLister = leg => listUnsignedPassages(context, leg);
  return removeAvoidableRuns(context, solution, listPassages(solution.leg), listPassages);
}

async function stopBeforeUnsignedPassage(context: RoutingContext, solution: Solution): Promise<Solution> {
  const {leg, query} = solution;
  const listPassages: RunLister = candidate => listUnsignedPassages(context, candidate);
  const passages = listPassages(leg);
  const passage = passages.find(({offsetM}) => leg.line.lengthM - offsetM <= MAX_PASSAGE_SHORTFALL_M);
  if (!passage) return solution;

  const destination: Endpoint = {...getItem(passage.edges, 0).start, snapMode: 'nearest', radiusM: 0};
  const earlierWayIds = listWayIds(passages.slice(0, passages.indexOf(passage)));
  return (await searchWithoutRuns(context, {...query, destination}, listPassages, earlierWayIds)) ?? solution;
}

/** When a stop lies behind an access-only road, Valhalla opens all such roads, including those in mid-leg. */
function removeAvoidableTransit(context: RoutingContext, solution: Solution): Promise<Solution> {
  return removeAvoidableRuns(context, solution, solution.leg.transitRuns, leg => [
    ...leg.transitRuns,
    ...listUnsignedPassages(context, leg),
  ]);
}

/** Each step returns its input when it finds nothing better, so the result is always verified. */
export async function improveLeg(context: RoutingContext, initialSolution: Solution): Promise<RouteLeg> {
  let solution = initialSolution;
  for (const runStep of [
    shortenDetour,
    bypassUnsignedPassages,
    stopBeforeUnsignedPassage,
    removeAvoidableTransit,
  ])
    solution = await runStep(context, solution);
  return solution.leg;
}
