import type {Directions, Hazard} from '@domain/directions';
import type {LatLon} from '@domain/geometry';
import type {RouteStop} from '@domain/stop';
import type {LineSpan, MapLine, MapMarker} from './mapTypes';

const MIN_JAM_DELAY_MIN = 5;
// A feed can report an event at a single point.
const MIN_TRAFFIC_SPAN_M = 100;

function createTrafficSpans(hazards: readonly Hazard[]): LineSpan[] {
  return hazards
    .filter(hazard => hazard.type === 'traffic')
    .map(({cause, delayMin, offsetM, lengthM}) => ({
      kind: cause === 'jam' || cause === 'closure' || delayMin >= MIN_JAM_DELAY_MIN ? 'jam' : 'slow',
      startOffsetM: offsetM,
      endOffsetM: offsetM + Math.max(lengthM, MIN_TRAFFIC_SPAN_M),
    }));
}

/** Returns the route's line with its traffic colours. */
export function createRouteLine(
  {polyline, hazards}: Pick<Directions, 'polyline' | 'hazards'>,
  id = 'route',
): MapLine {
  return {id, kind: 'route', polyline, spans: createTrafficSpans(hazards)};
}

/** Dims the route after `legEndOffsetM`, so that a junction which it passes again shows only one way to go. */
export function createGuidedLine(
  directions: Pick<Directions, 'polyline' | 'hazards'>,
  legEndOffsetM: number,
): MapLine {
  const {spans = [], ...line} = createRouteLine(directions);
  // JSON cannot represent Infinity.
  return {
    ...line,
    spans: [...spans, {kind: 'later', startOffsetM: legEndOffsetM, endOffsetM: Number.MAX_SAFE_INTEGER}],
  };
}

export function createStartMarker({lat, lon}: LatLon): MapMarker {
  return {id: 'start', kind: 'start', lat, lon};
}

type MarkedStop = Pick<RouteStop, 'id' | 'lat' | 'lon' | 'kind'> & Partial<Pick<RouteStop, 'status'>>;

/** Returns one marker per stop, numbered from 1. */
export function createStopMarkers(stops: readonly MarkedStop[]): MapMarker[] {
  return stops.map(({id, lat, lon, kind, status}, index) => ({
    id,
    lat,
    lon,
    kind: 'stop',
    stopKind: kind,
    number: index + 1,
    isDone: status === 'done' || status === 'failed',
  }));
}
