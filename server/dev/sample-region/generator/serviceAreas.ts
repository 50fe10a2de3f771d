import {createSpline} from '../geometry/curves';
import type {Point} from '../geometry/point';
import {createAxis} from '../geometry/polyline';
import {closeRing, type Ring} from '../geometry/ring';
import {SERVICE_AREAS, type ServiceArea} from '../layout/businesses';
import type {MainLines} from './mainLines';
import type {MapModel} from './mapModel';

export interface Amenity {
  key: string;
  name: string;
  point: Point;
}

export interface Amenities {
  fuelStations: (Amenity & {brand: string})[];
  truckParkings: Amenity[];
}

/** Converts fractions of the area's half length and of the service road's distance from the main road. */
type GetLocalPoint = (ahead: number, right: number) => Point;

const FUEL_TAGS = {
  amenity: 'fuel',
  hgv: 'yes',
  'fuel:diesel': 'yes',
  'fuel:HGV_diesel': 'yes',
  'fuel:octane_95': 'yes',
  'fuel:adblue': 'yes',
  opening_hours: '24/7',
};
const PARKING_TAGS = {amenity: 'parking', hgv: 'designated', 'capacity:hgv': '40'};
const CHARGING_TAGS = {amenity: 'charging_station', hgv: 'yes', motorcar: 'yes', 'socket:type2_combo': '4'};

/** Adds the fuel stations, chargers and truck parking, each on a service road parallel to its main road. */
export function addServiceAreas(map: MapModel, lines: MainLines): Amenities {
  const amenities: Amenities = {fuelStations: [], truckParkings: []};
  for (const [key, area] of Object.entries(SERVICE_AREAS)) {
    const {name, fuelBrand: brand} = area;
    const getLocalPoint = addServiceRoad(map, lines, area);
    map.addFootprint(createRectangle(getLocalPoint, 0.85, 0.3, 2.2), {landuse: 'retail'});
    if (brand) {
      const point = getLocalPoint(0, 1.2);
      map.nodeTags.set(point, {...FUEL_TAGS, name, brand});
      map.addFootprint(createRectangle(getLocalPoint, 0.16, 1.45, 1.9), {
        building: 'retail',
        'building:levels': '1',
      });
      amenities.fuelStations.push({key, name, brand, point});
    }
    if (area.hasTruckParking) {
      const point = getLocalPoint(0.35, 1.2);
      map.nodeTags.set(point, {...PARKING_TAGS, name});
      amenities.truckParkings.push({key, name, point});
    }
    if (area.hasCharging)
      map.nodeTags.set(getLocalPoint(-0.35, 1.2), {...CHARGING_TAGS, name: `Ladepark ${name}`});
  }
  return amenities;
}

function addServiceRoad({network}: MapModel, lines: MainLines, area: ServiceArea): GetLocalPoint {
  const line = typeof area.road === 'string' ? lines[area.road] : lines.getRoadLine(area.road);
  const {halfLengthM, distanceM} = getSize(area);
  const axis = createAxis(line.edges);
  const offsetM = axis.getOffset(area.position);
  const getLocalPoint: GetLocalPoint = (ahead, right) =>
    axis.getPoint(offsetM + ahead * halfLengthM, right * distanceM);

  const controlPoints = [
    network.insertVertex(line, getLocalPoint(-1, 0)),
    getLocalPoint(-0.55, 0.88),
    getLocalPoint(0, 1),
    getLocalPoint(0.55, 0.88),
    network.insertVertex(line, getLocalPoint(1, 0)),
  ];
  const oneway = line.kind === 'motorway' ? 'yes' : 'no';
  network.addLine(line.kind, createSpline(controlPoints, 15), 5, {
    highway: 'service',
    oneway,
    maxspeed: '30',
  });
  return getLocalPoint;
}

function getSize({road, hasTruckParking}: ServiceArea) {
  if (typeof road === 'string') return {halfLengthM: 280, distanceM: 55};
  return hasTruckParking ? {halfLengthM: 110, distanceM: 50} : {halfLengthM: 55, distanceM: 26};
}

function createRectangle(getLocalPoint: GetLocalPoint, halfLength: number, near: number, far: number): Ring {
  return closeRing([
    getLocalPoint(-halfLength, near),
    getLocalPoint(-halfLength, far),
    getLocalPoint(halfLength, far),
    getLocalPoint(halfLength, near),
  ]);
}
