import {measureLine} from '@domain/measuredLine';
import {decodePolyline} from '@domain/polyline';
import {getVehicleProfile} from '@domain/vehicle';
import {buildRoad} from '@test/factories/drive';
import {buildGuidedRoute} from '@test/factories/guidedRoute';
import {buildRouteStop} from '@test/factories/route';
import {TEST_NOW} from '@test/factories/time';
import {startGuidance} from '@test/guidanceHarness';
import {
  buildResponse,
  BYPASS,
  DETOUR,
  FIRST_STOP,
  getEtas,
  HAZMAT,
  JUNCTION,
  respondAfter,
  respondToReroute,
  ROAD,
  ROUTE,
  SECOND_STOP,
  takeDetour,
} from '@test/guidanceScenario';
import {selectSpeed, selectStatus, selectStep} from './selectors';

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

  it.each([
    ['announces an inserted waypoint', 'waypoint', [{type: 'stops_changed'}]],
    ['does not announce an inserted fuel stop', 'fuel', []],
  ])('%s', async (_name, kind, expectedAnnouncements) => {
    const guidance = await startGuidance(ROUTE);

    guidance.changeAssignment({route: {...ROUTE, stops: [buildRouteStop({kind}), ...ROUTE.stops]}});

    expect(guidance.announcements).toEqual(expectedAnnouncements);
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
