import {act, screen, waitFor} from '@testing-library/react-native';
import {buildRoute, buildRouteStop} from '@test/factories/route';
import {buildVehicle} from '@test/factories/vehicle';
import {createErrorResponse} from '@test/fakes/network';
import {createFakeServices} from '@test/fakes/services';
import {fillField, pressButton, renderApp, selectOption} from '@test/renderApp';

const DESTINATION = {
  lat: 52.5,
  lon: 13.4,
  label: 'Sonnenallee 221, Berlin',
  name: 'Sonnenallee 221',
  detail: 'Berlin',
  precision: 'address',
  timeZone: 'Europe/Berlin',
};

const {directions} = buildRoute({stops: [buildRouteStop()]}).plan;
const ALTERNATIVES = [
  {...directions, preferences: ['fastest'], distanceKm: 200, tollCost: 25},
  {...directions, preferences: ['cheapest', 'lowest_toll'], distanceKm: 210, tollCost: 0},
];

async function previewRoute({
  vehicles = [buildVehicle()],
  routeResponse = {...directions, alternatives: ALTERNATIVES},
} = {}) {
  const services = createFakeServices();
  services.location.currentFix = {lat: 52.45, lon: 13.38, accuracyM: 5};
  const app = await renderApp({
    services,
    vehicles,
    screens: ['Today', 'RoutePreview'],
    responses: {'GET /geocode': {results: [DESTINATION]}, 'POST /route': routeResponse},
  });
  await fillField('Address, company or postcode', 'sonnenallee');
  await pressButton(/Sonnenallee 221/);
  return app;
}

it('shows the sum of fuel and tolls for each route', async () => {
  await previewRoute();

  expect(await screen.findByRole('radio', {name: /Fastest/})).toHaveTextContent(/€133\.00/);
  expect(screen.getByRole('radio', {name: /Cheapest/})).toHaveTextContent(/€113\.40/);
});

it('selects a route that is pressed on the map', async () => {
  const {services} = await previewRoute();
  await screen.findByRole('radio', {name: /Fastest/});

  act(() => services.map.emit({type: 'linePress', lineId: 'cheapest'}));

  expect(screen.getByRole('radio', {name: /Cheapest/})).toBeChecked();
});

it('stores the selected preference on the route', async () => {
  const {syncServer} = await previewRoute();

  await selectOption(/Cheapest/);
  await pressButton('Start navigation');

  await waitFor(() =>
    expect(syncServer.getRoute(syncServer.mutations[0].routeId).preference).toBe('cheapest'),
  );
});

it('requests a route for the declared tunnel code', async () => {
  const {network} = await previewRoute();

  await pressButton(/^Dangerous goods/);
  await selectOption(/Tunnel code D/);

  expect(network.getRequests('POST /route').at(-1).body).toMatchObject({
    hasHazmat: true,
    tunnelCode: 'D',
    avoidWaterZones: true,
  });
});

it('requests no route until one of several vehicles is chosen', async () => {
  const {network} = await previewRoute({vehicles: [buildVehicle(), buildVehicle({}, 'van')]});

  await screen.findByText('Choose your vehicle to get a route that fits it.');
  expect(network.getRequests('POST /route')).toEqual([]);
});

it('selects a vehicle that is added from the preview', async () => {
  const truck = buildVehicle();
  const {network} = await previewRoute({vehicles: [truck]});
  const car = buildVehicle({name: 'Octavia'}, 'car');
  await pressButton(/^Vehicle/);
  await pressButton('Add vehicle');
  await fillField('Name', car.name);
  network.setResponse('PUT /vehicles/{vehicleId}', car);
  network.setResponse('GET /vehicles', {vehicles: [truck, car], defaultVehicleId: truck.id});

  await pressButton('Save');

  expect(await screen.findByRole('button', {name: /^Vehicle: Octavia/})).toBeOnTheScreen();
});

it('warns when the route begins away from the start', async () => {
  const alternatives = [{...ALTERNATIVES[0], startGapM: 350}];
  await previewRoute({routeResponse: {...directions, alternatives}});

  expect(await screen.findByText(/begins 350\sm from the start point.*not checked/)).toBeOnTheScreen();
});

it('names the stop that has no legal route', async () => {
  await previewRoute({routeResponse: createErrorResponse(422, 'no_legal_route', {stopIndex: 1})});

  await screen.findByText(/no legal route/);
  expect(screen.getAllByText('Sonnenallee 221')).toHaveLength(2);
});
