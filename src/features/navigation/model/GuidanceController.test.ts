import {translatePoint} from '@domain/geometry';
import {measureLine} from '@domain/measuredLine';
import {decodePolyline} from '@domain/polyline';
import {getVehicleProfile} from '@domain/vehicle';
import {buildRoad, ROAD_START} from '@test/factories/drive';
import {buildGuidedRoute} from '@test/factories/guidedRoute';
import {buildRouteStop} from '@test/factories/route';
import {TEST_NOW} from '@test/factories/time';
import {createErrorResponse} from '@test/fakes/network';
import {startGuidance} from '@test/guidanceHarness';
import {selectRouteGapM, selectSpeed, selectStatus, selectStep} from './selectors';

const ROAD = buildRoad([
  [[90, 6000]],
  [
    [90, 1000],
    [180, 2000],
  ],
]);
const ROUTE = buildGuidedRoute(ROAD, {preference: 'lowest_toll', stops: [{serviceMin: 10}]});
const [FIRST_STOP, SECOND_STOP] = ROUTE.stops;
const HAZMAT = {hasHazmat: true, tunnelCode: 'D', avoidWaterZones: true};

const JUNCTION = translatePoint(ROAD_START, 90, 400);
const DETOUR = buildRoad(
  [
    [
      [0, 1000],
      [90, 5600],
      [180, 1000],
    ],
    [
      [90, 1000],
      [180, 2000],
    ],
  ],
  JUNCTION,
);
const BYPASS = buildRoad([
  [
    [90, 400],
    [0, 1000],
    [90, 5600],
    [180, 1000],
  ],
  [
    [90, 1000],
    [180, 2000],
  ],
]);

const buildResponse = (directions, timeSavedMin = null) => ({...directions, alternatives: [], timeSavedMin});
const respondToReroute = ({body}) => buildResponse(body.currentLegPolyline ? ROAD : DETOUR);
const getEtas = guidance =>
  guidance
    .getSnapshot()
    .forecast.etas.map(({eta}) => Math.round((Date.parse(eta) - Date.parse(TEST_NOW)) / 60_000));

function respondAfter(delayMs, respond) {
  return request => new Promise(resolve => setTimeout(() => resolve(respond(request)), delayMs));
}

async function takeDetour(guidance) {
  await guidance.driveAlong(ROAD, {toM: 400});
  await guidance.driveAlong(DETOUR, {fromM: 20, toM: 120});
}

beforeEach(() => jest.useFakeTimers({now: Date.parse(TEST_NOW)}));
afterEach(() => jest.clearAllTimers());

describe('ETA refresh', () => {
  it('sends the rest of the leg, the preference and the whole profile after 60 s', async () => {
    const route = {...ROUTE, plan: {...ROUTE.plan, hazmat: HAZMAT}};
    const guidance = await startGuidance(route, {hazmat: HAZMAT});

    await guidance.driveAlong(ROAD, {toM: 1200});

    const [, request] = guidance.getRequests();
    expect(request).toMatchObject({
      ...HAZMAT,
      vehicle: getVehicleProfile(ROUTE.plan.vehicle),
      preference: 'lowest_toll',
    });
    expect(measureLine(decodePolyline(request.currentLegPolyline)).lengthM).toBeCloseTo(4800, -1);
  });

  it('adds a traffic delay to every ETA and keeps the geometry', async () => {
    const rest = buildRoad(
      [
        [[90, 5600]],
        [
          [90, 1000],
          [180, 2000],
        ],
      ],
      JUNCTION,
    );
    rest.legs[0].durationMin = 25;
    const guidance = await startGuidance(ROUTE, {response: buildResponse(rest)});

    await guidance.driveAlong(ROAD, {fromM: 400, toM: 400});

    expect([getEtas(guidance), guidance.getPolyline()]).toEqual([[25, 38], ROAD.polyline]);
  });

  it('reports ETAs every 60 s without a connection', async () => {
    const guidance = await startGuidance(ROUTE);
    await guidance.driveAlong(ROAD, {toM: 0, speedMps: 1});
    guidance.reportEtas.mockClear();

    await guidance.driveAlong(ROAD, {fromM: 1, toM: 150, speedMps: 1});

    expect(guidance.reportEtas).toHaveBeenCalledTimes(2);
    expect(guidance.reportEtas).toHaveBeenLastCalledWith(guidance.getSnapshot().forecast.etas);
  });

  it('includes a due break', async () => {
    const guidance = await startGuidance({...ROUTE, drivenMin: 268});

    await guidance.driveAlong(ROAD, {toM: 0});

    expect(getEtas(guidance)).toEqual([51, 64]);
  });

  it('switches to a faster road and announces the time saved', async () => {
    const guidance = await startGuidance(ROUTE, {response: buildResponse(BYPASS, 12)});

    await guidance.driveAlong(ROAD, {toM: 20});

    expect(guidance.getPolyline()).toBe(BYPASS.polyline);
    expect(guidance.announcements).toContainEqual({type: 'time_saved', timeSavedMin: 12});
  });

  it('drops a faster road whose junction the vehicle has passed', async () => {
    const guidance = await startGuidance(ROUTE, {
      response: respondAfter(14_000, () => buildResponse(BYPASS, 12)),
    });

    await guidance.driveAlong(ROAD, {fromM: 300, toM: 700});

    expect(guidance.getPolyline()).toBe(ROAD.polyline);
  });

  it('is repeated at once after its response was dropped', async () => {
    const guidance = await startGuidance(ROUTE, {
      response: respondAfter(14_000, () => buildResponse(BYPASS)),
    });

    await guidance.driveAlong(ROAD, {fromM: 300, toM: 700});

    expect(guidance.getRequests()).toHaveLength(2);
  });

  it('switches to a slip road 10 m beside a closed underpass', async () => {
    // prettier-ignore
    const slipRoad = buildRoad([[[90, 1000], [80, 60], [90, 200], [100, 60], [90, 1000]]]);
    const underpass = buildRoad([[[90, 2318]]]);
    const guidance = await startGuidance(buildGuidedRoute(underpass), {response: buildResponse(slipRoad)});

    await guidance.driveAlong(underpass, {toM: 20});

    expect(guidance.getPolyline()).toBe(slipRoad.polyline);
  });

  it('shows a speed limit that has come into force', async () => {
    const response = buildResponse({...ROAD, speedLimits: [{offsetM: 0, limitKmh: 30}]});
    const guidance = await startGuidance(ROUTE, {response});

    await guidance.driveAlong(ROAD, {toM: 20});

    expect(selectSpeed(guidance.getSnapshot()).limitKmh).toBe(30);
  });
});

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

