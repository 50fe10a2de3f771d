import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildOrder, PAINT_HAZMAT} from '@test/factories/order';
import {buildPlan, buildRoute, buildRouteStop} from '@test/factories/route';
import {buildSession} from '@test/factories/session';
import {buildVehicle} from '@test/factories/vehicle';
import {createErrorResponse} from '@test/fakes/network';
import {fillField, pressButton, pressControl, renderApp, selectOption} from '@test/renderApp';

const DEPOT = {
  lat: 52.5,
  lon: 13.4,
  label: 'Depotstraße 1, Berlin',
  name: 'Depotstraße 1',
  detail: 'Berlin',
  precision: 'address',
  timeZone: 'Europe/Berlin',
};
const TOLL = {
  country: 'DE',
  scheme: 'LKW-Maut',
  kind: 'distance',
  distanceKm: 100,
  ratePerKm: 0.25,
  amount: 25,
};

const truck = buildVehicle({fuelLPer100: 30});
const van = buildVehicle({name: 'Sprinter', hazmatCapable: false, payloadKg: 1000}, 'van');
const alpha = buildOrder({customer: 'Alpha', weightKg: 800});
const beta = buildOrder({customer: 'Beta', weightKg: 800});
const INTERLEAVED_STOP_IDS = [alpha.pickup, beta.pickup, alpha.delivery, beta.delivery].map(stop => stop.id);

/** A plan of 200 km with 25.00 of tolls. */
function buildPreview({body: {fields, stops}}) {
  const route = buildRoute({...fields, stops});
  const directions = {...route.plan.directions, distanceKm: 200, tollCost: 25, tolls: [TOLL]};
  const etas = route.stops.map(({id, eta}) => ({stopId: id, eta}));
  return {plan: buildPlan(route, {vehicle: truck, directions}), etas};
}

function buildOptimizedPlan(request) {
  const saving = {totalCost: 12.5, distanceKm: 20, durationMin: 20};
  return {...buildPreview(request), outcome: 'cheaper', stopIds: INTERLEAVED_STOP_IDS, saving};
}

function renderPlanner(params, {responses, ...options} = {}) {
  const vehicles = [truck, van];
  return renderApp({
    vehicles,
    orders: [alpha, beta],
    screens: ['More', {name: 'RoutePlanner', params}],
    responses: {
      'GET /vehicles': {vehicles, defaultVehicleId: truck.id},
      'GET /geocode': {results: [DEPOT]},
      'POST /plans/preview': buildPreview,
      'POST /plans/optimize': buildOptimizedPlan,
      ...responses,
    },
    ...options,
  });
}

async function editRoute({orders = [alpha, beta], responses, ...routeFields} = {}) {
  const route = buildRoute({orders, vehicle: truck, drivenMin: 0, ...routeFields});
  const app = await renderPlanner({routeId: route.id}, {routes: [route], orders, responses});
  await screen.findByRole('button', {name: 'Optimise'});
  return {...app, route};
}

async function selectDepot(startLabel = 'Choose a start point') {
  await pressButton(startLabel);
  await fillField('Address, company or postcode', 'depot');
  await pressButton(/^Depotstraße 1/);
}

async function addOrder(customer) {
  await pressButton('Add orders');
  await pressControl('checkbox', customer);
  await pressButton('Add 1 order');
}

function listStopNames() {
  return screen.getAllByText(/^(Alpha|Beta)$/).map(text => text.props.children);
}

async function moveLastPickupUp() {
  await pressButton('Pickup');
  await pressButton('Move up');
  await pressButton('Done');
}

async function saveAndGetMutation(syncServer) {
  await pressButton('Save');
  await waitFor(() => expect(syncServer.mutations).toHaveLength(1));
  return syncServer.mutations[0];
}

it('acceptance check 5, cost calculation: shows 108.00 of fuel and a total of 133.00', async () => {
  await editRoute();

  await pressButton(/^Cost summary.*Tolls: €25\.00, Fuel: €108\.00/);

  expect(await screen.findByText('€133.00')).toBeOnTheScreen();
  expect(screen.getByText('€108.00')).toBeOnTheScreen();
  expect(screen.getByText('60.0 L')).toBeOnTheScreen();
});

