import proj4 from 'proj4';
import {getItem} from '@domain/arrays';
import type {LatLon} from '@domain/geometry';
import {findChild, findElements, findNumber, findText, findTexts, type XmlElement} from '../../../feeds/xml';

export interface Heading {
  bearingDeg: number;
  toleranceDeg: number;
}

export type RecordLocation = {isBidirectional: boolean; isSlipRoad: boolean} & (
  | {type: 'lines'; /** Each in the direction of travel. */ lines: LatLon[][]}
  | {type: 'point'; point: LatLon; heading: Heading | null}
);

export const BEARING_TOLERANCE_DEG = 60;
// A compass direction describes the whole road, which can deviate from it locally.
const COMPASS_TOLERANCE_DEG = 90;
// prettier-ignore
const COMPASS_DIRECTIONS = [
  'northBound', 'northEastBound', 'eastBound', 'southEastBound',
  'southBound', 'southWestBound', 'westBound', 'northWestBound',
];
// prettier-ignore
const DIRECTION_ELEMENT_NAMES = [
  'tpegDirection', 'tpegDirectionRoad', 'directionRelativeOnLinearSection', 'directionRelativeAtPoint',
  'directionBoundOnLinearSection', 'directionOnLinearSection', 'alertCDirectionCoded', 'alertCAffectedDirection',
];
const BIDIRECTIONAL_VALUES = ['both', 'bothWays', 'allDirections'];
// prettier-ignore
const SLIP_ROAD_CARRIAGEWAYS = [
  'entrySlipRoad', 'exitSlipRoad', 'slipRoads', 'connectingCarriageway', 'serviceRoad',
  'leftHandFeederRoad', 'rightHandFeederRoad',
];
const NON_MOTORIZED_CARRIAGEWAYS = ['cycleTrack', 'footpath'];

/** EPSG:31370. */
const belgianLambert72 = proj4(
  '+proj=lcc +lat_0=90 +lon_0=4.36748666666667 +lat_1=51.1666672333333 +lat_2=49.8333339 +x_0=150000.013 ' +
    '+y_0=5400088.438 +ellps=intl +towgs84=-106.8686,52.2978,-103.7239,0.3366,-0.457,1.8422,-1.2747 +units=m',
);

function isValidPoint({lat, lon}: LatLon): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

function parsePoint(element: XmlElement | undefined): LatLon {
  return {lat: findNumber(element, 'latitude') ?? NaN, lon: findNumber(element, 'longitude') ?? NaN};
}

function convertPosition(first: number, second: number, srsName: string): LatLon {
  if (srsName.endsWith('CRS84')) return {lat: second, lon: first};
  if (!srsName.endsWith('31370')) return {lat: first, lon: second};
  const {x, y} = belgianLambert72.inverse({x: first, y: second});
  return {lat: y, lon: x};
}

function parseLineString(element: XmlElement): LatLon[] {
  const srsName = element.attributes.srsName ?? findText(element, 'srsName');
  const dimensionCount = element.attributes.srsDimension === '3' ? 3 : 2;
  const values = findText(element, 'posList').split(/\s+/).map(Number);
  if (values.length % dimensionCount !== 0 || !values.every(Number.isFinite)) return [];
  return Array.from({length: values.length / dimensionCount}, (_value, index) =>
    convertPosition(
      getItem(values, index * dimensionCount),
      getItem(values, index * dimensionCount + 1),
      srsName,
    ),
  );
}

function parseEndpoints(element: XmlElement): LatLon[] {
  return [findChild(element, 'from', 'start'), findChild(element, 'to', 'end')].map(parsePoint);
}

function parseLines(location: XmlElement | undefined): LatLon[][] {
  const isValidLine = (points: LatLon[]) => points.length >= 2 && points.every(isValidPoint);
  const lines = findElements(location, 'gmlLineString').map(parseLineString).filter(isValidLine);
  if (lines.length > 0) return lines;
  return findElements(location, 'tpegLinearLocation', 'linearByCoordinates')
    .map(parseEndpoints)
    .filter(isValidLine);
}

function parseHeading(location: XmlElement | undefined): Heading | null {
  // Publishers send 0 for an unknown bearing.
  const bearingDeg = findNumber(location, 'bearing') ?? 0;
  if (bearingDeg > 0) return {bearingDeg, toleranceDeg: BEARING_TOLERANCE_DEG};
  // Spain's DGT states the direction by kilometre posts, and sends one compass direction for both carriageways.
  if (findText(location, 'tpegDirectionRoad')) return null;
  const compassIndex = COMPASS_DIRECTIONS.indexOf(findText(location, 'tpegDirection'));
  if (compassIndex < 0) return null;
  return {bearingDeg: (compassIndex * 360) / COMPASS_DIRECTIONS.length, toleranceDeg: COMPASS_TOLERANCE_DEG};
}

function findLocation(record: XmlElement): XmlElement | undefined {
  return findChild(record, 'groupOfLocations', 'locationReference');
}

/** Version 3 wraps each carriageway and lane in another element of that name, which has no text. */
function listLocationValues(record: XmlElement, ...elementNames: string[]): string[] {
  return findTexts(findLocation(record), ...elementNames).filter(text => text !== '');
}

function isOnlyOnCarriageways(record: XmlElement, carriageways: string[]): boolean {
  const values = listLocationValues(record, 'carriageway');
  return values.length > 0 && values.every(value => carriageways.includes(value));
}

export function isBesideRoad(record: XmlElement): boolean {
  return isOnlyOnCarriageways(record, NON_MOTORIZED_CARRIAGEWAYS);
}

export function affectsAllLanes(record: XmlElement): boolean {
  const lanes = listLocationValues(record, 'lane', 'laneUsage');
  return lanes.length === 0 || lanes.includes('allLanesCompleteCarriageway');
}

export function parseLocation(record: XmlElement): RecordLocation | null {
  const location = findLocation(record);
  const properties = {
    isBidirectional: findTexts(location, ...DIRECTION_ELEMENT_NAMES).some(text =>
      BIDIRECTIONAL_VALUES.includes(text),
    ),
    isSlipRoad: isOnlyOnCarriageways(record, SLIP_ROAD_CARRIAGEWAYS),
  };

  const lines = parseLines(location);
  if (lines.length > 0) return {...properties, type: 'lines', lines};
  const point = parsePoint(findElements(location, 'pointCoordinates')[0]);
  return isValidPoint(point) ? {...properties, type: 'point', point, heading: parseHeading(location)} : null;
}
