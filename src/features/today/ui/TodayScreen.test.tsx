import {screen} from '@testing-library/react-native';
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
