import {tracePolygons, type DepthField} from '../geometry/contours';
import {getNoise} from '../geometry/noise';
import {getDistance, type Circle} from '../geometry/point';
import {getBox, SpatialIndex} from '../geometry/spatialIndex';
import {EXTENT} from '../layout/extent';
import {ESTATES} from '../layout/settlements';
import type {MapModel} from './mapModel';
import {getWoodlandDepth, isNearLake} from './zones';

const CELL_SIZE_M = 125;
// A depth below this has no effect on a contour.
const MIN_DEPTH_M = -500;

/** Adds forests, and meadows along the water. Returns the depth field of the land that remains for farming. */
export function addVegetation(map: MapModel, hamlets: Circle[]): DepthField {
  const edges = map.network.lines.flatMap(line => line.edges);
  const getWaterDepth = createUnionField(
    edges
      .filter(({line}, index) => line.kind === 'water' && index % 2 === 0)
      .map(({start, line}) => ({center: start, radiusM: 2 * line.halfWidthM})),
  );
  const getHillDepth = createUnionField(
    edges.filter(({tags}) => tags.tunnel).map(({start}) => ({center: start, radiusM: 200})),
  );
  const streetCircles = edges
    .filter(({line, tags}, index) => line.kind === 'road' && tags.name && index % 4 === 0)
    .map(({start}) => ({center: start, radiusM: 110}));
  const getBuiltUpDepth = createUnionField([
    ...streetCircles,
    ...Object.values(ESTATES),
    ...hamlets.map(({center, radiusM}) => ({center, radiusM: radiusM + 90})),
  ]);

  const getMeadowDepth: DepthField = point => {
    const depthM = getWaterDepth(point) + 520 * (getNoise(point, 900) - 0.32);
    return depthM < -CELL_SIZE_M ? depthM : Math.min(depthM, -getBuiltUpDepth(point));
  };
  const getForestDepth: DepthField = point => {
    // Forests cover the hills above the tunnels.
    const depthM = getWoodlandDepth(point) + (getHillDepth(point) - MIN_DEPTH_M) * 0.6;
    if (depthM < -CELL_SIZE_M) return depthM;
    if (isNearLake(point, 0)) return -CELL_SIZE_M;
    return Math.min(
      depthM,
      -getMeadowDepth(point),
      -getBuiltUpDepth(point) - 350 * getNoise(point, 380) + 60,
    );
  };

  map.addAreas(tracePolygons(EXTENT, CELL_SIZE_M, getMeadowDepth), {landuse: 'meadow'});
  map.addAreas(tracePolygons(EXTENT, CELL_SIZE_M, getForestDepth), {landuse: 'forest'});
  return point => -Math.max(getForestDepth(point), getMeadowDepth(point), getBuiltUpDepth(point));
}

function createUnionField(circles: Circle[]): DepthField {
  const index = new SpatialIndex<Circle>(400);
  for (const circle of circles)
    index.insertItem(circle, getBox([circle.center], circle.radiusM - MIN_DEPTH_M));
  return point =>
    index
      .findItems(getBox([point]))
      .reduce(
        (depthM, {center, radiusM}) => Math.max(depthM, radiusM - getDistance(center, point)),
        MIN_DEPTH_M,
      );
}
