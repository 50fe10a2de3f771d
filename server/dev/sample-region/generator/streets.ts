import type {Random} from '@domain/random';
import {getDistance, type Circle, type Point} from '../geometry/point';
import {getExtentDepth} from '../layout/extent';
import {ALLEY_NAMES, AVENUE_NAMES, INDUSTRIAL_STREET_NAMES, RESIDENTIAL_STREET_NAMES} from '../layout/names';
import {ESTATES, TOWNS, type Settlement} from '../layout/settlements';
import type {MapModel} from './mapModel';
import type {NameRegistry} from './nameRegistry';
import {addTags, type Line} from './network';
import {growStreets} from './streetGrowth';
import {STREET_PATTERNS, type StreetPattern} from './streetPatterns';
import {findEstate, getParkDepth, getZoneDepth, isInZone, MAX_ZONE_RATIO, OLD_TOWN_RATIO} from './zones';

/** Adds the named streets of towns, villages and estates, from the most to the least important. */
export function addStreets(
  map: MapModel,
  random: Random,
  names: NameRegistry,
  settlements: Settlement[],
): void {
  function fillZone(zone: Circle, pattern: StreetPattern, containsPoint: (point: Point) => boolean): Line[] {
    const edges = map.network.findEdgesNear(zone.center, zone.radiusM * MAX_ZONE_RATIO);
    return growStreets(map, random, pattern, {edges, containsPoint});
  }

  function nameStreets(streets: Line[], settlement: Settlement, candidates: string[]): void {
    for (const {edges} of streets) addTags(edges, {name: names.takeStreetName(settlement, candidates)});
  }

  const {alley, avenue, industrial, residential} = STREET_PATTERNS;
  for (const town of Object.values(TOWNS)) {
    const isInOldTown = (point: Point) =>
      getDistance(town.center, point) < town.radiusM * OLD_TOWN_RATIO * 1.3;
    nameStreets(fillZone(town, alley, isInOldTown), town, ALLEY_NAMES);
    const avenues = fillZone(
      town,
      avenue,
      point => !isInOldTown(point) && !findEstate(point) && getZoneDepth(town, point) > -250,
    );
    nameStreets(avenues, town, AVENUE_NAMES);
  }
  for (const estate of Object.values(ESTATES)) {
    const streets = fillZone(estate, industrial, point => isInZone(estate, point));
    nameStreets(streets, estate.settlement, INDUSTRIAL_STREET_NAMES);
  }
  for (const settlement of settlements) {
    const streets = fillZone(
      settlement,
      residential,
      point => isInZone(settlement, point) && !findEstate(point) && getParkDepth(settlement, point) < 0,
    );
    nameStreets(streets, settlement, RESIDENTIAL_STREET_NAMES);
  }
}

/** Adds the unnamed lanes and farm tracks between the settlements. */
export function addRuralRoads(map: MapModel, random: Random, settlements: Settlement[]): void {
  const zones = [...settlements, ...Object.values(ESTATES)];
  const containsPoint = (point: Point) =>
    getExtentDepth(point) > 0 && !zones.some(zone => isInZone(zone, point));
  for (const pattern of [STREET_PATTERNS.lane, STREET_PATTERNS.track]) {
    growStreets(map, random, pattern, {edges: map.network.lines.flatMap(line => line.edges), containsPoint});
  }
}