describe('a changed assignment', () => {
  it('targets the next stop after a manual arrival 300 m short, also offline', async () => {
    const guidance = await startGuidance(ROUTE);
    await guidance.driveAlong(ROAD, {fromM: 5600, toM: 5700});

    guidance.changeAssignment({route: {...ROUTE, stops: [{...FIRST_STOP, status: 'done'}, SECOND_STOP]}});

    const snapshot = guidance.getSnapshot();
    expect([snapshot.leg.course.stop.id, selectStatus(snapshot), selectStep(snapshot).maneuver.type]).toEqual(
      [SECOND_STOP.id, 'guiding', 'right'],
    );
  });

  it('routes through an inserted stop at the next fix', async () => {
    const guidance = await startGuidance(ROUTE);
    await guidance.driveAlong(ROAD, {toM: 20});

    guidance.changeAssignment({
      route: {...ROUTE, stops: [buildRouteStop({kind: 'fuel', ...JUNCTION}), ...ROUTE.stops]},
    });
    await guidance.driveAlong(ROAD, {fromM: 40, toM: 40});

    expect(guidance.getRequests().at(-1).stops).toMatchObject([{}, JUNCTION, {}, {}]);
  });

  it('does not ask to keep the road through a removed stop', async () => {
    const guidance = await startGuidance(ROUTE);

    guidance.changeAssignment({route: {...ROUTE, stops: [SECOND_STOP]}});
    await guidance.driveAlong(ROAD, {toM: 0});

    expect(guidance.getRequests()[0].currentLegPolyline).toBeUndefined();
  });

  it.each([
    ['vehicle', {vehicle: {...ROUTE.plan.vehicle, heightM: 4.3}}],
    ['load', {hazmat: HAZMAT}],
  ])('discards the geometry and a pending response for the previous %s', async (_name, changes) => {
    const guidance = await startGuidance(ROUTE, {response: respondAfter(5000, respondToReroute)});
    await guidance.driveAlong(ROAD, {toM: 20});

    guidance.changeAssignment(changes);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(guidance.getPolyline()).toBeNull();
  });
});

describe('a restart without a connection', () => {
  async function restartAfterReroute(options) {
    const guidance = await startGuidance(ROUTE, {response: respondToReroute});
    await takeDetour(guidance);
    jest.clearAllTimers();
    return startGuidance(ROUTE, {storage: guidance.services.storage, ...options});
  }

  it('restores the latest reroute and the next stop', async () => {
    const guidance = await restartAfterReroute();

    expect([guidance.getPolyline(), guidance.getSnapshot().leg.course.stop.id]).toEqual([
      DETOUR.polyline,
      FIRST_STOP.id,
    ]);
  });

  it('restores no geometry for another load', async () => {
    expect((await restartAfterReroute({hazmat: HAZMAT})).getPolyline()).toBeNull();
  });
});

it('releases the location, the sensors and its timers when it stops', async () => {
  const {controller, services} = await startGuidance(ROUTE);

  controller.stopGuidance();

  expect([
    services.location.listeners.size,
    services.motionSensors.listeners.size,
    jest.getTimerCount(),
  ]).toEqual([0, 0, 0]);
});
