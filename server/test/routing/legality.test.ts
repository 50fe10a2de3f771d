import {describe, expect, it} from 'vitest';
import {TUNNEL_CATEGORIES, TUNNEL_CODES} from '@domain/hazmat';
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

const server = setUpTestServer({region: await network.writeExtract()});
const {getRoute} = setUpRouteClient(server);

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
