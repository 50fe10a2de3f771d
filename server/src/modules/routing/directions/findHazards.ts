import {getItem} from '@domain/arrays';
import {LIMIT_KINDS, type Hazard, type LimitKind} from '@domain/directions';
import {TUNNEL_CATEGORIES} from '@domain/hazmat';
import type {VehicleProfile} from '@domain/vehicle';
import type {RouteLeg} from '../leg/routeLeg';
import {findEdgeRuns, type PathEdge} from '../path/roadPath';
import {appliesToVehicle, VEHICLE_PROPERTY_BY_LIMIT_KIND} from '../restrictions/restriction';
import type {RoadSegment} from '../roadSegment';
import type {RoutingProfile} from '../routingContext';

/** A limit that exceeds the vehicle's value by no more than this is tight. In metres or tonnes. */
const CLEARANCE_MARGINS: Record<LimitKind, number> = {
  height: 0.3,
  width: 0.3,
  length: 1,
  weight: 1,
  axle_load: 0.5,
};
const ROUNDING_TOLERANCE = 1e-6;
// A shorter tunnel is an underpass.
const MIN_TUNNEL_LENGTH_M = 80;

function findTightLimit(
  {restrictions}: PathEdge,
  limitKind: LimitKind,
  vehicle: VehicleProfile,
): number | null {
  if (restrictions.length === 0) return null;
  const value = vehicle[VEHICLE_PROPERTY_BY_LIMIT_KIND[limitKind]];
  const limit = Math.min(
    ...restrictions.flatMap(restriction =>
      restriction.kind === limitKind && restriction.limit >= value ? restriction.limit : [],
    ),
  );
  return limit - value <= CLEARANCE_MARGINS[limitKind] + ROUNDING_TOLERANCE ? limit : null;
}

function findClearances(edges: readonly PathEdge[], vehicle: VehicleProfile): Hazard[] {
  return LIMIT_KINDS.flatMap(limitKind =>
    findEdgeRuns(edges, edge => findTightLimit(edge, limitKind, vehicle)).map(
      ({offsetM, lengthM, value}): Hazard => ({type: 'clearance', offsetM, lengthM, limitKind, limit: value}),
    ),
  );
}

function findTunnels(edges: readonly PathEdge[]): Hazard[] {
  const runs = findEdgeRuns(edges, ({tags}) => (tags.tunnel && tags.tunnel !== 'no' ? true : null));
  return runs.flatMap(({edges: tunnelEdges, offsetM, lengthM}) => {
    const restrictions = tunnelEdges.flatMap(edge => edge.restrictions);
    const category = TUNNEL_CATEGORIES.findLast(candidate =>
      restrictions.some(restriction => restriction.kind === 'tunnel' && restriction.category === candidate),
    );
    if (!category && lengthM < MIN_TUNNEL_LENGTH_M) return [];
    const {tags, name} = getItem(tunnelEdges, 0);
    return {type: 'tunnel', offsetM, lengthM, name: tags['tunnel:name'] ?? name, category: category ?? null};
  });
}

/** A driver who is delayed without a connection can reach such a road while its ban is in force. */
function findTimeBans({edges, accessOnlyRuns}: RouteLeg, {vehicle, hazmat}: RoutingProfile): Hazard[] {
  const accessOnlyEdges = new Set(accessOnlyRuns.flatMap(run => run.edges));
  const hasTimeBan = ({restrictions}: PathEdge) =>
    restrictions.some(restriction => restriction.period && appliesToVehicle(restriction, vehicle, hazmat));
  return findEdgeRuns(edges, edge => (hasTimeBan(edge) && !accessOnlyEdges.has(edge) ? true : null)).map(
    ({offsetM, lengthM}) => ({type: 'time_ban', offsetM, lengthM}),
  );
}

/** Offsets count from the start of the leg. */
export function findLegHazards(leg: RouteLeg, {vehicle, hazmat}: RoutingProfile): Hazard[] {
  const hasDangerousLoad = hazmat.hasHazmat || hazmat.avoidWaterZones;
  const sections = findEdgeRuns(leg.edges, ({isFerry, tags}) => {
    if (isFerry) return 'ferry' as const;
    const isWaterZone = tags['hazmat:water'] !== undefined && tags['hazmat:water'] !== 'yes';
    return isWaterZone && hasDangerousLoad ? ('water_zone' as const) : null;
  });
  const uTurns = leg.maneuvers.filter(({type}) => type === 'u_turn_left' || type === 'u_turn_right');

  return [
    ...findClearances(leg.edges, vehicle),
    ...findTunnels(leg.edges),
    ...findTimeBans(leg, {vehicle, hazmat}),
    ...sections.map(({value, offsetM, lengthM}): Hazard => ({type: value, offsetM, lengthM})),
    ...leg.accessOnlyRuns.map(({offsetM, lengthM}): Hazard => ({type: 'access_only', offsetM, lengthM})),
    ...uTurns.map(({offsetM}): Hazard => ({type: 'u_turn', offsetM, lengthM: 0})),
    ...leg.traffic.hazards,
  ];
}

export function findBorders(segments: readonly RoadSegment[]): Hazard[] {
  const borders: Hazard[] = [];
  let previousCountry: string | null = null;
  for (const {country, offsetM} of segments) {
    if (country === null) continue;
    if (previousCountry && country !== previousCountry)
      borders.push({type: 'border', country, offsetM, lengthM: 0});
    previousCountry = country;
  }
  return borders;
}
