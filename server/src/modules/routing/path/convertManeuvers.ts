import {getItem} from '@domain/arrays';
import {
  LANE_DIRECTIONS,
  type Lane,
  type LaneDirection,
  type Maneuver,
  type ManeuverType,
} from '@domain/directions';
import {getTurnAngleDeg} from '@domain/geometry';
import type {ValhallaLane, ValhallaManeuver, ValhallaSignElement} from '../engine/valhallaResponse';

/** By Valhalla's maneuver type. A mere change of name (7) is omitted. */
// prettier-ignore
const MANEUVER_TYPES: Record<number, ManeuverType> = {
  1: 'depart', 2: 'depart', 3: 'depart', 4: 'arrive', 5: 'arrive', 6: 'arrive', 8: 'straight',
  9: 'slight_right', 10: 'right', 11: 'sharp_right', 12: 'u_turn_right',
  13: 'u_turn_left', 14: 'sharp_left', 15: 'left', 16: 'slight_left',
  17: 'straight', 18: 'ramp_right', 19: 'ramp_left', 20: 'exit_right', 21: 'exit_left',
  22: 'straight', 23: 'keep_right', 24: 'keep_left', 25: 'merge', 37: 'merge', 38: 'merge',
  26: 'roundabout', 27: 'roundabout_exit', 28: 'ferry', 29: 'ferry_exit',
};

const LANE_DIRECTION_MASKS: Record<LaneDirection, number> = {
  straight: 2,
  sharp_left: 4,
  left: 8,
  slight_left: 16,
  slight_right: 32,
  right: 64,
  sharp_right: 128,
  u_turn: 256,
};
// Valhalla lists road numbers such as "A 8", "St 2104" and "AP-7" among the street names.
const ROAD_REF = /^\p{L}{0,3}[ -]?\d+[\w()]{0,3}$/u;

/** A lane without an arrow continues straight. */
function decodeLaneDirections(mask: number): LaneDirection[] {
  const directions = LANE_DIRECTIONS.filter(direction => mask & LANE_DIRECTION_MASKS[direction]);
  return directions.length > 0 ? directions : ['straight'];
}

function convertLane({directions, active, valid}: ValhallaLane): Lane {
  const routeMask = active ?? valid;
  return {
    directions: decodeLaneDirections(directions),
    activeDirection: routeMask === undefined ? null : getItem(decodeLaneDirections(routeMask), 0),
  };
}

export function findRoadName(names: readonly string[] = []): string | null {
  return names.find(name => !ROAD_REF.test(name)) ?? null;
}

function getTexts(elements: ValhallaSignElement[] = []): string[] {
  return elements.map(element => element.text);
}

function describeRoad({begin_street_names, street_names, sign = {}}: ValhallaManeuver) {
  // A slip road has no name of its own, and takes that of the road on its sign.
  const names = [...(begin_street_names ?? street_names ?? []), ...getTexts(sign.exit_branch_elements)];
  return {
    roadName: findRoadName(names),
    roadRefs: [...new Set(names.filter(name => ROAD_REF.test(name)))],
    exitNumber: getTexts(sign.exit_number_elements)[0] ?? null,
    signDestinations: getTexts(sign.exit_toward_elements ?? sign.exit_name_elements),
  };
}

export function convertManeuvers(
  maneuvers: readonly ValhallaManeuver[],
  locateManeuver: (shapeIndex: number) => Pick<Maneuver, 'offsetM' | 'isLeftHandTraffic'>,
): Maneuver[] {
  return maneuvers.flatMap((maneuver, index) => {
    const type = MANEUVER_TYPES[maneuver.type];
    if (!type) return [];

    const exitManeuver = type === 'roundabout' ? (maneuvers[index + 1] ?? maneuver) : maneuver;
    const entryBearingDeg = maneuver.bearing_before;
    const exitBearingDeg = exitManeuver.bearing_after;
    const isTurn = entryBearingDeg !== undefined && exitBearingDeg !== undefined;
    const lanes = maneuver.lanes?.map(convertLane) ?? [];
    return {
      type,
      ...locateManeuver(maneuver.begin_shape_index),
      ...describeRoad(exitManeuver),
      roundaboutExit: maneuver.roundabout_exit_count ?? null,
      turnAngleDeg: isTurn ? getTurnAngleDeg(entryBearingDeg, exitBearingDeg) : 0,
      lanes: lanes.some(lane => lane.activeDirection) ? lanes : [],
    };
  });
}
