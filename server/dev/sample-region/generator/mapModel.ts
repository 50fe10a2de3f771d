import type {Tags} from '../../../src/region/osm/types';
import type {Polygon} from '../geometry/contours';
import type {Point} from '../geometry/point';
import {areRingsOverlapping, isSegmentNearRing, type Ring} from '../geometry/ring';
import {getBox, SpatialIndex} from '../geometry/spatialIndex';
import {Network} from './network';

export interface Area extends Polygon {
  tags: Tags;
}

/** The map under construction, which each stage of the generator extends. */
export class MapModel {
  readonly network = new Network();
  readonly nodeTags = new Map<Point, Tags>();
  readonly areas: Area[] = [];
  /** The areas that nothing else may overlap: buildings, forecourts and fields. */
  readonly footprints = new SpatialIndex<Area>(150);

  addAreas(polygons: readonly Polygon[], tags: Tags): void {
    this.areas.push(...polygons.map(polygon => ({...polygon, tags})));
  }

  addFootprint(outer: Ring, tags: Tags): Area {
    const area = {outer, holes: [], tags};
    this.areas.push(area);
    this.footprints.insertItem(area, getBox(outer));
    return area;
  }

  /** Returns whether `ring` overlaps no line and no footprint. */
  isVacant(ring: Ring): boolean {
    return (
      !this.footprints.findItems(getBox(ring)).some(({outer}) => areRingsOverlapping(ring, outer)) &&
      !this.network.findEdgesInBox(ring).some(edge => isSegmentNearRing(edge, ring, edge.line.halfWidthM))
    );
  }
}
