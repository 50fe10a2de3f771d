/** Metres east and north of the region's centre. Lines that share a `Point` object share an OSM node. */
export interface Point {
  x: number;
  y: number;
}

export interface Circle {
  center: Point;
  radiusM: number;
}

export function createPointFromKm(eastKm: number, northKm: number): Point {
  return {x: eastKm * 1000, y: northKm * 1000};
}

export function getDistance(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

/** Returns radians, counter-clockwise from east. */
export function getHeading(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function movePoint({x, y}: Point, heading: number, forwardM: number, rightM = 0): Point {
  const cos = Math.cos(heading);
  const sin = Math.sin(heading);
  return {x: x + cos * forwardM + sin * rightM, y: y + sin * forwardM - cos * rightM};
}

export function getPointBetween(start: Point, end: Point, fraction = 0.5): Point {
  return {x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction};
}

/** `items` must not be empty. */
export function getMinimumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  return items.reduce((best, item) => (getValue(item) < getValue(best) ? item : best));
}
