import {act, screen, waitFor} from '@testing-library/react-native';
import {buildRoute, buildRouteStop} from '@test/factories/route';
import {buildSession} from '@test/factories/session';
import {buildVehicle} from '@test/factories/vehicle';
import {createFakeServices} from '@test/fakes/services';
import {pressButton, renderApp, selectOption} from '@test/renderApp';

const STOPS = [
  buildRouteStop({name: 'Westhafen', eta: '2027-01-12T07:30:00.000Z'}),
  buildRouteStop({
    name: 'Baumarkt',
    lat: 52.6,
    eta: '2027-01-12T08:40:00.000Z',
    windowEnd: '2027-01-12T09:00:00.000Z',
  }),
];

const CHEAPEST_STATION = {
  id: 'node/1',
  name: 'Autohof',
  address: 'Sachsendamm 1, Berlin',
  lat: 52.55,
  lon: 13.41,
  timeZone: 'Europe/Berlin',
  prices: {diesel: 1.649},
  updatedAt: '2027-01-12T06:48:00.000Z',
  distanceKm: 9.8,
  detourKm: 1.2,
  detourMin: 2,
  beforeStopId: STOPS[1].id,
};
const STATIONS = [
  CHEAPEST_STATION,
  {...CHEAPEST_STATION, id: 'node/2', name: 'Tankpunkt', prices: {diesel: 1.679}, detourMin: 12},
  {...CHEAPEST_STATION, id: 'node/3', name: '', prices: {}, updatedAt: null, distanceKm: 3.1, detourKm: 0},
];

async function openStations({stations = STATIONS, stops = STOPS, services = createFakeServices()} = {}) {
  const session = buildSession();
  const vehicle = buildVehicle();
  const route = buildRoute({status: 'active', driverId: session.user.id, vehicle, stops});
  const app = await renderApp({
    services,
    session,
    routes: [route],
    vehicles: [vehicle],
    screens: ['More', {name: 'FuelStations', params: {routeId: route.id}}],
    responses: stations ? {'GET /fuel': {stations, fuelType: 'diesel', polyline: ''}} : {},
  });
  return {...app, getStopNames: () => app.syncServer.getRoute(route.id).stops.map(stop => stop.name)};
}

it('shows the distance, detour, price and price age of a station', async () => {
  await openStations();

  expect(await screen.findByRole('radio', {name: /Autohof/})).toHaveTextContent(
    /Cheapest.*In 9\.8 km · 1\.2 km detour€1\.64⁹12 min ago/,
  );
});

it('labels a station that has neither a name nor a price', async () => {
  await openStations();

  expect(await screen.findByRole('radio', {name: /Fuel station/})).toHaveTextContent(/No price/);
});

it("sends the phone's position", async () => {
  const services = createFakeServices();
  services.location.currentFix = {lat: 52.5, lon: 13.4, accuracyM: 5, speedMps: 20, headingDeg: 90};

  const {network} = await openStations({services});

  await waitFor(() =>
    expect(network.getRequests('GET /fuel')).toMatchObject([{query: {lat: 52.5, lon: 13.4, headingDeg: 90}}]),
  );
});

it('sorts by distance on request', async () => {
  await openStations();

  await pressButton('By price');

  expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/In 3\.1 km/);
});

it('selects the station whose pin is pressed', async () => {
  const {services} = await openStations();
  await screen.findByText('Autohof');

  act(() => services.map.emit({type: 'markerPress', markerId: 'node/2'}));

  expect(screen.getByRole('radio', {name: /Tankpunkt/})).toBeChecked();
});

it('names a stop that would become late before the station is added', async () => {
  await openStations();

  await selectOption(/Tankpunkt/);

  expect(screen.getByText('Baumarkt would be 7 min late.')).toBeOnTheScreen();
});

it('inserts the station on its own leg', async () => {
  const {getStopNames} = await openStations();

  await pressButton('Add stop · +17 min');

  await waitFor(() => expect(getStopNames()).toEqual(['Westhafen', 'Autohof', 'Baumarkt']));
});

it('removes the stop again on Undo', async () => {
  const {getStopNames} = await openStations();
  await pressButton(/Add stop/);
  await waitFor(() => expect(getStopNames()).toContain('Autohof'));

  await pressButton('Undo');

  await waitFor(() => expect(getStopNames()).toEqual(['Westhafen', 'Baumarkt']));
});

it('does not add a station twice', async () => {
  const {lat, lon} = CHEAPEST_STATION;

  await openStations({stops: [buildRouteStop({kind: 'fuel', lat, lon}), ...STOPS]});

  expect(await screen.findByRole('button', {name: 'Already on your route'})).toBeDisabled();
});

it('says when there is no station', async () => {
  await openStations({stations: []});

  expect(await screen.findByText('No stations ahead')).toBeOnTheScreen();
});

it('loads the stations on a retry after "Needs connection"', async () => {
  const {network} = await openStations({stations: null});
  await screen.findByText('Needs connection');
  network.setResponse('GET /fuel', {stations: STATIONS, fuelType: 'diesel', polyline: ''});

  await pressButton('Try again');

  expect(await screen.findByText('Autohof')).toBeOnTheScreen();
});
