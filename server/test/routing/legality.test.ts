import {describe, expect, it} from 'vitest';
import {NO_HAZMAT, TUNNEL_CATEGORIES, TUNNEL_CODES} from '@domain/hazmat';
import {calculateMatrix} from '../../src/modules/routing/calculateMatrix';
import {createRoadNetwork} from '../support/roadNetwork';
import {buildHazmat, CAR, TRUCK, VAN} from '../support/routeRequest';
import {setUpTestServer} from '../support/testServer';
import {createRowBuilder} from './roadRows';
import {setUpRouteClient} from './routeClient';

const NIGHT = '2027-01-12T23:00:00+01:00';

const network = createRoadNetwork();
const addRow = createRowBuilder(network);

const lowBridge = addRow({maxheight: '2.2'});
const exactBridge = addRow({maxheight: '4.2'});
const truckBan = addRow({hgv: 'no'});
const axleLimit = addRow({maxaxles: '3'});
const nightBan = addRow({'hgv:conditional': 'no @ (22:00-06:00)'});
const nightWeightLimit = addRow({'maxweight:conditional': '7.5 @ (22:00-06:00)'});
const waterZone = addRow({'hazmat:water': 'no'});
const accessOnly = addRow({hgv: 'destination'});
const onlyLowBridge = addRow({maxheight: '3.5'}, {hasDetour: false});
const onlyAxleLimit = addRow({maxaxles: '3'}, {hasDetour: false});
const tunnels = Object.fromEntries(
  TUNNEL_CATEGORIES.map(category => [category, addRow({tunnel: 'yes', 'hazmat:adr_tunnel_cat': category})]),
);

const restrictor = addRow({});
restrictor.addNode(2500, {barrier: 'height_restrictor', maxheight: '3'});

const busTrap = addRow({});
busTrap.addNode(2500, {barrier: 'bus_trap'});

const truckOneWay = addRow({'oneway:hgv': '-1'});
const nightOneWay = addRow({'oneway:conditional': '-1 @ (22:00-06:00)'});

const splitTurnBan = addRow({});
splitTurnBan.addNode(500, {maxheight: '4.5'});
splitTurnBan.addTurnRestriction({restriction: 'no_straight_on'});

const nightTurnBan = addRow({});
nightTurnBan.addTurnRestriction({'restriction:conditional': 'no_straight_on @ (22:00-06:00)'});

const lengthTurnBan = addRow({});
lengthTurnBan.addTurnRestriction({'restriction:conditional': 'no_straight_on @ (length>10)'});

const exemptShortcut = addRow({maxweight: '7.5', 'maxweight:conditional': 'none @ destination'});
exemptShortcut.addWay('gate', [[5000], [5500]], {access: 'private'});
exemptShortcut.addWay('yard', [[5500], [6000]]);
exemptShortcut.addWay('ramp', [[6000], [6500]]);

const oneWayTrap = addRow({});
oneWayTrap.addWay('lane', [[2000], [2000, -100], [2300, -100]], {oneway: 'yes'});
oneWayTrap.addWay('arch', [[2300, -100], [2500]], {oneway: 'yes', maxheight: '3'});

const besideMotorway = addRow({highway: 'motorway', oneway: 'yes'});
besideMotorway.addWay('estate', [[1000], [1000, -200], [2500, -200]]);

const server = setUpTestServer({region: await network.writeExtract()});
const {postRoute, getRoute} = setUpRouteClient(server);

const getWayNames = async (stops, overrides) =>
  network.listWayNames((await getRoute(stops, overrides)).polyline);

