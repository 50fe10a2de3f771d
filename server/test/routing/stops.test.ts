import {describe, expect, it} from 'vitest';
import {NO_HAZMAT} from '@domain/hazmat';
import {calculateMatrix} from '../../src/modules/routing/calculateMatrix';
import {createRoadNetwork} from '../support/roadNetwork';
import {TRUCK, VAN} from '../support/routeRequest';
import {setUpTestServer} from '../support/testServer';
import {createRowBuilder} from './roadRows';
import {setUpRouteClient} from './routeClient';

const network = createRoadNetwork();
const addRow = createRowBuilder(network);

const openRoad = addRow({});
const accessOnly = addRow({hgv: 'destination'});
const onlyLowBridge = addRow({maxheight: '3.5'}, {hasDetour: false});
const onlyAxleLimit = addRow({maxaxles: '3'}, {hasDetour: false});

/** Adds a destination-exempt road on the way to a stop behind a private road. */
function addExemptShortcut(options) {
  const row = addRow({maxweight: '7.5', 'maxweight:conditional': 'none @ destination'}, options);
  row.addWay('gate', [[5000], [5500]], {access: 'private'});
  row.addWay('yard', [[5500], [6000]]);
  row.addWay('ramp', [[6000], [6500]]);
  return {...row, stops: [row.getPoint(100), row.getPoint(6400)]};
}
const exemptShortcut = addExemptShortcut();

const oneWayTrap = addRow({});
oneWayTrap.addWay('lane', [[2000], [2000, -100], [2300, -100]], {oneway: 'yes'});
oneWayTrap.addWay('arch', [[2300, -100], [2500]], {oneway: 'yes', maxheight: '3'});

const SERVICE_ROAD = {highway: 'service'};
const PASSAGE = {...SERVICE_ROAD, tunnel: 'building_passage'};
const courtyard = addRow({});
courtyard.addWay('passage', [[2500], [2500, -20]], PASSAGE);
// prettier-ignore
courtyard.addWay('yard', [[2500, -20], [2500, -60]], SERVICE_ROAD);
courtyard.addWay('depot exit', [[500], [500, -20]], PASSAGE);
// prettier-ignore
courtyard.addWay('depot', [[500, -20], [500, -60]], SERVICE_ROAD);

const passageBypass = addExemptShortcut({hasDetour: false});
passageBypass.addWay('passage', [[1000], [1000, 1900], [4000, 1900], [4000]], PASSAGE);

const besideMotorway = addRow({highway: 'motorway', oneway: 'yes'});
besideMotorway.addWay('estate', [[1000], [1000, -200], [2500, -200]]);

const server = setUpTestServer({region: await network.writeExtract()});
const {postRoute, getRoute} = setUpRouteClient(server);

const getWayNames = async (stops, overrides) =>
  network.listWayNames((await getRoute(stops, overrides)).polyline);

describe('stops', () => {
  it('does not use an access-only road for transit', async () => {
    expect(await getWayNames(accessOnly.stops)).toContain('detour');
  });

  it('reaches a stop on an access-only road', async () => {
    const {legs} = await getRoute([accessOnly.getPoint(100), accessOnly.getPoint(2700)]);

    expect(legs[0].shortfallM).toBe(0);
  });

  it('takes no destination-exempt shortcut to a stop behind a private road', async () => {
    const wayNames = await getWayNames(exemptShortcut.stops);

    expect(wayNames).toEqual(['west', 'detour', 'east', 'gate', 'yard', 'ramp']);
  });

  it('reports by how much the legal road ends short of a stop', async () => {
    const {legs} = await getRoute([onlyLowBridge.getPoint(100), onlyLowBridge.getPoint(2150)]);

    expect(legs[0].shortfallM).toBeCloseTo(150, -1);
  });

  it.each([
    ['truck', TRUCK, 50],
    ['van', VAN, 0],
  ])(
    'stops a %s as close as is safe to a passage without a mapped height',
    async (_type, vehicle, shortfallM) => {
      const {legs} = await getRoute([courtyard.getPoint(100), courtyard.getPoint(2500, -50)], {vehicle});

      expect(legs).toMatchObject([{shortfallM}]);
    },
  );

  it('leads a truck out through a passage without a mapped height', async () => {
    expect(await getWayNames([courtyard.getPoint(2500, -50), courtyard.getPoint(100)])).toContain('passage');
  });

  it('stops a truck in front of a passage when it has left through another', async () => {
    const wayNames = await getWayNames([courtyard.getPoint(500, -50), courtyard.getPoint(2500, -50)]);

    expect(wayNames).toEqual(['depot', 'depot exit', 'west', 'approach', 'direct']);
  });

  it('does not bypass an access-only road through a passage without a mapped height', async () => {
    expect(await getWayNames(passageBypass.stops)).not.toContain('passage');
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
    const stops = [openRoad.getPoint(100), openRoad.getPoint(1500), openRoad.getPoint(100)];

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
    const {legs} = await getRoute([openRoad.getPoint(100), openRoad.getPoint(1500), openRoad.getPoint(1495)]);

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
