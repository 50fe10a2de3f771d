import type {MeasuredLine} from '@domain/measuredLine';
import type {RoadClass} from '../../routing/roadSegment';

/** Runs a Valhalla action, and returns null when it finds no road. */
export type QueryEngine = <Response>(
  action: 'locate' | 'trace_attributes',
  request: object,
) => Promise<Response | null>;

export interface RoadMatch {
  line: MeasuredLine;
  /** See `RoadSection.costShape`. */
  costLine: MeasuredLine;
  roadSpeedKmh: number;
}

/** The largest accepted distance between a publisher's coordinates and the road. */
export const SEARCH_RADIUS_M = 40;

export function isMainCarriageway(roadClass: RoadClass, use: string): boolean {
  return (roadClass === 'motorway' || roadClass === 'trunk') && use === 'road';
}
