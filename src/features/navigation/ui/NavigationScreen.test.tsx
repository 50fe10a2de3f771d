import {act, screen, waitFor} from '@testing-library/react-native';
import {translatePoint} from '@domain/geometry';
import {Text} from '@/shared/ui/Text';
import {buildRoad, ROAD_START} from '@test/factories/drive';
import {buildOrder} from '@test/factories/order';
import {buildRoute, buildRouteStop} from '@test/factories/route';
import {buildSession} from '@test/factories/session';
import {createErrorResponse} from '@test/fakes/network';
import {createFakeServices} from '@test/fakes/services';
import {killProcess, openNavigation, OWN_TRIP, SESSION, startDriving, VEHICLE} from '@test/navigationHarness';
import {pressButton, renderApp} from '@test/renderApp';

// Records each render of a text.
jest.mock('@/shared/ui/Text', () => ({Text: jest.fn(jest.requireActual('@/shared/ui/Text').Text)}));

it('shows the maneuver with its distance, shield, exit, lanes and successor', async () => {
  await startDriving();

  ['200 m', 'A 111', 'Heckerdamm', 'Exit 12'].forEach(text =>
    expect(screen.getByText(text)).toBeOnTheScreen(),
  );
  ['Lanes to use, from the left: 2', 'Turn left'].forEach(label =>
    expect(screen.getByLabelText(label)).toBeOnTheScreen(),
  );
});

it('shows a low bridge ahead with its distance', async () => {
  await startDriving();

  expect(screen.getByLabelText('Height limit 4.2 m in 2.4 km')).toBeOnTheScreen();
});

it('marks a speed above the limit', async () => {
  const {emitFix} = await startDriving();

  await emitFix(625, {speedMps: 25});

  expect(screen.getByText('Too fast')).toBeOnTheScreen();
});

it('makes the route active', async () => {
  const {syncServer, route} = await startDriving();

  expect(syncServer.getRoute(route.id).status).toBe('active');
});

it('speaks no prompt after the voice is muted', async () => {
  const {services, emitFix} = await openNavigation();
  await screen.findByText('Waiting for GPS');
  await emitFix(300);

  await pressButton('Mute voice');
  await emitFix(700);

  expect(services.speechSynthesis.spokenTexts).toEqual([
    'In 500 metres: Take exit 12 on the right, towards Heckerdamm',
  ]);
});

it('renders only the distance to the maneuver when a fix changes nothing else', async () => {
  const {emitFix} = await startDriving();
  Text.mockClear();

  await emitFix(620);

  expect(Text.mock.calls.map(([{children}]) => [children].flat()[0])).toEqual(['180', ' m']);
});

it('sends the route to the map once across fixes and ETA refreshes', async () => {
  const {services, network, emitFix} = await startDriving();
  const rest = buildRoad([[[90, 18_200]]], translatePoint(ROAD_START, 90, 1800));
  network.setResponse('POST /route', {...rest, alternatives: [], timeSavedMin: null});

  for (let offsetM = 620; offsetM <= 1820; offsetM += 20) await emitFix(offsetM);

  expect(network.getRequests('POST /route')).toHaveLength(2);
  expect(services.map.messages.filter(({type}) => type === 'addPolyline')).toHaveLength(1);
});

it('follows the vehicle again after a pan and Re-centre', async () => {
  const {services} = await startDriving();
  await act(async () => services.map.emit({type: 'userMove'}));

  await pressButton('Re-centre');

  expect(services.map.getScene().camera).toEqual({mode: 'follow'});
});

