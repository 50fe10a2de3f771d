import {getItem} from '@domain/arrays';
import type {Random} from '@domain/random';
import {getDistance, getMinimumBy, type Point} from '../geometry/point';
import {createAxis, getSegments} from '../geometry/polyline';
import type {Settlement} from '../layout/settlements';
import {addBuildingRow, SIDES, type Building} from './buildingRows';
import {getBuildingStyle} from './buildingStyles';
import type {MapModel} from './mapModel';
import {getSections} from './network';
import {findEstate, getParkDepth} from './zones';

export interface AddressedBuilding extends Building {
  street: string;
  houseNumber: number;
  settlement: Settlement;
}

export function getNearestSettlement(settlements: Settlement[], point: Point): Settlement {
  return (
    findEstate(point)?.settlement ??
    getMinimumBy(settlements, ({center, radiusM}) => getDistance(center, point) - radiusM)
  );
}

/** Lines each named street with buildings: odd house numbers on the left, and even ones on the right. */
export function addAddressedBuildings(
  map: MapModel,
  random: Random,
  settlements: Settlement[],
): AddressedBuilding[] {
  const buildings: AddressedBuilding[] = [];
  const nextHouseNumbers = new Map<string, number>();
  for (const {street, points, halfWidthM} of getStreetSections(map)) {
    const settlement = getNearestSettlement(settlements, getItem(points, 0));
    const axis = createAxis(getSegments(points));
    const findStyle = (point: Point) =>
      getParkDepth(settlement, point) > 0 ? null : getBuildingStyle(settlement, point);

    for (const side of SIDES) {
      const rowKey = [settlement.name, street, side].join();
      for (const building of addBuildingRow(map, random, {axis, halfWidthM, side}, findStyle)) {
        const houseNumber = nextHouseNumbers.get(rowKey) ?? (side < 0 ? 1 : 2);
        nextHouseNumbers.set(rowKey, houseNumber + 2);
        buildings.push({...building, street, houseNumber, settlement});
      }
    }
  }
  buildings.forEach(addAddressTags);
  return buildings;
}

function getStreetSections({network}: MapModel) {
  return network.lines
    .filter(line => line.kind === 'road')
    .flatMap(line =>
      getSections(line).flatMap(({points, tags}) =>
        tags.name && !tags.junction && !tags.layer
          ? [{street: tags.name, points, halfWidthM: line.halfWidthM}]
          : [],
      ),
    );
}

function addAddressTags({area, street, houseNumber, settlement}: AddressedBuilding): void {
  area.tags = {
    ...area.tags,
    'addr:street': street,
    'addr:housenumber': String(houseNumber),
    'addr:postcode': settlement.postcode,
    'addr:city': settlement.name,
  };
}
