import {LngLatBounds, MercatorCoordinate, type Map as MapLibreMap} from 'maplibre-gl';
import {interpolatePoint, type LatLon} from '@domain/geometry';
import type {MapPadding} from '@/shared/map/mapTypes';
import {interpolateBearing, interpolateNumber, type VehiclePose} from './vehiclePose';

export interface CameraView {
  center: LatLon;
  zoom: number;
  bearing: number;
  pitch: number;
  padding: MapPadding;
}

export const FOLLOW_PITCH_DEG = 55;
// Distance of the vehicle from the bottom of the uncovered area, as a share of that area's height.
const VEHICLE_BOTTOM_SHARE = 0.22;
const FIT_MARGIN_X = 44;
const FIT_MARGIN_Y = 32;
const MIN_FIT_SIZE = 48;
const MAX_FIT_ZOOM = 15;

export function convertLngLat({lat, lng}: {lat: number; lng: number}): LatLon {
  return {lat, lon: lng};
}

function getUncoveredSize(map: MapLibreMap, {top, right, bottom, left}: MapPadding) {
  const {clientWidth, clientHeight} = map.getContainer();
  return {width: Math.max(0, clientWidth - left - right), height: Math.max(0, clientHeight - top - bottom)};
}

export function getCurrentView(map: MapLibreMap): CameraView {
  const {top = 0, right = 0, bottom = 0, left = 0} = map.getPadding();
  return {
    center: convertLngLat(map.getCenter()),
    zoom: map.getZoom(),
    bearing: map.getBearing(),
    pitch: map.getPitch(),
    padding: {top, right, bottom, left},
  };
}

/** Unlike `map.cameraForBounds`, also returns a view when `padding` leaves almost no space. */
export function getFitView(map: MapLibreMap, points: readonly LatLon[], padding: MapPadding): CameraView {
  const bounds = new LngLatBounds();
  for (const {lat, lon} of points) bounds.extend([lon, lat]);
  const min = MercatorCoordinate.fromLngLat(bounds.getNorthWest());
  const max = MercatorCoordinate.fromLngLat(bounds.getSouthEast());
  const {width, height} = getUncoveredSize(map, padding);
  const worldSize = Math.min(
    Math.max(MIN_FIT_SIZE, width - 2 * FIT_MARGIN_X) / (max.x - min.x),
    Math.max(MIN_FIT_SIZE, height - 2 * FIT_MARGIN_Y) / (max.y - min.y),
  );
  const center = new MercatorCoordinate((min.x + max.x) / 2, (min.y + max.y) / 2).toLngLat();
  // At zoom 0 the world is 512 points wide.
  const zoom = Math.min(MAX_FIT_ZOOM, Math.log2(worldSize / 512));
  return {center: convertLngLat(center), zoom, bearing: 0, pitch: 0, padding};
}

export function getFollowView(map: MapLibreMap, pose: VehiclePose, padding: MapPadding): CameraView {
  const top = padding.top + getUncoveredSize(map, padding).height * (1 - 2 * VEHICLE_BOTTOM_SHARE);
  return {
    center: pose.point,
    zoom: pose.zoom,
    bearing: pose.headingDeg,
    pitch: FOLLOW_PITCH_DEG,
    padding: {...padding, top},
  };
}

export function interpolateView(start: CameraView, end: CameraView, fraction: number): CameraView {
  const interpolateEdge = (edge: keyof MapPadding) =>
    interpolateNumber(start.padding[edge], end.padding[edge], fraction);
  return {
    center: interpolatePoint(start.center, end.center, fraction),
    // The zoom changes late, so that the end point stays in view while the camera approaches it.
    zoom: interpolateNumber(start.zoom, end.zoom, fraction ** 4),
    bearing: interpolateBearing(start.bearing, end.bearing, fraction),
    pitch: interpolateNumber(start.pitch, end.pitch, fraction),
    padding: {
      top: interpolateEdge('top'),
      right: interpolateEdge('right'),
      bottom: interpolateEdge('bottom'),
      left: interpolateEdge('left'),
    },
  };
}
