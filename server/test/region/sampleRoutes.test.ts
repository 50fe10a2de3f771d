import {describe, expect, it} from 'vitest';
import {getDistanceM} from '@domain/geometry';
import {decodePolyline} from '@domain/polyline';
import {
  COMPANIES,
  DEPOT,
  FUEL_STATIONS,
  RESTRICTIONS,
  TOWN_HALLS,
  TRUCK_PARKINGS,
} from '../../dev/sample-region/landmarks';
import {setUpRouteClient} from '../routing/routeClient';
import {buildHazmat, CAR} from '../support/routeRequest';
import {setUpTestServer} from '../support/testServer';

const {getRoute} = setUpRouteClient(setUpTestServer({region: 'sample'}));

function passesPoint(route, point) {
  return decodePolyline(route.polyline).some(routePoint => getDistanceM(routePoint, point) < 45);
}

describe('from Erlbruck to Sankt Florach', () => {
  const stops = [TOWN_HALLS.erlbruck, TOWN_HALLS.sanktFlorach];

  it('routes a car over the bridge with the weight limit', async () => {
    expect(passesPoint(await getRoute(stops, {vehicle: CAR}), RESTRICTIONS.weightLimit.middle)).toBe(true);
  });

  it('routes a 40 t truck through the motorway tunnel', async () => {
    expect(passesPoint(await getRoute(stops), RESTRICTIONS.tunnelE.middle)).toBe(true);
  });

  it('routes a truck with a tunnel code along the Bundesstraße', async () => {
    expect(passesPoint(await getRoute(stops, buildHazmat('E')), FUEL_STATIONS.hochaurach)).toBe(true);
  });
});

describe('from the depot to Tannstetten', () => {
  const stops = [DEPOT, COMPANIES.furnitureFactory];

  it('has a route with less toll than the fastest', async () => {
    const fastest = await getRoute(stops);
    const lowestToll = await getRoute(stops, {preference: 'lowest_toll'});

    expect(lowestToll.tollCost).toBeLessThan(fastest.tollCost / 2);
  });

  it('leaves the motorway at an exit with a number, a sign and lanes', async () => {
    const {legs} = await getRoute(stops);

    expect(legs[0].maneuvers.find(({type}) => type === 'exit_right')).toMatchObject({
      exitNumber: '34',
      signDestinations: ['Tannstetten'],
      lanes: [{activeDirection: null}, {activeDirection: null}, {activeDirection: 'slight_right'}],
    });
  });
});

describe('landmarks', () => {
  it.each([
    ['companies', COMPANIES],
    ['fuel stations', FUEL_STATIONS],
    ['truck parkings', TRUCK_PARKINGS],
  ])('include only %s that a 40 t truck with tunnel code B can reach', async (_kind, places) => {
    const {legs} = await getRoute([DEPOT, ...Object.values(places), DEPOT], buildHazmat('B'));

    expect(Math.max(...legs.map(leg => leg.shortfallM))).toBeLessThan(70);
  });

  it.each(Object.entries(RESTRICTIONS))('lie on either side of %s', async (_key, {before, middle, after}) => {
    expect(passesPoint(await getRoute([before, after], {vehicle: CAR}), middle)).toBe(true);
  });
});
