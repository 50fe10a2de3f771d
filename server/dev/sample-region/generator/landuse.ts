import {tracePolygons} from '../geometry/contours';
import {getDistance, type Circle, type Point} from '../geometry/point';
import {getBox} from '../geometry/spatialIndex';
import {ESTATES, TOWNS} from '../layout/settlements';
import {BUILDING_STYLES} from './buildingStyles';
import type {Area, MapModel} from './mapModel';
import {getParkDepth, MAX_ZONE_RATIO} from './zones';

const CELL_SIZE_M = 60;

/** Outlines the built-up areas around the existing buildings, and the parks. */
export function addLanduse(map: MapModel, residentialZones: Circle[]): void {
  const isHall = ({tags}: Area) => tags.building === BUILDING_STYLES.hall.type;
  const isDwelling = (area: Area) => 'building' in area.tags && !isHall(area);

  for (const zone of residentialZones) {
    const polygons = traceZone(zone, point => getBuiltUpDepth(map, point, isDwelling, 42));
    map.addAreas(polygons, {landuse: 'residential'});
  }
  for (const estate of Object.values(ESTATES)) {
    const polygons = traceZone(estate, point => getBuiltUpDepth(map, point, isHall, 62));
    map.addAreas(polygons, {landuse: 'industrial', name: estate.name});
  }
  for (const town of Object.values(TOWNS)) {
    const polygons = traceZone(town, point => getParkDepth(town, point));
    map.addAreas(polygons, {leisure: 'park'});
  }
}

function traceZone({center, radiusM}: Circle, getDepth: (point: Point) => number) {
  return tracePolygons(getBox([center], radiusM * MAX_ZONE_RATIO + 200), CELL_SIZE_M, getDepth);
}

function getBuiltUpDepth(
  map: MapModel,
  point: Point,
  isIncluded: (area: Area) => boolean,
  marginM: number,
): number {
  let distanceM = marginM + CELL_SIZE_M;
  for (const {outer} of map.footprints.findItems(getBox([point], distanceM)).filter(isIncluded)) {
    for (const corner of outer) distanceM = Math.min(distanceM, getDistance(corner, point));
  }
  return marginM - distanceM;
}
