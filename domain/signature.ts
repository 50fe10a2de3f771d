import {getItem, getLastItem, sumBy} from './arrays';

/** Every signature has this coordinate system, whatever the size of the pad. */
export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 300;
export const SIGNATURE_STROKE_WIDTH = 4.5;

const MAX_POINT_COUNT = 1500;
const MAX_CHARACTERS_PER_POINT = 'Q600 300 599.5 299.5'.length;
export const MAX_SIGNATURE_LENGTH = MAX_POINT_COUNT * MAX_CHARACTERS_PER_POINT;

const MIN_POINT_DISTANCE = 3;
/** Less ink than this is an accidental touch. */
const MIN_INK_LENGTH = 60;

const COORDINATES = String.raw`\d{1,3}(?:\.\d)? \d{1,3}(?:\.\d)?`;
const PATH_PATTERN = new RegExp(`^(?:M${COORDINATES}(?:L${COORDINATES}|Q${COORDINATES} ${COORDINATES})+)+$`);

export interface SignaturePoint {
  x: number;
  y: number;
}

/** Has at least one point. */
export type Stroke = readonly SignaturePoint[];

function getDistance(from: SignaturePoint, to: SignaturePoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function clampPoint({x, y}: SignaturePoint): SignaturePoint {
  const clampCoordinate = (value: number, max: number) => Math.round(Math.max(0, Math.min(value, max)));
  return {x: clampCoordinate(x, SIGNATURE_WIDTH), y: clampCoordinate(y, SIGNATURE_HEIGHT)};
}

function isAtPointLimit(strokes: readonly Stroke[]): boolean {
  return sumBy(strokes, stroke => stroke.length) >= MAX_POINT_COUNT;
}

export function startStroke(strokes: readonly Stroke[], point: SignaturePoint): readonly Stroke[] {
  return isAtPointLimit(strokes) ? strokes : [...strokes, [clampPoint(point)]];
}

export function extendStroke(strokes: readonly Stroke[], point: SignaturePoint): readonly Stroke[] {
  const stroke = strokes.at(-1);
  const nextPoint = clampPoint(point);
  if (!stroke || isAtPointLimit(strokes) || getDistance(getLastItem(stroke), nextPoint) < MIN_POINT_DISTANCE)
    return strokes;
  return [...strokes.slice(0, -1), [...stroke, nextPoint]];
}

export function hasEnoughInk(strokes: readonly Stroke[]): boolean {
  const segmentLengths = strokes.flatMap(stroke =>
    stroke.slice(1).map((point, index) => getDistance(getItem(stroke, index), point)),
  );
  return sumBy(segmentLengths, length => length) >= MIN_INK_LENGTH;
}

/** The points are the control points of curves between their midpoints, so the line has no corners. */
function createStrokePath(stroke: Stroke): string {
  const start = getItem(stroke, 0);
  const end = getLastItem(stroke);
  const curves = stroke.slice(1, -1).map(({x, y}, index) => {
    const next = getItem(stroke, index + 2);
    return `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
  });
  return `M${start.x} ${start.y}${curves.join('')}L${end.x} ${end.y}`;
}

export function createSignaturePath(strokes: readonly Stroke[]): string {
  return strokes.map(createStrokePath).join('');
}

/** Accepts only SVG path data with absolute M, L and Q commands. */
export function isSignaturePath(text: string): boolean {
  return text.length <= MAX_SIGNATURE_LENGTH && PATH_PATTERN.test(text);
}
