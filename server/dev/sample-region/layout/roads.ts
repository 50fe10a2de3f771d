import {createPointFromKm, type Circle, type Point} from '../geometry/point';
import type {Country} from './extent';
import {ESTATES, TOWNS, VILLAGES, type Settlement} from './settlements';

export interface MainRoad {
  highway: 'primary' | 'secondary';
  refs: Record<Country, string>;
  waypoints: Point[];
}

export interface Interchange {
  exitNumber: string;
  /** Gives the interchange its name. */
  settlement: Settlement;
  road: MainRoad;
}

/** A settlement, an estate, or kilometres east and north. */
type Waypoint = Circle | [eastKm: number, northKm: number];

export function resolveWaypoints(...waypoints: Waypoint[]): Point[] {
  return waypoints.map(waypoint =>
    Array.isArray(waypoint) ? createPointFromKm(...waypoint) : waypoint.center,
  );
}

function createStateRoad(roadNumber: number, ...waypoints: Waypoint[]): MainRoad {
  return {
    highway: 'secondary',
    refs: {DE: `St 2${roadNumber}`, AT: `L${roadNumber}`},
    waypoints: resolveWaypoints(...waypoints),
  };
}

const {erlbruck, tannstetten, sanktFlorach} = TOWNS;
const {aubrunn, salmhausen, lindkofen, eschenwang, moosbering, ulmering, hirschwang} = VILLAGES;
const {falkenoed, rabenwies, dornkirchen, uferding, kronwiesen, weilbrunn} = VILLAGES;
const {bruckedt, seewalding, hochaurach, gruenpoint, edtkirchen, mattenau, kogelham} = VILLAGES;

const FEDERAL_ROAD: MainRoad = {
  highway: 'primary',
  refs: {DE: 'B 397', AT: 'B196'},
  waypoints: [
    ...resolveWaypoints([-12.5, 20], falkenoed, [-12.6, 10.2], ESTATES.erlbruckNorth, erlbruck, [-13.3, 4.2]),
    ...resolveWaypoints(moosbering, ESTATES.moosbering, ulmering, [-12.2, -12], [-10.6, -13], hochaurach),
    ...resolveWaypoints(gruenpoint, sanktFlorach, ESTATES.sanktFlorach, [16.5, -7.4], mattenau, [30, -4]),
  ],
};

/** Only `federal`, `direct` and the motorway cross the river, and each is the best for one kind of vehicle. */
export const MAIN_ROADS = {
  federal: FEDERAL_ROAD,
  direct: createStateRoad(
    890,
    erlbruck,
    [-11.9, 5.3],
    [-11.4, 4.4],
    aubrunn,
    salmhausen,
    [1.8, -1.8],
    [3.2, -3],
    bruckedt,
    sanktFlorach,
  ),
  tollFree: createStateRoad(
    891,
    erlbruck,
    lindkofen,
    eschenwang,
    [3.4, 8],
    [4.4, 8.9],
    ESTATES.tannstetten,
    tannstetten,
    [11, 14.6],
    kronwiesen,
    [30, 16.5],
  ),
  crossCountry: createStateRoad(
    892,
    [-4, 20],
    rabenwies,
    [-3, 11.7],
    [-3, 10.4],
    eschenwang,
    salmhausen,
    [-8.5, -2],
    moosbering,
    weilbrunn,
    [-30, -9],
  ),
  western: createStateRoad(
    893,
    erlbruck,
    ESTATES.erlbruckWest,
    hirschwang,
    [-23.6, 9.8],
    [-23.6, 11.2],
    [-22, 15],
    [-24, 20],
  ),
  riverside: createStateRoad(
    894,
    tannstetten,
    dornkirchen,
    [10.8, 8.2],
    [10.2, 7],
    uferding,
    [3.5, 3.4],
    salmhausen,
  ),
  eastern: createStateRoad(895, sanktFlorach, edtkirchen, [15.8, -2.6], [17.1, -2.6], [22, 0], [30, 4]),
  lakeside: createStateRoad(896, bruckedt, seewalding, [-1.2, -10.8], hochaurach),
  southern: createStateRoad(897, sanktFlorach, kogelham, [10, -20]),
  upland: createStateRoad(898, kogelham, [19, -17.2], [21.7, -16.1], [22.3, -14.9], [24, -11], mattenau),
};

export const MOTORWAY = {
  refs: {DE: 'A 97', AT: 'A27'},
  waypoints: [
    ...resolveWaypoints([-30, 8], [-24, 10.5], [-18, 9.5], [-12.5, 9.7], [-7, 11.3], [-1, 10.7], [5, 9.4]),
    ...resolveWaypoints([10.5, 7.6], [14, 4.9], [16.2, 0.5], [16.4, -3.5], [15.8, -7.5], [17.5, -12]),
    ...resolveWaypoints([22, -15.5], [30, -17.5]),
  ],
  /** Signposted beyond the last interchange. */
  westernDestination: 'Westerhofen',
  easternDestination: 'Ostermarkt',
};

/** From west to east. German exits are numbered in sequence, and Austrian exits by kilometre. */
export const INTERCHANGES: Interchange[] = [
  {exitNumber: '31', settlement: hirschwang, road: MAIN_ROADS.western},
  {exitNumber: '32', settlement: erlbruck, road: MAIN_ROADS.federal},
  {exitNumber: '33', settlement: eschenwang, road: MAIN_ROADS.crossCountry},
  {exitNumber: '34', settlement: tannstetten, road: MAIN_ROADS.tollFree},
  {exitNumber: '35', settlement: dornkirchen, road: MAIN_ROADS.riverside},
  {exitNumber: '7', settlement: edtkirchen, road: MAIN_ROADS.eastern},
  {exitNumber: '12', settlement: sanktFlorach, road: MAIN_ROADS.federal},
  {exitNumber: '23', settlement: mattenau, road: MAIN_ROADS.upland},
];

/** On the eastbound carriageway, between exits 33 and 34. */
export const ROADWORKS = {start: createPointFromKm(0, 10.5), lengthM: 1500};

export const RAILWAY_WAYPOINTS = [
  ...resolveWaypoints([-30, 1.5], [-21, 3], [-16, 4.7], [-12, 4.9], [-7, 5.3], [-1, 5.6], [4, 6.4]),
  ...resolveWaypoints([7, 8.8], [7.2, 12.4], [8.4, 16], [12, 20]),
];
