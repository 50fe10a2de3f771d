import {act, screen, waitFor} from '@testing-library/react-native';
import {buildScan} from '@test/factories/scan';
import {createErrorResponse} from '@test/fakes/network';
import {pressButton, renderApp} from '@test/renderApp';

const SCAN_PATTERN = 'POST /scans';

function renderInvoiceScan(response = buildScan()) {
  return renderApp({screens: ['More', 'InvoiceScan'], responses: {[SCAN_PATTERN]: response}});
}

async function scanGalleryPhoto(response) {
  const app = await renderInvoiceScan(response);
  await pressButton('Choose from gallery');
  return app;
}

it('saves the order with its scan when the user confirms', async () => {
  const {syncServer} = await scanGalleryPhoto();

  await pressButton('Confirm and save');

  await waitFor(() =>
    expect(syncServer.mutations).toMatchObject([{fields: {weightKg: 6400, sourceScanId: buildScan().id}}]),
  );
});

it('does not save an order whose address has no sure match', async () => {
  const {syncServer} = await scanGalleryPhoto(buildScan({places: {delivery: null}}));

  await pressButton('Confirm and save');

  expect(screen.getByText('1 field needs a look')).toBeVisible();
  expect(syncServer.mutations).toEqual([]);
});

it('shows the photo from the form', async () => {
  await scanGalleryPhoto();

  await pressButton('View scan');

  expect(screen.getByRole('img', {name: 'Scanned document'})).toHaveProp('source', {
    uri: 'file:///tmp/gallery.jpg',
  });
});

it('aborts the request when the user cancels', async () => {
  const {network} = await scanGalleryPhoto(
    ({config}) => new Promise(resolve => config.signal.addEventListener('abort', resolve)),
  );

  await pressButton('Cancel');

  expect(network.getRequests(SCAN_PATTERN)[0].config.signal.aborted).toBe(true);
  expect(screen.getByText('Turn paper into an order')).toBeVisible();
});

it('says how to retake an unreadable photo', async () => {
  await scanGalleryPhoto(createErrorResponse(422, 'scan_unreadable'));

  expect(await screen.findByRole('button', {name: 'Retake photo'})).toBeVisible();
  expect(screen.getByText('Hold still until the text is sharp')).toBeVisible();
});

it('sends the same photo again once the connection is back', async () => {
  const {network} = await renderInvoiceScan();
  await act(async () => network.setOnline(false));
  await pressButton('Choose from gallery');
  expect(await screen.findByRole('heading', {name: 'Needs connection'})).toBeVisible();
  await act(async () => network.setOnline(true));

  await pressButton('Try again');

  expect(await screen.findByText('Check scanned order')).toBeVisible();
});

it.each([
  ['Choose from gallery', 'Erlbach Lacke GmbH'],
  ['Type the order instead', ''],
])('offers "%s" when the camera is denied', async (buttonName, customer) => {
  const {services} = await renderInvoiceScan();
  services.permissions.deniedNames.add('camera');
  await pressButton('Take photo');
  await screen.findByText('Camera access is off');

  await pressButton(buttonName);

  expect(await screen.findByLabelText('Customer')).toHaveDisplayValue(customer);
});
