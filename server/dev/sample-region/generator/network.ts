import {isDeepStrictEqual} from 'node:util';
import {getItem, getLastItem} from '@domain/arrays';
import type {Tags} from '../../../src/region/osm/types';
import {getDistance, getMinimumBy, type Point} from '../geometry/point';
import {getSegments} from '../geometry/polyline';
import {findIntersection, getNearestPoint, getSegmentDistance, type Segment} from '../geometry/segment';
import {getBox, SpatialIndex} from '../geometry/spatialIndex';

/** Where two kinds cross, the later one has the bridge. */
export const LINE_KINDS = ['water', 'railway', 'motorway', 'road'] as const;

export interface Line {
  kind: (typeof LINE_KINDS)[number];
  halfWidthM: number;
  edges: Edge[];
}

export interface Edge extends Segment {
  line: Line;
  tags: Tags;
}

export interface Crossing {
  edge: Edge;
  point: Point;
}

/** Consecutive edges of a line with equal tags: one OSM way. */
export interface Section {
  points: Point[];
  tags: Tags;
}

const VERTEX_TOLERANCE_M = 0.5;
const JUNCTION_CLEARANCE_M = 25;

/** The roads, railways and waterways, as a graph with a spatial index. */
export class Network {
  readonly lines: Line[] = [];
  private readonly index = new SpatialIndex<Edge>(150);
  private readonly removedEdges = new Set<Edge>();

  addLine(kind: Line['kind'], points: readonly Point[], halfWidthM: number, tags: Tags): Line {
    const line: Line = {kind, halfWidthM, edges: []};
    line.edges = getSegments(points).map(({start, end}) => this.indexEdge({start, end, line, tags}));
    this.lines.push(line);
    return line;
  }

  /** Adds a line with a junction wherever it crosses another road at ground level. */
  addRoad(points: readonly Point[], halfWidthM: number, tags: Tags): Line {
    const vertices = [getItem(points, 0)];
    for (const segment of getSegments(points)) {
      const crossings = this.findCrossings(segment).filter(({edge}) => acceptsJunction(edge));
      vertices.push(...crossings.map(({edge, point}) => this.insertVertex(edge.line, point)), segment.end);
    }
    const distinctVertices = vertices.filter((vertex, index) => vertex !== vertices[index - 1]);
    return this.addLine('road', distinctVertices, halfWidthM, tags);
  }

  /** Returns a vertex at the point of `line` that is nearest to `point`, splitting an edge if necessary. */
  insertVertex(line: Line, point: Point): Point {
    const edge = getNearestEdge(line.edges, point);
    const vertex = getNearestPoint(edge, point);
    const existingVertex = [edge.start, edge.end].find(end => getDistance(end, vertex) < VERTEX_TOLERANCE_M);
    if (existingVertex) return existingVertex;
    line.edges.splice(line.edges.indexOf(edge) + 1, 0, this.indexEdge({...edge, start: vertex}));
    edge.end = vertex;
    return vertex;
  }

  removeEdge(edge: Edge): void {
    edge.line.edges.splice(edge.line.edges.indexOf(edge), 1);
    this.removedEdges.add(edge);
  }

  /** Returns the edges, with their width, whose bounding box touches that of `points`. */
  findEdgesInBox(points: readonly Point[], marginM = 0): Edge[] {
    return this.index.findItems(getBox(points, marginM)).filter(edge => !this.removedEdges.has(edge));
  }

  /** Returns the edges whose side is within `distanceM` of `point`. */
  findEdgesNear(point: Point, distanceM: number): Edge[] {
    return this.findEdgesInBox([point], distanceM).filter(
      edge => getSegmentDistance(edge, point) < distanceM + edge.line.halfWidthM,
    );
  }

  isJunctionSite(point: Point): boolean {
    return this.findEdgesNear(point, JUNCTION_CLEARANCE_M).every(acceptsJunction);
  }

  /** Returns the crossings in order from the start of `segment`. */
  findCrossings(segment: Segment): Crossing[] {
    const crossings = [];
    for (const edge of this.findEdgesInBox([segment.start, segment.end])) {
      const point = findIntersection(segment, edge);
      if (point) crossings.push({edge, point});
    }
    return crossings.sort(
      (first, second) => getDistance(segment.start, first.point) - getDistance(segment.start, second.point),
    );
  }

  findLineCrossings(line: Line, otherLine: Line): Crossing[] {
    return line.edges.flatMap(edge => this.findCrossings(edge)).filter(({edge}) => edge.line === otherLine);
  }

  private indexEdge(edge: Edge): Edge {
    this.index.insertItem(edge, getBox([edge.start, edge.end], edge.line.halfWidthM));
    return edge;
  }
}

export function acceptsJunction({line, tags}: Edge): boolean {
  return (
    line.kind === 'road' && tags.highway !== 'service' && !(tags.layer ?? tags.junction ?? tags.maxheight)
  );
}

export function acceptsBridge({tags}: Edge): boolean {
  return tags.waterway === 'stream' || tags.railway === 'rail' || tags.highway === 'motorway';
}

export function getNearestEdge(edges: readonly Edge[], point: Point): Edge {
  return getMinimumBy(edges, edge => getSegmentDistance(edge, point));
}

export function getEdgesWithin(line: Line, center: Point, radiusM: number): Edge[] {
  return line.edges.filter(edge => getSegmentDistance(edge, center) < radiusM);
}

export function addTags(edges: readonly Edge[], tags: Tags): void {
  for (const edge of edges) edge.tags = {...edge.tags, ...tags};
}

export function getSections(line: Line): Section[] {
  const sections: Section[] = [];
  for (const {start, end, tags} of line.edges) {
    const section = sections.at(-1);
    if (section && getLastItem(section.points) === start && isDeepStrictEqual(section.tags, tags)) {
      section.points.push(end);
    } else {
      sections.push({points: [start, end], tags});
    }
  }
  return sections;
}
