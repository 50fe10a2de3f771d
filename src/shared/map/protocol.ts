// The JSON messages between the app and the page in map-page/. The app holds all state.
import type {LatLon} from '@domain/geometry';
import type {MapCamera, MapLine, MapMarker, MapPadding, MapVehicle} from './mapTypes';
import type {TileAddress} from './tiles/tileAddress';

export interface MapScene<Line = MapLine> {
  lines: Line[];
  markers: MapMarker[];
  camera: MapCamera;
  padding: MapPadding;
  hasCenterPin: boolean;
  isDark: boolean;
  attribution: string;
}

/** Refers to the polyline of an earlier `addPolyline` message. The page discards unreferenced polylines. */
export type PageLine = Omit<MapLine, 'polyline'> & {polylineId: number};

export type PageScene = MapScene<PageLine>;

export type AppMessage =
  | {type: 'addPolyline'; polylineId: number; polyline: string}
  | {type: 'setScene'; scene: PageScene}
  | {type: 'setVehicle'; vehicle: MapVehicle | null}
  /** `base64` is empty for a tile without content, and null when the tile is unavailable. */
  | {type: 'tileResponse'; tile: TileAddress; base64: string | null}
  | {type: 'retryTiles'};

export type MapEvent =
  | {type: 'linePress'; lineId: string}
  | {type: 'markerPress'; markerId: string}
  /** A gesture has started to move the camera. */
  | {type: 'userMove'}
  /** A gesture and its inertia have ended. */
  | {type: 'moveEnd'; center: LatLon};

export type PageMessage =
  /** Sent after each load of the page, which then holds no state. */
  {type: 'ready'} | {type: 'tileRequest'; tile: TileAddress} | MapEvent;