it('shows "Needs connection" off the route while offline', async () => {
  const {network, emitFix} = await startDriving();
  await act(async () => network.setOnline(false));

  for (const distanceM of [100, 120, 140]) await emitFix(600, translatePoint(ROAD_START, 0, distanceM));

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

it('warns of the way to a route that the vehicle has not joined', async () => {
  const {emitFix} = await openNavigation();
  await screen.findByText('Waiting for GPS');

  await emitFix(0, translatePoint(translatePoint(ROAD_START, 90, 5000), 0, 350));

  expect(screen.getByText('350 m from the route')).toBeOnTheScreen();
  expect(screen.getByText(/not checked for your vehicle/)).toBeOnTheScreen();
});

it('shows the map without the route when the road ahead has become illegal', async () => {
  const {services, network, emitFix} = await openNavigation({status: 'active'});
  await screen.findByText('Waiting for GPS');
  network.setResponse('POST /route', createErrorResponse(422, 'no_legal_route', {stopIndex: 0}));

  await emitFix(600);

  expect(await screen.findByText('No legal route')).toBeOnTheScreen();
  expect(services.map.getScene().lines).toEqual([]);
});

it('routes for dangerous goods that the vehicle has picked up on another route', async () => {
  const orders = [buildOrder({hazardClass: '3', tunnelCode: 'D', status: 'in_transit'})];
  const otherRoutes = [buildRoute({orders, vehicle: VEHICLE, driverId: SESSION.user.id, status: 'active'})];

  const {network} = await startDriving({orders, otherRoutes});

  expect(network.getRequests('POST /route')[0].body).toMatchObject({hasHazmat: true, tunnelCode: 'D'});
});

it('routes for an edited vehicle although the first download of the fleet failed', async () => {
  const {network, syncServer, route, emitFix} = await startDriving();
  const vehicle = {...VEHICLE, heightM: 4.3};
  const fleetResponses = [createErrorResponse(503, 'service_unavailable')];
  network.setResponse(
    'GET /vehicles',
    () => fleetResponses.pop() ?? {vehicles: [vehicle], defaultVehicleId: null},
  );
  syncServer.publish({routes: [{...route, plan: {...route.plan, vehicle}}]});

  // Each ETA report causes a sync.
  for (let offsetM = 620; offsetM <= 3100; offsetM += 20) await emitFix(offsetM);

  expect(network.getRequests('POST /route').at(-1).body.vehicle.heightM).toBe(4.3);
});

it("cancels the driver's own trip when they end its navigation", async () => {
  const {services} = await startDriving(OWN_TRIP);

  await pressButton('End navigation');

  expect(await screen.findByText('No route assigned')).toBeOnTheScreen();
  expect(services.speechSynthesis.spokenTexts).not.toContainEqual(expect.stringContaining('cancelled'));
});

it("keeps a dispatcher's route when the driver ends its navigation", async () => {
  await startDriving();

  await pressButton('End navigation');

  expect(await screen.findByRole('button', {name: 'Continue navigation'})).toBeOnTheScreen();
});

it("cancels the driver's unfinished own trip when another route is navigated", async () => {
  const ownTrip = buildRoute({...OWN_TRIP, vehicle: VEHICLE});

  const {syncServer} = await startDriving({otherRoutes: [ownTrip]});

  await waitFor(() => expect(syncServer.getRoute(ownTrip.id).status).toBe('cancelled'));
});

it('completes the route and releases the phone on arrival at its last waypoint', async () => {
  const {services, emitFix} = await startDriving();
  await emitFix(19_950);

  await pressButton('Arrived');

  expect(await screen.findByText('You have arrived · Stop 1')).toBeOnTheScreen();
  expect([services.location.listeners.size, services.power.locks.size]).toEqual([0, 0]);
});

it('blocks navigation with a link to the settings when location is denied', async () => {
  const services = createFakeServices();
  services.permissions.deniedNames.add('location');
  const {syncServer} = await openNavigation({services});

  await pressButton('Open settings');

  expect(services.permissions.openSettings).toHaveBeenCalled();
  expect([services.location.listeners.size, syncServer.mutations]).toEqual([0, []]);
});

it('blocks navigation offline when the plan is for a lower vehicle', async () => {
  const {network} = await openNavigation({fleetVehicle: {...VEHICLE, heightM: 4.3}});

  await act(async () => network.setOnline(false));

  expect(await screen.findByText(/no route for the current vehicle/)).toBeOnTheScreen();
});

it.each([
  ['Route cancelled', {status: 'cancelled'}],
  ['Route no longer yours', {driverId: buildSession().user.id}],
])('ends guidance with "%s" after a change by the dispatcher', async (expectedTitle, changes) => {
  const {services, network, syncServer, route} = await startDriving();
  await act(async () => network.setOnline(false));

  syncServer.publish({routes: [{...route, ...changes}]});
  await act(async () => network.setOnline(true));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(services.location.listeners.size).toBe(0);
});

it('resumes offline after the process is killed', async () => {
  const {services, network, emitFix} = await startDriving();
  await killProcess(services);
  network.setOnline(false);

  await renderApp({services, session: null});
  await screen.findByText('Waiting for GPS');
  await emitFix(700);

  expect(screen.getByText('Heckerdamm')).toBeOnTheScreen();
});

it('reports a route that was cancelled while the process was killed only at the first start', async () => {
  const {services, route} = await startDriving();
  await killProcess(services);
  // Without the permission, guidance does not start before the cancellation has been downloaded.
  services.permissions.deniedNames.add('location');
  await renderApp({services, session: null, routes: [{...route, status: 'cancelled'}]});
  await screen.findByText('Route cancelled');
  await killProcess(services);

  await renderApp({services, session: null});

  expect(await screen.findByText('No route assigned')).toBeOnTheScreen();
});

it('continues offline after removing a fuel stop to which no route is cached', async () => {
  const {network, syncServer, route, emitFix} = await startDriving({status: 'active'});
  await act(async () => network.setOnline(false));
  syncServer.publish({
    routes: [{...route, stops: [buildRouteStop({kind: 'fuel', name: 'Autohof'}), ...route.stops]}],
  });
  await act(async () => network.setOnline(true));
  await screen.findByText('Finding a route');
  await act(async () => network.setOnline(false));

  await pressButton('Remove stop · Autohof');
  await emitFix(700);

  expect(screen.getByText('Heckerdamm')).toBeOnTheScreen();
});
