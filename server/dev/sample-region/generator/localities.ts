import type {Random} from '@domain/random';
import {pickNumber, shuffleItems} from '../geometry/noise';
import {getDistance, movePoint, type Circle} from '../geometry/point';
import {createAxis} from '../geometry/polyline';
import {DISTRICT_NAMES} from '../layout/names';
import {ESTATES, type Settlement} from '../layout/settlements';
import {addBuildingRow, SIDES} from './buildingRows';
import {BUILDING_STYLES} from './buildingStyles';
import type {MapModel} from './mapModel';
import type {NameRegistry} from './nameRegistry';
import {acceptsJunction, getEdgesWithin} from './network';
import {getWoodlandDepth} from './zones';

const INHABITANTS_PER_M2 = {town: 0.0032, village: 0.0014};
const DISTRICT_SPACING_M = 420;
const HAMLET_CANDIDATE_COUNT = 1200;
const MIN_HAMLET_GAP_M = 1250;

/** Adds the `place` nodes of the towns, their districts and the villages. */
export function addPlaceNodes(map: MapModel, random: Random, settlements: Settlement[]): void {
  for (const {kind, name, postcode, center, radiusM} of settlements) {
    const population = Math.round(Math.PI * radiusM ** 2 * INHABITANTS_PER_M2[kind]);
    // A copy of the point, because `center` itself is a junction.
    map.nodeTags.set({...center}, {place: kind, name, population: String(population), postal_code: postcode});
    if (kind !== 'town') continue;

    const districtNames = shuffleItems(random, DISTRICT_NAMES).slice(
      0,
      Math.round(radiusM / DISTRICT_SPACING_M),
    );
    districtNames.forEach((districtName, index) => {
      const heading = (2 * Math.PI * (index + random() / 2)) / districtNames.length;
      map.nodeTags.set(movePoint(center, heading, radiusM * 0.65), {place: 'quarter', name: districtName});
    });
  }
}

/** Adds groups of farm buildings along the minor rural roads, and returns their extents. */
export function addHamlets(
  map: MapModel,
  random: Random,
  names: NameRegistry,
  settlements: Settlement[],
): Circle[] {
  const zones: Circle[] = [...settlements, ...Object.values(ESTATES)];
  const hamlets: Circle[] = [];
  const ruralEdges = map.network.lines
    .flatMap(line => line.edges)
    .filter(
      edge => acceptsJunction(edge) && !edge.tags.name && !edge.tags.ref && edge.tags.highway !== 'track',
    );

  for (const {start: center, line} of shuffleItems(random, ruralEdges).slice(0, HAMLET_CANDIDATE_COUNT)) {
    const isTooNear = (other: Circle) => getDistance(other.center, center) < other.radiusM + MIN_HAMLET_GAP_M;
    if (getWoodlandDepth(center) > -50 || zones.some(isTooNear) || hamlets.some(isTooNear)) continue;

    const radiusM = pickNumber(random, [40, 130]);
    const axis = createAxis(getEdgesWithin(line, center, radiusM));
    for (const side of SIDES) {
      addBuildingRow(map, random, {axis, halfWidthM: line.halfWidthM, side}, () => BUILDING_STYLES.farm);
    }
    map.nodeTags.set({...center}, {place: 'hamlet', name: names.takeVillageName()});
    hamlets.push({center, radiusM});
  }
  return hamlets;
}