describe('limits and bans', () => {
  it('routes a 2.6 m van around a 2.2 m bridge', async () => {
    expect(await getWayNames(lowBridge.stops, {vehicle: {...VAN, heightM: 2.6}})).toContain('detour');
  });

  it('routes a car under a 2.2 m bridge', async () => {
    expect(await getWayNames(lowBridge.stops, {vehicle: CAR})).toContain('direct');
  });

  it.each([
    [4.2, 'direct'],
    [4.21, 'detour'],
  ])('at a 4.2 m bridge, routes a height of %d m over the way %s', async (heightM, expectedWayName) => {
    expect(await getWayNames(exactBridge.stops, {vehicle: {...TRUCK, heightM}})).toContain(expectedWayName);
  });

  it('routes a truck around a truck ban', async () => {
    expect(await getWayNames(truckBan.stops)).toContain('detour');
  });

  it('routes a van with dangerous goods through a truck ban', async () => {
    expect(await getWayNames(truckBan.stops, {vehicle: VAN, ...buildHazmat('D')})).toContain('direct');
  });

  it('routes around an axle count limit, which only verification enforces', async () => {
    expect(await getWayNames(axleLimit.stops)).toContain('detour');
  });

  it('routes around a limit on a node', async () => {
    expect(await getWayNames(restrictor.stops)).toContain('detour');
  });

  it.each([2480, 2520])('reaches x = %d, 20 m beside a limit on a node', async x => {
    const {legs} = await getRoute([restrictor.getPoint(100), restrictor.getPoint(x)]);

    expect(legs[0].shortfallM).toBe(0);
  });

  it.each([
    ['a bus trap', busTrap],
    ['a one-way street for trucks', truckOneWay],
    ['a one-way street at night', nightOneWay],
    ['a turn restriction from a way that the import has split', splitTurnBan],
    ['a turn restriction at night', nightTurnBan],
    ['a turn restriction for long vehicles', lengthTurnBan],
  ])('routes a truck around %s', async (_description, {stops}) => {
    expect(await getWayNames(stops, {departAt: NIGHT})).toContain('detour');
  });

  it('routes a van through a turn restriction for long vehicles', async () => {
    expect(await getWayNames(lengthTurnBan.stops, {vehicle: VAN})).toContain('direct');
  });
});

describe('dangerous goods', () => {
  const BARRED_CATEGORIES = {B: 'BCDE', C: 'CDE', D: 'DE', E: 'E'};
  const combinations = TUNNEL_CODES.flatMap(code => TUNNEL_CATEGORIES.map(category => [code, category]));

  it.each(combinations)(
    'acceptance check 4, tunnel exclusion: code %s at category %s',
    async (code, category) => {
      const expectedWayName = BARRED_CATEGORIES[code].includes(category) ? 'detour' : 'direct';

      expect(await getWayNames(tunnels[category].stops, buildHazmat(code))).toContain(expectedWayName);
    },
  );

  it('routes around a water protection zone', async () => {
    expect(await getWayNames(waterZone.stops, buildHazmat('E'))).toContain('detour');
  });
});

describe('time bans', () => {
  it.each([
    ['at 21:50', '2027-01-12T21:50:00+01:00', 'direct'],
    ['at 21:59, to arrive during the ban', '2027-01-12T21:59:00+01:00', 'detour'],
    ['at 05:56', '2027-01-13T05:56:00+01:00', 'detour'],
    ['at 05:59, to arrive after the ban', '2027-01-13T05:59:00+01:00', 'direct'],
    ['at 22:30 summer time', '2027-07-13T22:30:00+02:00', 'detour'],
  ])('with a ban from 22:00 to 06:00, departs %s', async (_description, departAt, expectedWayName) => {
    expect(await getWayNames(nightBan.stops, {departAt})).toContain(expectedWayName);
  });

  it('counts the service time of an earlier stop', async () => {
    const stops = nightBan.stops.toSpliced(1, 0, {...nightBan.getPoint(400), serviceMin: 90});

    expect(await getWayNames(stops, {departAt: '2027-01-12T21:00:00+01:00'})).toContain('detour');
  });

  it('counts a break that is due', async () => {
    const driverHours = {continuousDrivingMin: 270, dailyDrivingMin: 270, dutyMin: 270};

    expect(await getWayNames(nightBan.stops, {departAt: '2027-01-12T21:30:00+01:00', driverHours})).toContain(
      'detour',
    );
  });

  it('applies a weight limit at night to a heavier truck', async () => {
    expect(await getWayNames(nightWeightLimit.stops, {departAt: NIGHT})).toContain('detour');
  });

  it('does not apply a weight limit at night during the day', async () => {
    expect(await getWayNames(nightWeightLimit.stops)).toContain('direct');
  });
});

