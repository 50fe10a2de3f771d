// The parts of Valhalla's JSON responses that routing reads.
import type {RoadClass} from '../roadSegment';

/** Each property is a bit mask of directions. */
export interface ValhallaLane {
  directions: number;
  active?: number;
  valid?: number;
}

export interface ValhallaSignElement {
  text: string;
}

export interface ValhallaManeuver {
  type: number;
  begin_shape_index: number;
  bearing_before?: number;
  bearing_after?: number;
  street_names?: string[];
  begin_street_names?: string[];
  roundabout_exit_count?: number;
  lanes?: ValhallaLane[];
  sign?: Partial<Record<`exit_${'number' | 'branch' | 'toward' | 'name'}_elements`, ValhallaSignElement[]>>;
}

export interface ValhallaLeg {
  shape: string;
  maneuvers: ValhallaManeuver[];
}

export interface ValhallaRoute {
  trip: {legs: ValhallaLeg[]; warnings?: {code: number; text: string}[]};
}

export interface ValhallaEdge {
  way_id: number;
  forward: boolean;
  traversability?: 'forward' | 'backward' | 'both';
  road_class: RoadClass;
  use: string;
  names?: string[];
  speed: number;
  drive_on_right: boolean;
  end_heading: number;
  begin_shape_index: number;
  end_shape_index: number;
  end_node: {admin_index: number; elapsed_time: number; transition_time: number};
}

export interface ValhallaTrace {
  shape: string;
  /** The `dataset_id` with which the graph was built. */
  osm_changeset?: number;
  edges: ValhallaEdge[];
  admins?: {country_code?: string}[];
}

/** Selects the properties of `ValhallaTrace`. */
// prettier-ignore
export const TRACE_ATTRIBUTES = [
  'shape', 'osm_changeset', 'admin.country_code', 'node.admin_index', 'node.elapsed_time', 'node.transition_time',
  'edge.way_id', 'edge.forward', 'edge.traversability', 'edge.road_class', 'edge.use', 'edge.names',
  'edge.speed', 'edge.drive_on_right', 'edge.end_heading', 'edge.begin_shape_index', 'edge.end_shape_index',
];
