import {getItem, getLastItem} from '@domain/arrays';
import {getDistanceM} from '@domain/geometry';
import {findEdgeRuns, type PathEdge} from '../path/roadPath';
import type {RoutingContext} from '../routingContext';
import {LOCAL_ROAD_RANGES_M, type Endpoint} from './legRequest';
import type {RouteLeg} from './routeLeg';
import {searchUntilAccepted, type Solution} from './searchUntilAccepted';

const MAX_SEARCH_COUNT = 6;
const MAX_REMOVED_TRANSIT_COUNT = 5;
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

function listUnsignedPassages({edges}: RouteLeg): PathEdge[] {
  return findEdgeRuns(edges, ({tags}) => (tags.tunnel === 'building_passage' ? true : null))
    .filter(run => run.edges.every(edge => edge.roadClass === 'service_other' && !hasMappedHeight(edge)))
    .flatMap(run => run.edges);
}

/** A high vehicle takes another way than through a building without a mapped clearance, or stops in front of it. */
async function avoidUnsignedPassages(context: RoutingContext, solution: Solution): Promise<Solution> {
  const {leg, query} = solution;
  const [passage] = context.vehicle.heightM > TYPICAL_PASSAGE_HEIGHT_M ? listUnsignedPassages(leg) : [];
  if (!passage) return solution;

  const searchTo = (destination: Endpoint) =>
    searchUntilAccepted(context, {...query, destination}, MAX_SEARCH_COUNT, listUnsignedPassages);
  const detour = await searchTo(query.destination);
  if (detour) return detour;
  if (leg.line.lengthM - passage.offsetM > MAX_PASSAGE_SHORTFALL_M) return solution;
  return (await searchTo({...passage.start, snapMode: 'nearest', radiusM: 0})) ?? solution;
}

function listTransitEdges(leg: RouteLeg): PathEdge[] {
  return leg.transitRuns.flatMap(run => run.edges);
}

/**
 * When a stop lies behind an access-only road, Valhalla opens all such roads. Each one in mid-leg is
 * therefore kept only if the stop cannot be reached without it or another in its place.
 */
async function removeAvoidableTransit(context: RoutingContext, initialSolution: Solution): Promise<Solution> {
  let solution = initialSolution;
  for (const run of initialSolution.leg.transitRuns.slice(0, MAX_REMOVED_TRANSIT_COUNT)) {
    const toleratedWayIds = new Set(listTransitEdges(solution.leg).map(edge => edge.wayId));
    for (const {wayId} of run.edges) toleratedWayIds.delete(wayId);
    const betterSolution = await searchUntilAccepted(context, solution.query, MAX_SEARCH_COUNT, leg =>
      listTransitEdges(leg).filter(edge => !toleratedWayIds.has(edge.wayId)),
    );
    solution = betterSolution ?? solution;
  }
  return solution;
}

/** Each step returns its input when it finds nothing better, so the result is always verified. */
export async function improveLeg(context: RoutingContext, initialSolution: Solution): Promise<RouteLeg> {
  let solution = initialSolution;
  for (const runStep of [shortenDetour, avoidUnsignedPassages, removeAvoidableTransit])
    solution = await runStep(context, solution);
  return solution.leg;
}
