import type {Place} from '@domain/place';
import type {Point} from '../geometry/point';
import {createAxis} from '../geometry/polyline';
import {convertToLatLon, getCountry, TIME_ZONES} from '../layout/extent';
import {ROADWORKS} from '../layout/roads';
import type {Settlement} from '../layout/settlements';
import {getNearestSettlement} from './addresses';
import type {Line} from './network';
import type {Occupant} from './occupants';
import type {RestrictedSection} from './restrictions';
import type {Amenities, Amenity} from './serviceAreas';

interface LandmarkSources extends Amenities {
  settlements: Settlement[];
  companies: Occupant[];
  townHalls: Occupant[];
  restrictions: RestrictedSection[];
  eastbound: Line;
  getNodeId: (point: Point) => number;
}

/** Returns the content of `landmarks.generated.ts`. */
export function describeLandmarks(sources: LandmarkSources) {
  function describePoint(point: Point): Place {
    const {postcode, name} = getNearestSettlement(sources.settlements, point);
    return {
      address: `${postcode} ${name}`,
      ...convertToLatLon(point),
      timeZone: TIME_ZONES[getCountry(point)],
    };
  }

  function describeOccupant({name, building: {center, street, houseNumber, settlement}}: Occupant) {
    const address = `${street} ${houseNumber}, ${settlement.postcode} ${settlement.name}`;
    return {name, ...describePoint(center), address};
  }

  function describeAmenity({name, point}: Amenity) {
    return {name, ...describePoint(point), osmId: sources.getNodeId(point)};
  }

  return {
    companies: indexByKey(sources.companies, describeOccupant),
    townHalls: indexByKey(sources.townHalls, describeOccupant),
    fuelStations: indexByKey(sources.fuelStations, station => ({
      ...describeAmenity(station),
      brand: station.brand,
    })),
    truckParkings: indexByKey(sources.truckParkings, describeAmenity),
    restrictions: indexByKey(sources.restrictions, ({before, middle, after}) => ({
      before: describePoint(before),
      middle: describePoint(middle),
      after: describePoint(after),
    })),
    roadworks: getRoadworksPoints(sources.eastbound).map(convertToLatLon),
  };
}

function getRoadworksPoints(carriageway: Line): Point[] {
  const axis = createAxis(carriageway.edges);
  const startOffsetM = axis.getOffset(ROADWORKS.start);
  return [0, 0.25, 0.5, 0.75, 1].map(fraction => axis.getPoint(startOffsetM + fraction * ROADWORKS.lengthM));
}

function indexByKey<Item extends {key: string}, Value>(items: Item[], describeItem: (item: Item) => Value) {
  return Object.fromEntries(items.map(item => [item.key, describeItem(item)]));
}
