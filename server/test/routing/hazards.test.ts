import {describe, expect, it} from 'vitest';
import {createRoadNetwork} from '../support/roadNetwork';
import {buildHazmat, VAN} from '../support/routeRequest';
import {setUpTestServer} from '../support/testServer';
import {createRowBuilder} from './roadRows';
import {setUpRouteClient} from './routeClient';

const network = createRoadNetwork();
const addRow = createRowBuilder(network);

const exactBridge = addRow({maxheight: '4.2'});
const nightBan = addRow({'hgv:conditional': 'no @ (22:00-06:00)'});
const exemptNightBan = addRow({'hgv:conditional': 'destination @ (22:00-06:00)'});
const seasonalBan = addRow({'hgv:conditional': 'no @ (Jan 14-Mar 31)'});
const holidayBan = addRow({'hgv:conditional': 'no @ PH'});
const advisoryZone = addRow({'hazmat:water': 'permissive'});
const onlyAccess = addRow({hgv: 'destination'}, {hasDetour: false});
const onlyLowBridge = addRow({maxheight: '3.5'}, {hasDetour: false});
const ferry = addRow(
  {highway: '', route: 'ferry', motor_vehicle: 'yes', duration: '00:20'},
  {hasDetour: false},
);
const oneWayToll = addRow({'toll:forward': 'yes'}, {hasDetour: false});
const tunnel = addRow({tunnel: 'yes', 'hazmat:adr_tunnel_cat': 'D'});

const server = setUpTestServer({region: await network.writeExtract()});
const {getRoute} = setUpRouteClient(server);

const getHazardTypes = async (stops, overrides) =>
  (await getRoute(stops, overrides)).hazards.map(({type}) => type);

describe('hazards', () => {
  it('reports a tight clearance with its position and limit', async () => {
    const {hazards} = await getRoute(exactBridge.stops);

    expect(hazards).toEqual([
      {
        type: 'clearance',
        limitKind: 'height',
        limit: 4.2,
        offsetM: expect.closeTo(1900, -1),
        lengthM: expect.closeTo(1000, -1),
      },
    ]);
  });

  it('does not report a clearance that is ample', async () => {
    expect(await getHazardTypes(exactBridge.stops, {vehicle: VAN})).toEqual([]);
  });

  it('reports a tunnel with its category and extent', async () => {
    const {hazards} = await getRoute(tunnel.stops);

    expect(hazards).toMatchObject([{type: 'tunnel', category: 'D', lengthM: expect.closeTo(1000, -2)}]);
  });

  it('reports an advisory water zone to a vehicle with dangerous goods', async () => {
    expect(await getHazardTypes(advisoryZone.stops, buildHazmat('E'))).toEqual(['water_zone']);
  });

  it('reports an access-only road that is the only access', async () => {
    expect(await getHazardTypes(onlyAccess.stops)).toEqual(['access_only']);
  });

  it('reports a night ban on a route by day', async () => {
    expect(await getHazardTypes(nightBan.stops)).toEqual(['time_ban']);
  });

  it('does not report a night ban for trucks to a van', async () => {
    expect(await getHazardTypes(nightBan.stops, {vehicle: VAN})).toEqual([]);
  });

  it.each([
    ['forward', oneWayToll.stops, ['toll_start']],
    ['backward', oneWayToll.stops.toReversed(), []],
  ])('evaluates toll:forward for the direction %s', async (_direction, stops, expectedTypes) => {
    expect(await getHazardTypes(stops)).toEqual(expectedTypes);
  });

  it('reports a ferry', async () => {
    expect(await getHazardTypes(ferry.stops)).toContain('ferry');
  });

  it('reports the U-turn after a stop in a dead end', async () => {
    const stops = [onlyLowBridge.getPoint(100), onlyLowBridge.getPoint(1500), onlyLowBridge.getPoint(100)];

    expect(await getHazardTypes(stops)).toEqual(['u_turn']);
  });
});

describe('timedBans', () => {
  async function listSignpostedBans(stops, departAt = '2027-01-12T12:00:00+01:00') {
    const {timedBans = []} = await getRoute(stops, {departAt});
    return timedBans.filter(ban => !ban.nationalRule);
  }

  it('has one entry for each night from one day before the passage to three days after it', async () => {
    expect(await listSignpostedBans(nightBan.stops)).toEqual(
      [11, 12, 13, 14].map(day => ({
        offsetM: expect.closeTo(1900, -1),
        lengthM: expect.closeTo(1000, -1),
        startsAt: `2027-01-${day}T21:00:00.000Z`,
        endsAt: `2027-01-${day + 1}T05:00:00.000Z`,
        timeZone: 'Europe/Berlin',
        nationalRule: null,
      })),
    );
  });

  it('has the real end of a ban that lasts for months', async () => {
    expect(await listSignpostedBans(seasonalBan.stops)).toMatchObject([{endsAt: '2027-03-31T22:00:00.000Z'}]);
  });

  it('resolves PH to a holiday of the road’s country', async () => {
    const bans = await listSignpostedBans(holidayBan.stops, '2028-10-02T12:00:00+02:00');

    expect(bans).toMatchObject([{startsAt: '2028-10-02T22:00:00.000Z'}]);
  });

  it('omits a destination-exempt ban on the road of a stop', async () => {
    expect(await listSignpostedBans([exemptNightBan.getPoint(100), exemptNightBan.getPoint(2700)])).toEqual(
      [],
    );
  });

  it('has the national Sunday ban on a route planned for Friday', async () => {
    const {timedBans} = await getRoute(tunnel.stops, {departAt: '2027-01-15T12:00:00+01:00'});

    expect(timedBans).toMatchObject([
      {offsetM: 0, startsAt: '2027-01-16T23:00:00.000Z', nationalRule: {country: 'DE', reason: 'weekend'}},
    ]);
  });
});
