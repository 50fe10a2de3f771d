import {getItem} from '@domain/arrays';
import {getPointBetween, type Point} from './point';
import {closeRing, containsPoint, getSignedArea, type Ring} from './ring';
import type {Box} from './spatialIndex';

export interface Polygon {
  outer: Ring;
  holes: Ring[];
}

/** Returns roughly the metres from a point to a shape's outline: positive inside, negative outside. */
export type DepthField = (point: Point) => number;

interface Sample extends Point {
  index: number;
  depth: number;
}

/** The contour's point on a side of a cell, and the key of the side that it crosses next. */
type ContourLinks = Map<string, {point: Point; nextKey: string}>;

const MIN_AREA_IN_CELLS = 1.5;

/** Returns the polygons within `box` where `getDepth` is positive (marching squares). */
export function tracePolygons(box: Box, cellSizeM: number, getDepth: DepthField): Polygon[] {
  const rows = sampleField(box, cellSizeM, getDepth);
  const links: ContourLinks = new Map();
  rows.slice(1).forEach((north, rowIndex) => {
    const south = getItem(rows, rowIndex);
    for (let east = 1; east < south.length; east++) {
      linkCell(links, [
        getItem(south, east - 1),
        getItem(south, east),
        getItem(north, east),
        getItem(north, east - 1),
      ]);
    }
  });
  return groupRings(collectRings(links), MIN_AREA_IN_CELLS * cellSizeM ** 2);
}

function sampleField(box: Box, cellSizeM: number, getDepth: DepthField): Sample[][] {
  const columnCount = Math.round((box.maxX - box.minX) / cellSizeM) + 1;
  const rowCount = Math.round((box.maxY - box.minY) / cellSizeM) + 1;
  return Array.from({length: rowCount}, (_row, row) =>
    Array.from({length: columnCount}, (_column, column) => {
      const x = box.minX + column * cellSizeM;
      const y = box.minY + row * cellSizeM;
      // A negative border closes every contour.
      const isBorder = row === 0 || column === 0 || row === rowCount - 1 || column === columnCount - 1;
      return {x, y, index: row * columnCount + column, depth: isBorder ? -cellSizeM : getDepth({x, y})};
    }),
  );
}

/** `corners` are counter-clockwise, so each link has the inside on its left. */
function linkCell(links: ContourLinks, corners: Sample[]): void {
  const crossings = [];
  for (const [index, from] of corners.entries()) {
    const to = getItem(corners, (index + 1) % corners.length);
    if (from.depth > 0 === to.depth > 0) continue;
    crossings.push({
      key: `${Math.min(from.index, to.index)}:${Math.max(from.index, to.index)}`,
      point: getPointBetween(from, to, from.depth / (from.depth - to.depth)),
      isExit: from.depth > 0,
    });
  }
  for (const [index, {key, point, isExit}] of crossings.entries()) {
    if (isExit) links.set(key, {point, nextKey: getItem(crossings, (index + 1) % crossings.length).key});
  }
}

function collectRings(links: ContourLinks): Ring[] {
  const rings = [];
  for (let key of links.keys()) {
    const points = [];
    for (let link = links.get(key); link; link = links.get(key)) {
      points.push(link.point);
      links.delete(key);
      key = link.nextKey;
    }
    rings.push(closeRing(points));
  }
  return rings;
}

/** Assigns each clockwise ring, as a hole, to the smallest counter-clockwise ring around it. */
function groupRings(rings: Ring[], minAreaM2: number): Polygon[] {
  const sortedRings = rings
    .map(ring => ({ring, areaM2: getSignedArea(ring)}))
    .sort((first, second) => first.areaM2 - second.areaM2);
  const polygons = sortedRings
    .filter(({areaM2}) => areaM2 > minAreaM2)
    .map(({ring}): Polygon => ({outer: ring, holes: []}));
  for (const {ring} of sortedRings.filter(({areaM2}) => areaM2 < -minAreaM2)) {
    polygons.find(({outer}) => containsPoint(outer, getItem(ring, 0)))?.holes.push(ring);
  }
  return polygons;
}
