import {describe, expect, it, vi} from 'vitest';
import {PAINT_HAZMAT} from '../../../test/factories/order';
import {COMPANIES, DEPOT, RESTRICTIONS, TOWN_HALLS} from '../../dev/sample-region/landmarks';
import * as routing from '../../src/modules/routing/calculateRoute';
import {setUpTestServer} from '../support/testServer';
import {buildTrip, buildWaypoint, setUpPlanningClient} from './planningClient';

const calculateRoute = vi.spyOn(routing, 'calculateRoute');

const {postDraft, previewRoute, optimizeRoute} = setUpPlanningClient(
  setUpTestServer({region: 'sample'}),
  DEPOT,
);

describe('acceptance check 4, tunnel exclusion: an order with tunnel code D', () => {
  const buildOrders = overrides => [
    buildTrip(RESTRICTIONS.tunnelD.before, RESTRICTIONS.tunnelD.after),
    buildTrip(TOWN_HALLS.erlbruck, TOWN_HALLS.sanktFlorach, overrides),
  ];

  async function listTunnelsOfCategoryDOrE(orders) {
    const {hazards} = (await previewRoute({orders})).plan.directions;
    return ['D', 'E'].filter(category => hazards.some(hazard => hazard.category === category));
  }

  it('puts the exclusion into the routing request', async () => {
    await previewRoute({orders: buildOrders(PAINT_HAZMAT)});

    expect(calculateRoute.mock.lastCall[1]).toMatchObject({hasHazmat: true, tunnelCode: 'D'});
  });

  it('keeps the whole preview out of the D and E tunnels that ordinary freight uses', async () => {
    expect(await listTunnelsOfCategoryDOrE(buildOrders())).toEqual(['D', 'E']);
    expect(await listTunnelsOfCategoryDOrE(buildOrders(PAINT_HAZMAT))).toEqual([]);
  });
});

it('returns the plan that a preview of the optimized order gives', async () => {
  const stops = Object.values(COMPANIES)
    .toSorted((left, right) => left.name.localeCompare(right.name))
    .map(company => buildWaypoint(company));

  const {outcome, stopIds, plan, etas} = await optimizeRoute({stops});

  expect(outcome).toBe('cheaper');
  const reorderedStops = stopIds.map(stopId => stops.find(stop => stop.id === stopId));
  expect(await previewRoute({stops: reorderedStops})).toEqual({plan, etas});
});

it.each(['preview', 'optimize'])('names a stop outside the region in the refusal of %s', async action => {
  const stops = [DEPOT, COMPANIES.dairy, {lat: 40, lon: 0}].map(point => buildWaypoint(point));

  const {body} = await postDraft(action, {stops}).expect(422);

  expect(body).toMatchObject({code: 'stop_outside_region', details: {stopId: stops[2].id}});
});
