import {translatePoint} from '@domain/geometry';
import {buildRoad, ROAD_START} from '@test/factories/drive';
import {TEST_NOW} from '@test/factories/time';
import {createErrorResponse} from '@test/fakes/network';
import {startGuidance} from '@test/guidanceHarness';
import {
  buildResponse,
  DETOUR,
  JUNCTION,
  respondAfter,
  respondToReroute,
  ROAD,
  ROUTE,
  takeDetour,
} from '@test/guidanceScenario';
import {selectRouteGapM, selectStatus} from './selectors';

beforeEach(() => jest.useFakeTimers({now: Date.parse(TEST_NOW)}));
afterEach(() => jest.clearAllTimers());

describe('a refusal', () => {
  const REFUSAL = createErrorResponse(422, 'no_legal_route', {stopIndex: 0});
  const refuseReroute = ({body}) => (body.currentLegPolyline ? buildResponse(ROAD) : REFUSAL);

  async function driveUntilRefused() {
    const guidance = await startGuidance(ROUTE, {response: REFUSAL});
    await guidance.driveAlong(ROAD, {toM: 400});
    return guidance;
  }

  it('of a refresh discards the geometry', async () => {
    const guidance = await driveUntilRefused();

    expect([guidance.getPolyline(), selectStatus(guidance.getSnapshot())]).toEqual([null, 'refused']);
  });

  it('is spoken once', async () => {
    const {announcements} = await driveUntilRefused();

    expect(announcements.filter(({type}) => type === 'refused')).toHaveLength(1);
  });

  it('holds after a restart without a connection', async () => {
    const {services} = await driveUntilRefused();

    const guidance = await startGuidance(ROUTE, {storage: services.storage});

    expect(guidance.getPolyline()).toBeNull();
  });

  it('ends when the server returns a route again', async () => {
    const guidance = await driveUntilRefused();

    guidance.services.network.setResponse('POST /route', buildResponse(ROAD));
    await guidance.driveAlong(ROAD, {fromM: 420, toM: 640});

    expect(selectStatus(guidance.getSnapshot())).toBe('guiding');
  });

  it('of a reroute keeps the route to return to', async () => {
    const guidance = await startGuidance(ROUTE, {response: refuseReroute});

    await takeDetour(guidance);

    expect([guidance.getPolyline(), selectStatus(guidance.getSnapshot())]).toEqual([
      ROAD.polyline,
      'refused',
    ]);
  });
});

describe('a route that begins 40 m ahead of a standing vehicle', () => {
  const APPROACH = buildRoad([[[90, 40]]], translatePoint(ROAD_START, 270, 40));

  async function standBeforeRoute() {
    const guidance = await startGuidance(ROUTE, {response: buildResponse(ROAD)});
    await guidance.driveAlong(APPROACH, {toM: 1, speedMps: 0.01});
    return guidance;
  }

  it('shows the gap instead of a maneuver', async () => {
    const snapshot = (await standBeforeRoute()).getSnapshot();

    expect([selectStatus(snapshot), selectRouteGapM(snapshot)]).toEqual(['joining', 40]);
  });

  it('speaks one warning and no maneuver', async () => {
    expect((await standBeforeRoute()).announcements).toEqual([{type: 'route_gap'}]);
  });

  it('is requested again without a heading', async () => {
    const [request] = (await standBeforeRoute()).getRequests();

    expect(request.stops[0].headingDeg).toBeNull();
  });
});

describe('reroute', () => {
  it('sends the heading and follows the response', async () => {
    const guidance = await startGuidance(ROUTE, {response: respondToReroute});

    await takeDetour(guidance);

    expect(guidance.getRequests().at(-1).stops[0].headingDeg).toBe(0);
    expect(guidance.getPolyline()).toBe(DETOUR.polyline);
  });

  it('is dropped when the vehicle has returned to the route', async () => {
    const guidance = await startGuidance(ROUTE, {response: respondAfter(8000, respondToReroute)});
    await takeDetour(guidance);

    await guidance.driveAlong(ROAD, {fromM: 410, toM: 440, speedMps: 3});

    expect(guidance.getPolyline()).toBe(ROAD.polyline);
  });

  it('is repeated as soon as the connection returns', async () => {
    const guidance = await startGuidance(ROUTE, {response: respondToReroute});
    guidance.services.network.setOnline(false);
    await takeDetour(guidance);

    guidance.services.network.setOnline(true);
    await guidance.driveAlong(DETOUR, {fromM: 140, toM: 140});

    expect(guidance.getPolyline()).toBe(DETOUR.polyline);
  });

  it('leads to the next stop when a later stop has no legal route', async () => {
    const firstLeg = buildRoad(
      [
        [
          [0, 1000],
          [90, 5600],
          [180, 1000],
        ],
      ],
      JUNCTION,
    );
    const response = ({body}) =>
      body.stops.length === 3
        ? createErrorResponse(422, 'no_legal_route', {stopIndex: 2})
        : buildResponse(firstLeg);
    const guidance = await startGuidance({...ROUTE, plan: null}, {vehicle: ROUTE.plan.vehicle, response});

    await guidance.driveAlong(DETOUR, {toM: 20});

    expect([guidance.getPolyline(), guidance.getSnapshot().failure.stopName]).toEqual([
      firstLeg.polyline,
      'Stop 2',
    ]);
  });
});
