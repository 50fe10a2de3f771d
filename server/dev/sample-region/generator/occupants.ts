import type {Tags} from '../../../src/region/osm/types';
import {getMinimumBy} from '../geometry/point';
import {getSignedArea} from '../geometry/ring';
import {COMPANIES} from '../layout/businesses';
import {INDUSTRIAL_STREET_NAMES} from '../layout/names';
import {TOWNS} from '../layout/settlements';
import type {AddressedBuilding} from './addresses';
import type {Network} from './network';
import {RING_ROAD_NAME} from './throughRoads';
import {findEstate} from './zones';

export interface Occupant {
  key: string;
  name: string;
  building: AddressedBuilding;
}

const MIN_CORNER_DISTANCE_M = 70;

/** Gives each company the largest hall of its estate on a street that has no other company. */
export function addCompanies(network: Network, buildings: AddressedBuilding[]): Occupant[] {
  // A route to a corner building could end in the other street.
  let vacantHalls = buildings.filter(
    ({street, center}) =>
      INDUSTRIAL_STREET_NAMES.includes(street) &&
      network.findEdgesNear(center, MIN_CORNER_DISTANCE_M).every(({tags}) => tags.name === street),
  );
  return Object.entries(COMPANIES).map(([key, {name, estate}]) => {
    const candidates = vacantHalls.filter(({center}) => findEstate(center) === estate);
    const building = tagLargestBuilding(candidates, {name, office: 'company'});
    vacantHalls = vacantHalls.filter(
      hall => hall.street !== building.street || hall.settlement !== building.settlement,
    );
    return {key, name, building};
  });
}

/** The town halls are on the ring roads, which every vehicle may use. */
export function addTownHalls(buildings: AddressedBuilding[]): Occupant[] {
  return Object.entries(TOWNS).map(([key, town]) => {
    const name = `Rathaus ${town.name}`;
    const candidates = buildings.filter(
      ({settlement, street}) => settlement === town && street === RING_ROAD_NAME,
    );
    return {key, name, building: tagLargestBuilding(candidates, {name, amenity: 'townhall'})};
  });
}

function tagLargestBuilding(candidates: AddressedBuilding[], tags: Tags): AddressedBuilding {
  if (candidates.length === 0) throw new Error(`No building is available for name ${tags.name}`);
  const building = getMinimumBy(candidates, ({area}) => -Math.abs(getSignedArea(area.outer)));
  building.area.tags = {...building.area.tags, ...tags};
  return building;
}
