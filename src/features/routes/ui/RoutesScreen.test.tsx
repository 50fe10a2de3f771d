import {screen, waitFor} from '@testing-library/react-native';
import {buildOrder, buildStop} from '@test/factories/order';
import {buildRoute} from '@test/factories/route';
import {buildSession} from '@test/factories/session';
import {TEST_NOW} from '@test/factories/time';
import {buildVehicle} from '@test/factories/vehicle';
import {pressButton, renderApp, selectOption} from '@test/renderApp';

const ACTION_NAMES = ['Start navigation', 'Continue navigation', 'Edit route', 'Reassign', 'Cancel route'];
const EXPIRED_TEAM = {subscriptionState: 'expired'};

const vehicle = buildVehicle();
const van = buildVehicle({name: 'Sprinter', payloadKg: 1200}, 'van');
const order = buildOrder({delivery: buildStop({lat: 52.53, windowEnd: TEST_NOW})});
const driver = buildSession({user: {role: 'driver', displayName: 'Marek Nowak'}}).user;
const dispatcher = buildSession({user: {role: 'dispatcher', displayName: 'Lukas Hofer'}}).user;

function buildDriverRoute(fields = {}) {
  return buildRoute({orders: [order], vehicle, driverId: driver.id, ...fields});
}

function renderRoutes(routes, {user = dispatcher, team} = {}) {
  return renderApp({
    session: buildSession({user, team: {id: user.teamId, ...team}}),
    screens: ['Routes'],
    routes,
    orders: [order],
    vehicles: [vehicle, van],
    responses: {'GET /team/members': {members: [dispatcher, driver]}},
  });
}

async function openRoute(route, member) {
  const app = await renderRoutes([route], member);
  await pressButton(/Marek Nowak/);
  await screen.findByText('Start');
  return app;
}

describe('Routes', () => {
  it('offers to plan the first route', async () => {
    await renderRoutes([]);

    await screen.findByText('No routes yet');
    expect(screen.getByRole('button', {name: 'Plan route'})).toBeOnTheScreen();
  });

  it('does not offer to plan a route after the trial', async () => {
    await renderRoutes([buildDriverRoute()], {team: EXPIRED_TEAM});

    await screen.findByText('Marek Nowak');
    expect(screen.queryByRole('button', {name: 'Plan route'})).toBeNull();
  });

  it('filters by status', async () => {
    await renderRoutes([buildDriverRoute(), buildRoute({vehicle})]);

    await selectOption('Draft 1');

    expect(screen.getByText('No driver')).toBeOnTheScreen();
    expect(screen.queryByText('Marek Nowak')).toBeNull();
  });

  it('names the next stop of a route that is under way', async () => {
    await renderRoutes([buildDriverRoute({status: 'active'})]);

    expect(await screen.findByText('Next: Spree Lacke GmbH')).toBeOnTheScreen();
  });

  it('counts the late stops of a route', async () => {
    await renderRoutes([buildDriverRoute()]);

    expect(await screen.findByText('1 stop late')).toBeOnTheScreen();
  });
});

describe('Route Detail', () => {
  it.each([
    ['a dispatcher', 'assigned', {}, ['Edit route', 'Reassign', 'Cancel route']],
    ['a dispatcher', 'cancelled', {}, []],
    ['the driver', 'assigned', {user: driver}, ['Start navigation', 'Edit route']],
    ['a dispatcher after the trial', 'assigned', {team: EXPIRED_TEAM}, []],
    ['the driver after the trial', 'assigned', {user: driver, team: EXPIRED_TEAM}, []],
    ['the driver after the trial', 'active', {user: driver, team: EXPIRED_TEAM}, ['Continue navigation']],
  ])('shows %s the permitted actions for status %s', async (_name, status, member, expectedNames) => {
    await openRoute(buildDriverRoute({status}), member);

    expect(ACTION_NAMES.filter(name => screen.queryByLabelText(name))).toEqual(expectedNames);
  });

  it('reassigns the route', async () => {
    const route = buildDriverRoute();
    const {syncServer} = await openRoute(route);

    await pressButton('Reassign');
    await selectOption(/Lukas Hofer/);

    await waitFor(() => expect(syncServer.getRoute(route.id).driverId).toBe(dispatcher.id));
  });

  it('moves the route from a truck to a van, without breaks', async () => {
    const route = buildDriverRoute({drivenMin: 0});
    const {syncServer} = await openRoute(route);

    await pressButton('Change vehicle');
    await selectOption(/Sprinter/);

    await waitFor(() =>
      expect(syncServer.getRoute(route.id)).toMatchObject({vehicleId: van.id, drivenMin: null}),
    );
  });

  it('opens the order of a failed stop for a dispatcher', async () => {
    const route = buildDriverRoute({status: 'active'});
    route.stops[1].status = 'failed';
    await openRoute(route);

    await pressButton(/Delivery/);

    expect(screen.getByRole('heading', {name: 'Order'})).toBeOnTheScreen();
  });

  it('cancels the route after a confirmation', async () => {
    const route = buildDriverRoute();
    const {syncServer} = await openRoute(route);
    await pressButton('Cancel route');
    await screen.findByText('Cancel this route?');
    expect(syncServer.mutations).toEqual([]);

    await pressButton('Cancel route');

    await waitFor(() => expect(syncServer.getRoute(route.id).status).toBe('cancelled'));
  });

  it('lists a break before the stop whose leg it interrupts', async () => {
    const route = buildDriverRoute();
    const breaks = [{kind: 'break', stopIndex: 1, legDrivingMin: 20, startsAt: TEST_NOW, durationMin: 45}];

    await openRoute({...route, plan: {...route.plan, breaks}});

    const labels = screen.getAllByText(/^(Pickup|Driving break|Delivery)/).map(text => text.props.children);
    expect(labels).toEqual(['Pickup', 'Driving break', expect.stringMatching(/^Delivery/)]);
  });
});

describe('Cost Summary of a saved route', () => {
  it('draws the leg to the first pickup as empty', async () => {
    const route = buildDriverRoute();
    const {services} = await openRoute(route);

    await pressButton(/^Cost summary/);

    const {endOffsetM} = route.plan.directions.legs[0];
    expect(services.map.getScene().lines[0].spans).toEqual([{kind: 'empty', startOffsetM: 0, endOffsetM}]);
  });

  it('labels the total as a minimum when a toll is unknown', async () => {
    const route = buildDriverRoute();
    route.plan.directions.tolls = [
      {country: 'FR', scheme: '', kind: 'distance', distanceKm: 2, ratePerKm: null, amount: null},
    ];
    await openRoute(route);

    await pressButton(/^Cost summary/);

    expect(screen.getByText('Total, at least')).toBeOnTheScreen();
  });

  it('shares the figures as text', async () => {
    const {services} = await openRoute(buildDriverRoute());
    await pressButton(/^Cost summary/);

    await pressButton('Share cost summary');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Total: €1.80\nCost per km: €0.54'),
    );
  });
});
