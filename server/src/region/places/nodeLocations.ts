import {getItem} from '@domain/arrays';
import type {LatLon} from '@domain/geometry';
import type {OsmNode} from '../osm/types';

const UNITS_PER_DEGREE = 1e7;
const MISSING_COORDINATE = -(2 ** 31);

/** The coordinates of selected nodes, at 16 bytes each. A `Map` holds too few entries for a country. */
export class NodeLocations {
  private readonly nodeIds: Float64Array;
  private readonly lats: Int32Array;
  private readonly lons: Int32Array;

  constructor(nodeIdChunks: Float64Array[]) {
    this.nodeIds = new Float64Array(nodeIdChunks.reduce((count, chunk) => count + chunk.length, 0));
    let offset = 0;
    for (const chunk of nodeIdChunks) {
      this.nodeIds.set(chunk, offset);
      offset += chunk.length;
    }
    this.nodeIds.sort();
    this.lats = new Int32Array(this.nodeIds.length).fill(MISSING_COORDINATE);
    this.lons = new Int32Array(this.nodeIds.length);
  }

  /** Ignores a node that was not selected. */
  storeNode({id, lat, lon}: OsmNode): void {
    const index = this.findIndex(id);
    if (index === null) return;
    this.lats[index] = Math.round(lat * UNITS_PER_DEGREE);
    this.lons[index] = Math.round(lon * UNITS_PER_DEGREE);
  }

  /** Returns null for a node that the extract lacks. */
  findLocation(nodeId: number): LatLon | null {
    const index = this.findIndex(nodeId);
    if (index === null || this.lats[index] === MISSING_COORDINATE) return null;
    return {
      lat: getItem(this.lats, index) / UNITS_PER_DEGREE,
      lon: getItem(this.lons, index) / UNITS_PER_DEGREE,
    };
  }

  private findIndex(nodeId: number): number | null {
    let lowIndex = 0;
    let highIndex = this.nodeIds.length;
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex) >>> 1;
      if ((this.nodeIds[middleIndex] ?? Infinity) < nodeId) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return this.nodeIds[lowIndex] === nodeId ? lowIndex : null;
  }
}
