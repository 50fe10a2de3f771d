import {getItem} from '@domain/arrays';
import {getDistanceM, type LatLon} from '@domain/geometry';
import {getPointAtOffset, type MeasuredLine} from '@domain/measuredLine';
import type {LineSpan} from '@/shared/map/mapTypes';
import type {PageLine} from '@/shared/map/protocol';

export type DecodedLine = PageLine & {geometry: MeasuredLine};

export type LineSection = Omit<LineSpan, 'kind'> & {kind: LineSpan['kind'] | 'route'};

const SPAN_PRIORITY = ['jam', 'slow', 'later', 'empty'] as const;
const LABEL_CANDIDATE_COUNT = 25;
const OBSTACLE_SAMPLE_COUNT = 200;

/** Divides the range from `startOffsetM` to `endOffsetM` into consecutive sections of one colour each. */
export function splitIntoSections(
  spans: readonly LineSpan[],
  startOffsetM: number,
  endOffsetM: number,
): LineSection[] {
  if (startOffsetM >= endOffsetM) return [];
  const innerOffsetsM = spans
    .flatMap(span => [span.startOffsetM, span.endOffsetM])
    .filter(offsetM => offsetM > startOffsetM && offsetM < endOffsetM);
  const offsetsM = [...new Set([startOffsetM, ...innerOffsetsM, endOffsetM])].sort(
    (left, right) => left - right,
  );

  return offsetsM.slice(0, -1).map((offsetM, index) => {
    const coveringSpans = spans.filter(span => span.startOffsetM <= offsetM && offsetM < span.endOffsetM);
    const kind = SPAN_PRIORITY.find(spanKind => coveringSpans.some(span => span.kind === spanKind));
    return {kind: kind ?? 'route', startOffsetM: offsetM, endOffsetM: getItem(offsetsM, index + 1)};
  });
}

function sampleLine(line: MeasuredLine, count: number): LatLon[] {
  return Array.from({length: count}, (_value, index) =>
    getPointAtOffset(line, (line.lengthM * (index + 0.5)) / count),
  );
}

/** Returns the point of `line` that is farthest from `otherLines`, or its midpoint when there are none. */
export function findLabelPoint(line: MeasuredLine, otherLines: readonly MeasuredLine[]): LatLon {
  if (otherLines.length === 0) return getPointAtOffset(line, line.lengthM / 2);
  const obstacles = otherLines.flatMap(otherLine => sampleLine(otherLine, OBSTACLE_SAMPLE_COUNT));
  const candidates = sampleLine(line, LABEL_CANDIDATE_COUNT);
  const distancesM = candidates.map(candidate =>
    Math.min(...obstacles.map(point => getDistanceM(candidate, point))),
  );
  return getItem(candidates, distancesM.indexOf(Math.max(...distancesM)));
}
