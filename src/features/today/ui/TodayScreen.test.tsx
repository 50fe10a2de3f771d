import {screen} from '@testing-library/react-native';
import {buildRoad, buildTimedBan} from '@test/factories/drive';
import {buildGuidedRoute} from '@test/factories/guidedRoute';
import {buildOrder, buildStop} from '@test/factories/order';
import {buildRoute} from '@test/factories/route';
import {buildSession} from '@test/factories/session';
import {TEST_NOW} from '@test/factories/time';
import {buildVehicle} from '@test/factories/vehicle';
import {pressButton, renderApp} from '@test/renderApp';

const vehicle = buildVehicle();

function renderAssignedRoute({order = buildOrder(), team, ...routeFields} = {}) {
  const session = buildSession({team});
  const route = buildRoute({
    orders: [order],
    vehicle,
    driverId: session.user.id,
    status: 'assigned',
    ...routeFields,
  });
  return renderApp({session, routes: [route], orders: [order], vehicles: [vehicle]});
}

it('offers to create a route when none is assigned to the user', async () => {
  await renderAssignedRoute({driverId: null, status: 'draft'});

  await screen.findByText('No route assigned');
  expect(screen.getByRole('button', {name: 'Create your own route'})).toBeOnTheScreen();
});

it('shows the next stop of the assigned route', async () => {
  await renderAssignedRoute();

  expect(await screen.findByText('Next · Pickup 1 of 2')).toBeOnTheScreen();
});

it('marks a stop whose ETA is after its window as late', async () => {
  await renderAssignedRoute({
    order: buildOrder({delivery: buildStop({windowStart: null, windowEnd: TEST_NOW})}),
  });

  expect(await screen.findByText(/late$/)).toBeOnTheScreen();
});

it("ends the driver's own trip", async () => {
  const session = buildSession();
  const {id} = session.user;
  const route = buildRoute({vehicle, createdBy: id, driverId: id, status: 'active'});
  await renderApp({session, routes: [route], vehicles: [vehicle]});

  await pressButton('End this trip');

  expect(await screen.findByText('No route assigned')).toBeOnTheScreen();
});

it('disables Start after the trial', async () => {
  await renderAssignedRoute({team: {subscriptionState: 'expired'}});

  expect(await screen.findByRole('button', {name: 'Start navigation'})).toBeDisabled();
});

it('warns of a ban that the route meets because its start is overdue', async () => {
  const session = buildSession();
  const road = {
    ...buildRoad([[[90, 20_000]]]),
    timedBans: [buildTimedBan({offsetM: 10_500, startsAt: TEST_NOW})],
  };
  const route = buildGuidedRoute(road, {
    vehicle,
    driverId: session.user.id,
    startAt: '2027-01-12T06:00:00.000Z',
  });

  await renderApp({session, routes: [route], vehicles: [vehicle]});

  expect(
    await screen.findByText(/closed from 8:00 to 18:00, and you would be there at 8:10/),
  ).toBeOnTheScreen();
});

it.each([
  ['Add vehicle', {vehicles: []}],
  ['Create an order', {vehicles: [vehicle]}],
  ['Plan 1 draft', {vehicles: [vehicle], orders: [buildOrder()]}],
  ['1 open route', {vehicles: [vehicle], routes: [buildRoute({vehicle})]}],
])('offers "%s" to an owner without a route', async (expectedLabel, teamData) => {
  await renderApp(teamData);

  expect(await screen.findByRole('button', {name: expectedLabel})).toBeOnTheScreen();
});
