// Arrows are drawn in a 48 × 48 box and enter from its bottom edge. Angles are clockwise from straight ahead.
import type {LaneDirection, Maneuver, ManeuverType} from '@domain/directions';

export const ARROW_VIEW_BOX = '0 0 48 48';
export const MIRROR_TRANSFORM = 'matrix(-1 0 0 1 48 0)';

export interface ArrowShape {
  shaft: string;
  /** The centre of the base of the arrowhead, and its direction. */
  head: [x: number, y: number, angleDeg: number];
  /** The road that is not taken. */
  branch?: string;
  isMirrored?: boolean;
}

const mirrorShape = (shape: ArrowShape): ArrowShape => ({...shape, isMirrored: true});

const STRAIGHT: ArrowShape = {shaft: 'M24 43V17', head: [24, 17, 0]};
const SLIGHT: ArrowShape = {shaft: 'M16 43V32q0-4 3-7L28 16', head: [28, 16, 45]};
const TURN: ArrowShape = {shaft: 'M11 43V26q0-9 9-9H31', head: [31, 17, 90]};
const SHARP: ArrowShape = {shaft: 'M11 43V14q0-10 7-3L31 24', head: [31, 24, 135]};
const U_TURN: ArrowShape = {shaft: 'M11 43V18a11 11 0 0 1 22 0V29', head: [33, 29, 180]};
const KEEP: ArrowShape = {
  shaft: 'M23 43V34q0-5 3-9L32 17',
  head: [32, 17, 36],
  branch: 'M23 34q0-5-3-9L9 10',
};
const EXIT: ArrowShape = {shaft: 'M13 43V37q0-4 3-7L29 18', head: [29, 18, 47], branch: 'M13 37V6'};
const MERGE: ArrowShape = {
  shaft: 'M36 43c0-11-12-9-12-21V17',
  head: [24, 17, 0],
  branch: 'M12 43c0-11 12-9 12-21',
};

const MANEUVER_SHAPES: Record<Exclude<ManeuverType, 'roundabout'>, ArrowShape> = {
  depart: STRAIGHT,
  arrive: STRAIGHT,
  straight: STRAIGHT,
  ferry: STRAIGHT,
  ferry_exit: STRAIGHT,
  merge: MERGE,
  roundabout_exit: {
    shaft: 'M18 41a11 11 0 0 0 9-17L33 17',
    head: [33, 17, 42],
    branch: 'M18 41a11 11 0 1 1 9-17',
  },
  slight_right: SLIGHT,
  right: TURN,
  sharp_right: SHARP,
  u_turn_right: U_TURN,
  keep_right: KEEP,
  ramp_right: EXIT,
  exit_right: EXIT,
  slight_left: mirrorShape(SLIGHT),
  left: mirrorShape(TURN),
  sharp_left: mirrorShape(SHARP),
  u_turn_left: mirrorShape(U_TURN),
  keep_left: mirrorShape(KEEP),
  ramp_left: mirrorShape(EXIT),
  exit_left: mirrorShape(EXIT),
};

// The directions of one lane are drawn on top of each other, so they share a central shaft.
const LANE_SLIGHT: ArrowShape = {shaft: 'M24 43V34q0-4 3-7L35 19', head: [35, 19, 45]};
const LANE_TURN: ArrowShape = {shaft: 'M24 43V34q0-7 7-7H35', head: [35, 27, 90]};
const LANE_SHARP: ArrowShape = {shaft: 'M24 43V24q0-8 6-2L37 29', head: [37, 29, 135]};

export const LANE_SHAPES: Record<LaneDirection, ArrowShape> = {
  straight: STRAIGHT,
  slight_right: LANE_SLIGHT,
  right: LANE_TURN,
  sharp_right: LANE_SHARP,
  slight_left: mirrorShape(LANE_SLIGHT),
  left: mirrorShape(LANE_TURN),
  sharp_left: mirrorShape(LANE_SHARP),
  u_turn: {shaft: 'M24 43V22a7 7 0 0 0-14 0V29', head: [10, 29, 180]},
};

const RING = {x: 24, y: 26, radius: 8.5};
/** Beyond this angle the arrowhead would cover the entry. */
const MAX_EXIT_ANGLE_DEG = 125;

function getRingPoint(angleDeg: number, radius: number): [x: number, y: number] {
  const angleRad = (angleDeg * Math.PI) / 180;
  return [RING.x + radius * Math.sin(angleRad), RING.y - radius * Math.cos(angleRad)];
}

/** Drawn anticlockwise, so an exit back along the entry road is a full turn to the left. */
function createRoundaboutShape(turnAngleDeg: number, roundaboutExit: number | null): ArrowShape {
  const isFullTurn = turnAngleDeg > 150 && roundaboutExit !== 1;
  const angleDeg = Math.max(
    -MAX_EXIT_ANGLE_DEG,
    Math.min(MAX_EXIT_ANGLE_DEG, isFullTurn ? -180 : turnAngleDeg),
  );
  const entry = getRingPoint(180, RING.radius).join(' ');
  const exit = getRingPoint(angleDeg, RING.radius).join(' ');
  const headPoint = getRingPoint(angleDeg, RING.radius + 5.5);
  const arc = `A${RING.radius} ${RING.radius} 0`;
  const isLongArc = angleDeg < 0;
  return {
    shaft: `M24 44L${entry}${arc} ${Number(isLongArc)} 0 ${exit}L${headPoint.join(' ')}`,
    head: [...headPoint, angleDeg],
    branch: `M${exit}${arc} ${Number(!isLongArc)} 0 ${entry}`,
  };
}

/** A clockwise roundabout is the mirror image of an anticlockwise one with the opposite turn. */
export function getManeuverShape({
  type,
  turnAngleDeg,
  roundaboutExit,
  isLeftHandTraffic,
}: Maneuver): ArrowShape {
  if (type === 'roundabout') {
    return isLeftHandTraffic
      ? mirrorShape(createRoundaboutShape(-turnAngleDeg, roundaboutExit))
      : createRoundaboutShape(turnAngleDeg, roundaboutExit);
  }
  const shape = MANEUVER_SHAPES[type];
  return type === 'roundabout_exit' && isLeftHandTraffic ? mirrorShape(shape) : shape;
}
