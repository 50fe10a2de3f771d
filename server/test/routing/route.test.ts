import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {getDistanceM} from '@domain/geometry';
import {NO_HAZMAT} from '@domain/hazmat';
import {getPointAtOffset, measureLine} from '@domain/measuredLine';
import {decodePolyline} from '@domain/polyline';
import {DAY_MS} from '@domain/time';
import {COMPANIES, DEPOT, RESTRICTIONS, TOWN_HALLS} from '../../dev/sample-region/landmarks';
import {calculateMatrix} from '../../src/modules/routing/calculateMatrix';
import {buildHazmat, buildRouteRequest, CAR, TRUCK} from '../support/routeRequest';
import {setUpTestServer} from '../support/testServer';
import {setUpRouteClient} from './routeClient';

const CROSS_BORDER_STOPS = [TOWN_HALLS.erlbruck, TOWN_HALLS.sanktFlorach];
const OUTSIDE_POINT = {lat: 40.4, lon: -3.7};

const server = setUpTestServer({region: 'sample'});
const {postRoute, getRoute} = setUpRouteClient(server);

describe('POST /route', () => {
  const findManeuver = async type =>
    (await getRoute(CROSS_BORDER_STOPS)).legs[0].maneuvers.find(maneuver => maneuver.type === type);

  it('gives a car, a 40 t truck and a truck with dangerous goods three routes', async () => {
    const routes = await Promise.all(
      [{vehicle: CAR}, {}, buildHazmat('D')].map(overrides => getRoute(CROSS_BORDER_STOPS, overrides)),
    );

    expect(new Set(routes.map(route => Math.round(route.distanceKm))).size).toBe(3);
  });

  it('ends each leg at its stop, measured along the polyline', async () => {
    const stops = Object.values(COMPANIES);

    const {polyline, legs} = await getRoute([DEPOT, ...stops]);

    const line = measureLine(decodePolyline(polyline));
    const distancesM = legs.map((leg, index) =>
      getDistanceM(getPointAtOffset(line, leg.endOffsetM), stops[index]),
    );
    expect(distancesM.map(Math.round)).toEqual(legs.map(leg => leg.shortfallM));
  });

  it('describes a motorway exit with its number, sign and lanes', async () => {
    expect(await findManeuver('exit_right')).toMatchObject({
      exitNumber: expect.stringMatching(/^\d+$/),
      signDestinations: ['Sankt Florach'],
      lanes: [{activeDirection: null}, {activeDirection: null}, {activeDirection: 'slight_right'}],
    });
  });

  it('describes a roundabout with its exit and the road after it', async () => {
    expect(await findManeuver('roundabout')).toMatchObject({
      roundaboutExit: expect.any(Number),
      isLeftHandTraffic: false,
      roadRefs: [expect.stringMatching(/^B/)],
    });
  });

  it('reports the border with the country that follows', async () => {
    const {hazards} = await getRoute(CROSS_BORDER_STOPS);

    expect(hazards.filter(({type}) => type === 'border')).toMatchObject([{country: 'AT'}]);
  });

  it('prices the tolls of both countries', async () => {
    const {tolls} = await getRoute(CROSS_BORDER_STOPS);

    expect(tolls.map(({country}) => country)).toEqual(['DE', 'AT']);
  });

  it('reports the Sunday bans of both countries', async () => {
    const {drivingBans} = await getRoute(CROSS_BORDER_STOPS, {departAt: '2027-01-17T12:00:00+01:00'});

    expect(drivingBans.map(({country}) => country).sort()).toEqual(['AT', 'DE']);
  });

  it('shows a truck no limit above its legal 80 km/h', async () => {
    const {speedLimits} = await getRoute(CROSS_BORDER_STOPS);

    expect(Math.max(...speedLimits.map(({limitKmh}) => limitKmh))).toBe(80);
  });

  it('routes from a point to itself', async () => {
    expect(await getRoute([DEPOT, DEPOT])).toMatchObject({distanceKm: 0, legs: [{endOffsetM: 0}]});
  });

  it('names the start when it is on a motorway without an exit before a barred tunnel', async () => {
    const {body} = await postRoute([RESTRICTIONS.tunnelE.before, DEPOT], buildHazmat('B'));

    expect(body).toMatchObject({code: 'no_legal_route', details: {stopIndex: 0}});
  });

  it('routes 202 stops', async () => {
    const stops = Array.from({length: 202}, (_value, index) => (index % 2 ? COMPANIES.paperMill : DEPOT));

    expect((await getRoute(stops)).legs).toHaveLength(201);
  });

  it('refuses 203 stops', async () => {
    const {body} = await postRoute(Array(203).fill(DEPOT)).expect(422);

    expect(body).toMatchObject({code: 'too_many_stops', details: {max: 202, stopIndex: 202}});
  });

  it.each([0, 1, 2])('names stop %d when it is outside the region', async stopIndex => {
    const stops = [DEPOT, COMPANIES.paperMill, DEPOT].with(stopIndex, OUTSIDE_POINT);

    const {body} = await postRoute(stops).expect(422);

    expect(body).toMatchObject({code: 'stop_outside_region', details: {stopIndex}});
  });

  it('refuses a stop at a pole', async () => {
    const {body} = await postRoute([DEPOT, {lat: 90, lon: 0}]).expect(422);

    expect(body).toMatchObject({code: 'stop_outside_region', details: {stopIndex: 1}});
  });

  it('answers any coordinates, heading and current polyline with a route or a refusal', async () => {
    const createRange = (center, radius) =>
      fc.double({min: center - radius, max: center + radius, noNaN: true});
    const stop = fc.oneof(
      {
        weight: 5,
        arbitrary: fc.record({
          lat: createRange(DEPOT.lat, 0.01),
          lon: createRange(DEPOT.lon, 0.01),
          headingDeg: fc.option(createRange(180, 180)),
        }),
      },
      fc.record({lat: createRange(0, 90), lon: createRange(0, 180)}),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.array(stop, {minLength: 2, maxLength: 3}),
        fc.string(),
        async (stops, currentLegPolyline) => {
          expect([200, 422]).toContain((await postRoute(stops, {currentLegPolyline})).status);
        },
      ),
    );
  });

  it('stays available after the trial has expired', async () => {
    const {client} = await server.createMember({role: 'driver'});
    server.clock.advanceBy(31 * DAY_MS);

    await client.post('/route').send(buildRouteRequest(CROSS_BORDER_STOPS)).expect(200);
  });

  it('requires a session', async () => {
    await server.createClient().post('/route').send(buildRouteRequest(CROSS_BORDER_STOPS)).expect(401);
  });
});

describe('calculateMatrix', () => {
  const getMatrix = (points, hazmat = NO_HAZMAT) =>
    calculateMatrix(server.dependencies, {points, vehicle: TRUCK, hazmat});

  it.each([
    ['without', NO_HAZMAT],
    ['with', buildHazmat('D')],
  ])('agrees with the distance of a route %s dangerous goods', async (_description, hazmat) => {
    const {distanceKm} = await getRoute(CROSS_BORDER_STOPS, hazmat);

    const {distancesKm} = await getMatrix(CROSS_BORDER_STOPS, hazmat);

    expect(distancesKm[0]).toEqual([0, expect.closeTo(distanceKm, 0)]);
  });

  it('names a point outside the region', async () => {
    await expect(getMatrix([DEPOT, OUTSIDE_POINT])).rejects.toMatchObject({
      code: 'stop_outside_region',
      details: {stopIndex: 1},
    });
  });
});
