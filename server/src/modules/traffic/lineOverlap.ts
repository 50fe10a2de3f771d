import {getItem} from '@domain/arrays';
import {projectOntoSegment, type LatLon} from '@domain/geometry';
import {measureLine, type MeasuredLine} from '@domain/measuredLine';
import {decodePolyline} from '@domain/polyline';
import {createBoundsIndex, getBounds, type Bounds, type BoundsIndex} from '../../bounds';
import type {RoadSection} from './trafficEvent';

/** A range of offsets along a line. */
export interface Span {
  startM: number;
  endM: number;
}

interface Segment extends Span {
  start: LatLon;
  end: LatLon;
  bounds: Bounds;
}

// Both lines come from the road graph, so they differ only by rounding.
const MAX_DEVIATION_M = 1;
// A shorter overlap is a crossing or a fork.
const MIN_OVERLAP_M = 5;

function listSegments({points, offsetsM}: MeasuredLine): Segment[] {
  return points.slice(1).map((end, index) => {
    const start = getItem(points, index);
    const bounds = getBounds([start, end]);
    return {start, end, bounds, startM: getItem(offsetsM, index), endM: getItem(offsetsM, index + 1)};
  });
}

/** Returns the part of `segment` that `other` covers in the same direction. */
function findSegmentOverlap(segment: Segment, other: Segment): Span | null {
  const first = projectOntoSegment(other.start, segment.start, segment.end);
  const last = projectOntoSegment(other.end, segment.start, segment.end);
  if (last.fraction <= first.fraction) return null;
  const isCollinear = [first, last].every(
    ({point}) => projectOntoSegment(point, other.start, other.end).distanceM <= MAX_DEVIATION_M,
  );
  if (!isCollinear) return null;
  const lengthM = segment.endM - segment.startM;
  return {startM: segment.startM + first.fraction * lengthM, endM: segment.startM + last.fraction * lengthM};
}

/** Groups spans that overlap or adjoin, in the order of their offsets. */
export function groupSpans<Member extends Span>(spans: readonly Member[]): (Span & {members: Member[]})[] {
  const groups: (Span & {members: Member[]})[] = [];
  for (const span of spans.toSorted((first, second) => first.startM - second.startM)) {
    const group = groups.at(-1);
    if (group && span.startM <= group.endM + MAX_DEVIATION_M) {
      group.endM = Math.max(group.endM, span.endM);
      group.members.push(span);
    } else {
      groups.push({startM: span.startM, endM: span.endM, members: [span]});
    }
  }
  return groups;
}

export function indexSegments(line: MeasuredLine): BoundsIndex<Segment> {
  return createBoundsIndex(listSegments(line));
}

/** Returns the parts of the indexed line that run along `section` in its direction. */
export function findOverlaps(segments: BoundsIndex<Segment>, section: RoadSection): Span[] {
  if (segments.findIntersecting(section.bounds).length === 0) return [];
  const spans = listSegments(measureLine(decodePolyline(section.polyline))).flatMap(other =>
    segments.findIntersecting(other.bounds).flatMap(segment => findSegmentOverlap(segment, other) ?? []),
  );
  return groupSpans(spans)
    .filter(({startM, endM}) => endM - startM >= MIN_OVERLAP_M)
    .map(({startM, endM}) => ({startM, endM}));
}
