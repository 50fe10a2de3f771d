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
const advisoryZone = addRow({'hazmat:water': 'permissive'});
const onlyAccess = addRow({hgv: 'destination'}, {hasDetour: false});
const onlyLowBridge = addRow({maxheight: '3.5'}, {hasDetour: false});
const ferry = addRow(
  {highway: '', route: 'ferry', motor_vehicle: 'yes', duration: '00:20'},
  {hasDetour: false},
);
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

  it('reports a ferry', async () => {
    expect(await getHazardTypes(ferry.stops)).toContain('ferry');
  });

  it('reports the U-turn after a stop in a dead end', async () => {
    const stops = [onlyLowBridge.getPoint(100), onlyLowBridge.getPoint(1500), onlyLowBridge.getPoint(100)];

    expect(await getHazardTypes(stops)).toEqual(['u_turn']);
  });
});
