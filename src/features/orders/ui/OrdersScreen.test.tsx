import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildOrder, buildStop} from '@test/factories/order';
import {buildRoute} from '@test/factories/route';
import {buildSession} from '@test/factories/session';
import {TEST_NOW} from '@test/factories/time';
import {buildVehicle} from '@test/factories/vehicle';
import {createFakeServices} from '@test/fakes/services';
import {fillField, pressButton, renderApp, selectOption} from '@test/renderApp';

const vehicle = buildVehicle();
const draft = buildOrder({customer: 'Oder Papier'});
const delivered = buildOrder({customer: 'Nowak Meble', status: 'delivered'});

const renderOrders = (orders, options = {}) =>
  renderApp({screens: ['Orders'], orders, vehicles: [vehicle], ...options});
const getCardActions = () => screen.getByTestId('order-card').props.accessibilityActions;

async function searchOrders(query) {
  await pressButton('Search orders');
  await fillField('Customer, address or barcode', query);
}

function renderRoutedOrder(overrides, deliveryProgress) {
  const order = buildOrder(overrides);
  const route = buildRoute({orders: [order], vehicle});
  Object.assign(route.stops[1], deliveryProgress);
  return renderOrders([{...order, routeId: route.id}], {routes: [route]});
}

describe('list', () => {
  it('offers Add and Scan when the team has no orders', async () => {
    await renderOrders([]);

    expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', {name: /^(Add|Scan)$/})).toHaveLength(2);
  });

  it('needs a connection when nothing has been downloaded', async () => {
    const services = createFakeServices();
    services.network.setOnline(false);

    await renderOrders([draft], {services});

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  it('filters by status', async () => {
    await renderOrders([draft, delivered]);

    await selectOption('Delivered 1');

    expect(screen.getByTestId('order-card')).toHaveTextContent(/Nowak Meble/);
  });

  it('counts only the orders that match the search', async () => {
    await renderOrders([draft, delivered]);

    await searchOrders('nowak');

    expect(screen.getAllByRole('radio', {name: /^(All 1|Draft 0|Delivered 1)$/})).toHaveLength(3);
  });

  it('searches the archive when the phone has no orders', async () => {
    const session = buildSession({team: {subscriptionState: 'active'}});
    const {network} = await renderOrders([], {session, responses: {'POST /sync/restore': {routeCount: 0}}});
    await searchOrders('nowak');

    await pressButton('Search older orders');

    expect(network.getRequests('POST /sync/restore')).toMatchObject([{body: {query: 'nowak'}}]);
  });

  it('marks an order whose ETA is after its window', async () => {
    const delivery = buildStop({windowEnd: '2027-01-12T09:00:00.000Z'});

    await renderRoutedOrder({status: 'planned', delivery}, {eta: '2027-01-12T09:20:00.000Z'});

    expect(await screen.findByText('20 min late')).toBeOnTheScreen();
  });

  it("opens the planner with a day's drafts", async () => {
    await renderOrders([draft, buildOrder(), delivered]);

    await pressButton('Plan 2 drafts');

    expect(await screen.findByText('4 stops')).toBeOnTheScreen();
  });

  it("offers a day's drafts for selection when the team has several vehicles", async () => {
    await renderOrders([draft, buildOrder()], {vehicles: [vehicle, buildVehicle()]});

    await pressButton('Plan 2 drafts');

    expect(await screen.findByRole('checkbox', {name: /Oder Papier/})).not.toBeChecked();
  });

  it('deletes a draft through its accessibility action', async () => {
    const {syncServer} = await renderOrders([draft]);
    const card = await screen.findByTestId('order-card');

    await act(async () => fireEvent(card, 'accessibilityAction', {nativeEvent: {actionName: 'delete'}}));

    expect(syncServer.mutations).toMatchObject([{type: 'deleteOrder', orderId: draft.id}]);
  });

  it('offers no deletion for a delivered order', async () => {
    await renderOrders([delivered]);

    expect(getCardActions()).toBeUndefined();
  });

  it('offers no write action after the trial', async () => {
    await renderOrders([draft], {session: buildSession({team: {subscriptionState: 'expired'}})});

    expect(getCardActions()).toBeUndefined();
    expect(screen.queryAllByRole('button', {name: /^(Add|Scan|Plan 1 draft)$/})).toEqual([]);
  });

  it('mounts fewer than 30 cards for 5,000 orders', async () => {
    await renderOrders(Array.from({length: 5000}, () => buildOrder()));

    expect(await screen.findByText('All 5,000')).toBeOnTheScreen();
    expect(screen.getAllByTestId('order-card').length).toBeLessThan(30);
  });
});

describe('detail', () => {
  it('shows the reason and the note of a failed delivery', async () => {
    await renderRoutedOrder(
      {status: 'failed'},
      {status: 'failed', finishedAt: TEST_NOW, failReason: 'refused', failNote: 'Wrong colour'},
    );

    await pressButton(/Spree Lacke/);

    expect(screen.getByText('Goods refused')).toBeOnTheScreen();
    expect(screen.getByText('Wrong colour')).toBeOnTheScreen();
  });

  it('adds the order to a live route', async () => {
    await renderOrders([draft], {routes: [buildRoute({vehicle})]});
    await pressButton(/Oder Papier/);

    await pressButton('Add to a route');
    await selectOption(/No driver/);

    expect(await screen.findByText('3 stops')).toBeOnTheScreen();
  });

  it('warns that the window of a failed order has passed', async () => {
    await renderOrders([
      buildOrder({status: 'failed', delivery: buildStop({windowEnd: '2027-01-11T12:00:00.000Z'})}),
    ]);

    await pressButton(/Spree Lacke/);

    expect(screen.getByText('A time window of this order has passed.')).toBeOnTheScreen();
  });

  it('restores a deleted order on Undo', async () => {
    await renderOrders([draft]);
    await pressButton(/Oder Papier/);
    await pressButton('Delete order');
    await screen.findByText('No orders yet');

    await pressButton('Undo');

    expect(await screen.findByText('Oder Papier')).toBeOnTheScreen();
  });

  it("lets a driver neither edit nor delete a dispatcher's order", async () => {
    await renderOrders([buildOrder({status: 'planned'})], {session: buildSession({user: {role: 'driver'}})});

    await pressButton(/Spree Lacke/);

    expect(screen.queryAllByRole('button', {name: /^(Edit|Delete order)$/})).toEqual([]);
  });

  it('reports an unknown orderId', async () => {
    await renderApp({screens: [{name: 'OrderDetail', params: {orderId: draft.id}}]});

    expect(await screen.findByText('Order not found')).toBeOnTheScreen();
  });
});
