import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildOrder, buildStop, PAINT_HAZMAT} from '@test/factories/order';
import {buildRoute} from '@test/factories/route';
import {buildVehicle} from '@test/factories/vehicle';
import {fillField, pressButton, pressControl, renderApp, selectOption} from '@test/renderApp';

const WINDOW = {windowStart: '2027-01-13T07:00:00.000Z', windowEnd: '2027-01-13T09:00:00.000Z'};
const WINDOW_ERROR = 'The window must end after it starts.';
const KAUNAS_RESULT = {
  label: 'Taikos 5, Kaunas',
  name: 'Taikos 5',
  detail: 'Kaunas',
  lat: 54.9,
  lon: 23.9,
  timeZone: 'Europe/Vilnius',
  precision: 'address',
  isExactMatch: true,
};

async function openOrder(order, options = {}) {
  const app = await renderApp({
    screens: ['Orders', {name: 'OrderDetail', params: {orderId: order.id}}],
    orders: [order],
    ...options,
  });
  return app.syncServer;
}

async function editOrder(order, options) {
  const syncServer = await openOrder(order, options);
  await pressButton('Edit');
  return syncServer;
}

async function saveFields(syncServer) {
  await pressButton('Save');
  return syncServer.mutations[0].fields;
}

async function enterPaintHazmat() {
  await pressControl('switch', 'Dangerous goods');
  await selectOption('Class 3: Flammable liquids');
  await fillField('UN number', 'UN 1263');
  await fillField('Tunnel code', '(D/E)');
}

it('shows all errors of an empty form and saves nothing', async () => {
  const {syncServer} = await renderApp({screens: ['Orders', {name: 'OrderEditor', params: {}}]});

  await pressButton('Save');

  expect(screen.getAllByRole('alert').map(alert => alert.props.children)).toEqual([
    'Fill in this field.',
    'Enter kilograms, from 0 to 40,000.',
    'Choose an address from the search.',
    'Choose an address from the search.',
  ]);
  expect(syncServer.mutations).toEqual([]);
});

it('clears the error of windowEnd when windowStart is corrected', async () => {
  await editOrder(
    buildOrder({pickup: buildStop({windowStart: WINDOW.windowEnd, windowEnd: WINDOW.windowStart})}),
  );
  await pressButton('Save');
  await screen.findByText(WINDOW_ERROR);

  await pressButton('Clear From');

  expect(screen.queryByText(WINDOW_ERROR)).toBeNull();
});

it('saves hazmat fields typed in their printed forms', async () => {
  const syncServer = await editOrder(buildOrder());

  await enterPaintHazmat();

  expect(await saveFields(syncServer)).toMatchObject(PAINT_HAZMAT);
});

it('explains that a split tunnel code is saved as its first letter', async () => {
  await editOrder(buildOrder());

  await enterPaintHazmat();

  expect(screen.getByText('(D/E) is saved as D, to be safe')).toBeOnTheScreen();
});

it('keeps the wall-clock window when the address moves to another time zone', async () => {
  const syncServer = await editOrder(buildOrder({pickup: buildStop(WINDOW)}), {
    responses: {'GET /geocode': {results: [KAUNAS_RESULT]}},
  });

  await pressButton(/^Pickup address/);
  await fillField('Address, company or postcode', 'Taikos');
  await pressButton(/Taikos 5/);

  expect((await saveFields(syncServer)).pickup).toMatchObject({
    timeZone: 'Europe/Vilnius',
    windowStart: '2027-01-13T06:00:00.000Z',
    windowEnd: '2027-01-13T08:00:00.000Z',
  });
});

it('saves typed and scanned barcodes', async () => {
  const syncServer = await editOrder(buildOrder());
  await fillField('Code on the label', 'PAL-1');
  await pressButton('Add barcode');

  await pressButton('Scan');
  const camera = await screen.findByTestId('barcode-camera');
  await act(async () => fireEvent(camera, 'barcodes', ['PAL-2']));
  await pressButton('Done');

  expect((await saveFields(syncServer)).barcodes).toEqual(['PAL-1', 'PAL-2']);
});

it('locks only the pickup of an order in transit', async () => {
  await editOrder(buildOrder({status: 'in_transit'}));

  expect(screen.getByText(/the pickup can no longer be changed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /address:/})).toHaveAccessibleName(/^Delivery address/);
});

it("shows why hazmat cannot be added on the route's vehicle", async () => {
  const vehicle = buildVehicle({name: 'Atego', hazmatCapable: false});
  const order = buildOrder({status: 'planned'});
  const route = buildRoute({orders: [order], vehicle});
  await editOrder({...order, routeId: route.id}, {routes: [route], vehicles: [vehicle]});
  await enterPaintHazmat();

  await pressButton('Save');

  expect(screen.getByText(/^Atego cannot carry dangerous goods/)).toBeOnTheScreen();
});

it('duplicates an order without its stop IDs, windows and barcodes', async () => {
  const order = buildOrder({pickup: buildStop(WINDOW), barcodes: ['PAL-1'], status: 'delivered'});
  const syncServer = await openOrder(order);
  await pressButton('Duplicate order');

  const fields = await saveFields(syncServer);

  expect(fields).toMatchObject({
    customer: order.customer,
    barcodes: [],
    pickup: {address: order.pickup.address, windowStart: null},
  });
  expect(fields.pickup.id).not.toBe(order.pickup.id);
});