describe('stops', () => {
  it('does not use an access-only road for transit', async () => {
    expect(await getWayNames(accessOnly.stops)).toContain('detour');
  });

  it('reaches a stop on an access-only road', async () => {
    const {legs} = await getRoute([accessOnly.getPoint(100), accessOnly.getPoint(2700)]);

    expect(legs[0].shortfallM).toBe(0);
  });

  it('takes no destination-exempt shortcut to a stop behind a private road', async () => {
    const wayNames = await getWayNames([exemptShortcut.getPoint(100), exemptShortcut.getPoint(6400)]);

    expect(wayNames).toEqual(['west', 'detour', 'east', 'gate', 'yard', 'ramp']);
  });

  it('reports by how much the legal road ends short of a stop', async () => {
    const {legs} = await getRoute([onlyLowBridge.getPoint(100), onlyLowBridge.getPoint(2150)]);

    expect(legs[0].shortfallM).toBeCloseTo(150, -1);
  });

  it('does not lead into a one-way street that the vehicle cannot leave', async () => {
    const stops = oneWayTrap.stops.toSpliced(1, 0, oneWayTrap.getPoint(2200, -100));

    expect(await getWayNames(stops)).toEqual(['west', 'approach', 'direct', 'east']);
  });

  it('does not end on a motorway that passes an address', async () => {
    expect(await getWayNames([besideMotorway.getPoint(100), besideMotorway.getPoint(2400, -50)])).toContain(
      'estate',
    );
  });

  it('drives on after a stop instead of turning in the road', async () => {
    const stops = [exactBridge.getPoint(100), exactBridge.getPoint(1500), exactBridge.getPoint(100)];

    expect(await getWayNames(stops)).toContain('detour');
  });

  it('refuses a moving vehicle whose only way on is illegal, instead of starting on a nearby road', async () => {
    const stops = [{...oneWayTrap.getPoint(2200, -100), headingDeg: 90}, oneWayTrap.getPoint(4900)];

    expect((await postRoute(stops)).body.code).toBe('no_legal_route');
  });

  it('reports how far from a standing vehicle the route begins when its own road is cut off', async () => {
    const {startGapM} = await getRoute([oneWayTrap.getPoint(2200, -100), oneWayTrap.getPoint(4900)]);

    expect(startGapM).toBeCloseTo(100, -1);
  });

  it('does not move between two stops at the same gate', async () => {
    const {legs} = await getRoute([
      exactBridge.getPoint(100),
      exactBridge.getPoint(1500),
      exactBridge.getPoint(1495),
    ]);

    expect(legs[1]).toMatchObject({distanceKm: 0, durationMin: 0, endOffsetM: legs[0].endOffsetM});
  });

  it.each([
    ['the graph', onlyLowBridge],
    ['verification', onlyAxleLimit],
  ])('refuses a stop whose only access %s rejects, and names it', async (_description, row) => {
    const {body} = await postRoute([row.getPoint(100), row.getPoint(800), row.getPoint(4900)]).expect(422);

    expect(body).toMatchObject({code: 'no_legal_route', details: {stopIndex: 2}});
  });
});

describe('calculateMatrix', () => {
  const CUT_OFF_POINT = oneWayTrap.getPoint(2200, -100);

  it.each([0, 1])('serves point %d from a nearby road when its own is cut off', async index => {
    const points = oneWayTrap.stops.toSpliced(index, 0, CUT_OFF_POINT);

    const {durationsMin} = await calculateMatrix(server.dependencies, {
      points,
      vehicle: TRUCK,
      hazmat: NO_HAZMAT,
    });

    expect(durationsMin.flat()).not.toContain(null);
  });
});
