import {expect, it} from 'vitest';
import {DEPOT, TRUCK_PARKINGS} from '../../dev/sample-region/landmarks';
import {setUpRouteClient} from '../routing/routeClient';
import {CAR, TRUCK} from '../support/routeRequest';
import {setUpTestServer} from '../support/testServer';

const {getRoute} = setUpRouteClient(setUpTestServer({region: 'sample'}));
const AUSTRIAN_MOTORWAY_STOP = TRUCK_PARKINGS.borderWestbound;

it('shows one vignette for a car into Austria', async () => {
  const route = await getRoute([DEPOT, AUSTRIAN_MOTORWAY_STOP], {vehicle: CAR});

  expect(route).toMatchObject({tollCost: 9.6, tolls: [{country: 'AT', kind: 'vignette', amount: 9.6}]});
});

it('charges the vignette once over several legs', async () => {
  const route = await getRoute([DEPOT, AUSTRIAN_MOTORWAY_STOP, DEPOT, AUSTRIAN_MOTORWAY_STOP], {
    vehicle: CAR,
  });

  expect(route.tollCost).toBe(9.6);
});

it('shows both distance tolls for a truck into Austria', async () => {
  const {tolls} = await getRoute([DEPOT, AUSTRIAN_MOTORWAY_STOP], {vehicle: TRUCK});

  expect(tolls).toMatchObject([
    {scheme: 'LKW-Maut', ratePerKm: 0.348},
    {scheme: 'GO-Maut', ratePerKm: 0.5927},
  ]);
});

it('reports the Austrian ban for a truck that leaves on Saturday afternoon', async () => {
  const departAt = '2027-01-16T14:00:00.000Z';

  const {drivingBans} = await getRoute([DEPOT, AUSTRIAN_MOTORWAY_STOP], {vehicle: TRUCK, departAt});

  expect(drivingBans).toMatchObject([{country: 'AT', reason: 'weekend', endsAt: '2027-01-17T21:00:00.000Z'}]);
});