it('starts a first route at the pickup that its orders share', async () => {
  const {syncServer} = await renderPlanner({orderIds: [beta.id]});

  expect(await saveAndGetMutation(syncServer)).toMatchObject({
    fields: {start: {address: beta.pickup.address}},
    stops: [{id: beta.pickup.id}, {id: beta.delivery.id}],
  });
});

it("repeats the start and the return of the user's last route", async () => {
  const session = buildSession();
  const lastRoute = buildRoute({orders: [buildOrder()], createdBy: session.user.id});
  lastRoute.stops.push(buildRouteStop(lastRoute.start));
  const {syncServer} = await renderPlanner({orderIds: [beta.id]}, {session, routes: [lastRoute]});

  const {fields, stops} = await saveAndGetMutation(syncServer);

  expect([fields.start, stops[2]]).toMatchObject([lastRoute.start, lastRoute.start]);
});

it('selects all orders of a locality and shows their total weight', async () => {
  await renderPlanner({});
  await pressButton('Add orders');

  fireEvent.press((await screen.findAllByRole('checkbox', {name: /^Berlin/}))[0]);

  expect(screen.getByText(/^1,600\skg \/ /)).toBeOnTheScreen();
});

it('adds an order that is created from the planner to the route', async () => {
  await renderPlanner({}, {orders: []});
  await pressButton('Add orders');
  await pressButton('Create an order');
  await fillField('Customer', 'Gamma');
  await fillField('Weight', '100');
  await selectDepot(/^Pickup address/);
  await selectDepot(/^Delivery address/);

  await pressButton('Save');

  expect(await screen.findByText('2 stops')).toBeOnTheScreen();
});

it('warns when the vehicle has another route at the same time', async () => {
  await renderPlanner({orderIds: [beta.id]}, {routes: [buildRoute({vehicle: truck})]});

  expect(await screen.findByText(`${truck.name} has another route at the same time.`)).toBeOnTheScreen();
});

it('saves a route offline and sends it after reconnecting', async () => {
  const {network, syncServer} = await renderPlanner({});
  await selectDepot();
  act(() => network.setOnline(false));
  await addOrder(/Alpha/);
  await screen.findByText(/You can save the route now/);

  await pressButton('Save');
  await screen.findByText(/Saved on this phone/);
  act(() => network.setOnline(true));

  await waitFor(() => expect(syncServer.getOrder(alpha.id).status).toBe('planned'));
});

it("assigns a driver's new route to that driver", async () => {
  const session = buildSession({user: {role: 'driver'}});
  const {syncServer} = await renderPlanner({}, {session, orders: [{...alpha, createdBy: session.user.id}]});
  await selectDepot();
  await addOrder(/Alpha/);

  expect(screen.queryByRole('button', {name: 'Assign'})).toBeNull();
  expect((await saveAndGetMutation(syncServer)).fields.driverId).toBe(session.user.id);
});

it('renders a few of 5,000 orders and finds one by search', async () => {
  const orders = Array.from({length: 5000}, (_value, index) => buildOrder({customer: `Müller ${index}`}));
  await renderPlanner({}, {orders});
  await pressButton('Add orders');
  expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(50);

  await fillField('Customer or address', 'mueller 4321');

  expect(screen.getByRole('checkbox', {name: /Müller/})).toHaveTextContent(/Müller 4321/);
});

it('sends only the changed field', async () => {
  const {syncServer} = await editRoute();
  await pressButton('Route options');
  await selectOption('Cheapest');
  await pressButton('Done');

  const {fields, stopEdits} = await saveAndGetMutation(syncServer);

  expect({fields, stopEdits}).toEqual({fields: {preference: 'cheapest'}, stopEdits: []});
});

it('keeps a fuel stop that the driver adds during the edit', async () => {
  const {syncServer, route} = await editRoute({status: 'active'});
  const fuelStop = buildRouteStop({kind: 'fuel'});
  await moveLastPickupUp();
  syncServer.publish({routes: [{...route, stops: [fuelStop, ...route.stops]}]});

  await saveAndGetMutation(syncServer);

  expect(syncServer.getRoute(route.id).stops.map(stop => stop.id)).toEqual([
    fuelStop.id,
    ...INTERLEAVED_STOP_IDS,
  ]);
});

it('lists only the open stops of a route that is under way', async () => {
  const [pickup, ...laterStops] = buildRoute({orders: [alpha, beta]}).stops;

  await editRoute({status: 'active', stops: [{...pickup, status: 'done'}, ...laterStops]});

  expect(listStopNames()).toEqual(['Alpha', 'Beta', 'Beta']);
});

it('moves the return stop with the start', async () => {
  const {syncServer, route} = await editRoute({start: {...DEPOT, address: 'Old yard', lat: 52.4}});
  await pressButton('Route options');
  await pressControl('switch', 'Return to start');
  await pressButton('Done');
  await selectDepot('Start');

  await saveAndGetMutation(syncServer);

  expect(syncServer.getRoute(route.id).stops.slice(4)).toMatchObject([{kind: 'waypoint', lat: DEPOT.lat}]);
});

it('plans breaks for a van only after it opts in', async () => {
  const {network} = await editRoute();
  const getDrivenMin = () => network.getRequests('POST /plans/preview').at(-1).body.fields.drivenMin;
  await pressButton(/^Vehicle/);
  await selectOption(/Sprinter/);
  expect(getDrivenMin()).toBeNull();

  await pressButton('Route options');
  await pressControl('switch', 'Plan driving breaks');

  expect(getDrivenMin()).toBe(0);
});

it('names the stop after which the vehicle is overloaded', async () => {
  await editRoute({vehicle: van});

  await moveLastPickupUp();

  expect(screen.getByText('After stop 2')).toBeOnTheScreen();
  expect(screen.getByText('The load is 600 kg more than Sprinter can carry.')).toBeOnTheScreen();
});

it('names a vehicle that cannot carry the dangerous goods before Save is pressed', async () => {
  await editRoute({vehicle: van, orders: [{...alpha, ...PAINT_HAZMAT}]});

  expect(await screen.findByText(/^Sprinter cannot carry dangerous goods/)).toBeOnTheScreen();
});

it('names the stop that has no legal route', async () => {
  const refusal = createErrorResponse(422, 'no_legal_route', {stopId: beta.delivery.id});

  await editRoute({responses: {'POST /plans/preview': refusal}});

  expect(await screen.findByText('Stop 4 of 4 · Beta')).toBeOnTheScreen();
});

it('shows the saving of Optimise without another preview request', async () => {
  const {network} = await editRoute();

  await pressButton('Optimise');

  expect(await screen.findByText('€12.50 saved')).toBeOnTheScreen();
  expect(network.getRequests('POST /plans/preview')).toHaveLength(1);
});

it('repeats Optimise while the server reports that it is still running', async () => {
  const respond = jest
    .fn(buildOptimizedPlan)
    .mockReturnValueOnce(createErrorResponse(409, 'optimization_running'));
  await editRoute({responses: {'POST /plans/optimize': respond}});

  await pressButton('Optimise');

  expect(await screen.findByText('€12.50 saved')).toBeOnTheScreen();
});

it('restores the sequence when Optimise is undone', async () => {
  await editRoute();
  await pressButton('Optimise');
  await waitFor(() => expect(listStopNames()).toEqual(['Alpha', 'Beta', 'Alpha', 'Beta']));

  await pressButton('Undo');

  expect(listStopNames()).toEqual(['Alpha', 'Alpha', 'Beta', 'Beta']);
});

it('discards the result of Optimise when the draft has changed meanwhile', async () => {
  let sendResponse;
  const deferResponse = request =>
    new Promise(resolve => (sendResponse = () => resolve(buildOptimizedPlan(request))));
  await editRoute({responses: {'POST /plans/optimize': deferResponse}});
  await pressButton('Optimise');
  await pressButton(/^Vehicle/);
  await selectOption(/Sprinter/);

  await act(async () => sendResponse());

  expect(await screen.findByText(/Optimise it again/)).toBeOnTheScreen();
  expect(listStopNames()).toEqual(['Alpha', 'Alpha', 'Beta', 'Beta']);
});

it('assigns a new route to the only member of a team', async () => {
  const session = buildSession();
  const responses = {'GET /team/members': {members: [session.user]}};
  const {syncServer} = await renderPlanner({orderIds: [alpha.id]}, {session, responses});

  await pressButton('Save');

  await waitFor(() => expect(syncServer.mutations).toMatchObject([{fields: {driverId: session.user.id}}]));
});
