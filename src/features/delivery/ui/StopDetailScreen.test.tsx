import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {applyStopEvent} from '@domain/stopEvent';
import {DONE} from '@test/factories/mutation';
import {buildOrder, buildStop} from '@test/factories/order';
import {buildRoute} from '@test/factories/route';
import {buildSession} from '@test/factories/session';
import {TEST_NOW} from '@test/factories/time';
import {createErrorResponse} from '@test/fakes/network';
import {PHOTO_UPLOAD} from '@test/fakes/syncServer';
import {fillField, pressButton, renderApp, selectOption} from '@test/renderApp';

const session = buildSession({user: {role: 'driver'}});
const order = buildOrder({
  barcodes: ['050000463916'],
  delivery: buildStop({lat: 52.53, contactPhone: '+49 30 123456'}),
});
const nextOrder = buildOrder({customer: 'Marzahn Metallbau', barcodes: ['SL-48211']});
const assignedRoute = buildRoute({orders: [order, nextOrder], driverId: session.user.id, status: 'active'});
const route = {...assignedRoute, stops: applyStopEvent(assignedRoute.stops, order.pickup.id, DONE, TEST_NOW)};

async function renderStop({name = 'StopDetail', stop = order.delivery, ...options} = {}) {
  const screens = ['More', {name, params: {routeId: route.id, stopId: stop.id}}];
  const app = await renderApp({session, screens, routes: [route], orders: [order, nextOrder], ...options});
  app.network.setResponse(PHOTO_UPLOAD, app.syncServer.handlePhotoUpload);
  return app;
}

const renderCapture = () => renderStop({name: 'PodCapture'});
const showBarcodes = (...texts) =>
  act(async () => fireEvent(screen.getByTestId('barcode-camera'), 'barcodes', texts));

async function scanBarcode(text) {
  await pressButton('Scan barcode');
  await showBarcodes(text);
}

async function signPod() {
  const points = [
    {x: 20, y: 100},
    {x: 60, y: 40},
    {x: 120, y: 30},
    {x: 200, y: 110},
    {x: 260, y: 90},
  ];
  await act(async () => fireGestureHandler(getByGestureTestId('signature'), points));
  await fillField('Signed by', 'K. Brandt');
}

async function takePhoto() {
  await pressButton('Add photo');
  await pressButton('Take photo');
}

async function confirmPodWithPhoto() {
  await takePhoto();
  await pressButton('Confirm delivery');
  await screen.findByText('Stop 3 of 4');
}

async function restartApp(services, nextSession) {
  screen.unmount();
  await renderApp({services, session: nextSession, screens: ['SyncStatus']});
}

describe('Stop Detail', () => {
  it('calls the contact', async () => {
    const {services} = await renderStop();

    await pressButton('Call +49 30 123456');

    expect(services.system.openUrl).toHaveBeenCalledWith('tel:+4930123456');
  });

  it('is read-only for a dispatcher', async () => {
    await renderStop({session: buildSession({user: {role: 'dispatcher'}})});

    expect(await screen.findByText('0 of 1 scanned')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Deliver|Failed|Scan barcode/})).toBeNull();
  });

  it('leads from a delivery to its open pickup', async () => {
    await renderStop({stop: nextOrder.delivery});

    await pressButton('Open pickup');

    expect(await screen.findByRole('button', {name: 'Picked up'})).toBeOnTheScreen();
  });

  it('asks before a delivery with unscanned items', async () => {
    await renderStop();

    await pressButton('Deliver');

    expect(await screen.findByText('1 item not scanned')).toBeOnTheScreen();
  });

  it('records a failure with its reason and note', async () => {
    const {syncServer} = await renderStop();

    await pressButton('Failed');
    await selectOption('Goods refused');
    await fillField('Note for the office', 'Wrong colour');
    await pressButton('Mark as failed');

    await waitFor(() =>
      expect(syncServer.getRoute(route.id).stops[1]).toMatchObject({
        failReason: 'refused',
        failNote: 'Wrong colour',
      }),
    );
  });
});

describe('Scanner', () => {
  it('reports a code once while it stays in view', async () => {
    await renderStop();

    await scanBarcode('0050000463916');
    await showBarcodes('0050000463916');

    expect(screen.getByText('On the list')).toBeOnTheScreen();
  });

  it("adds another stop's code only on request", async () => {
    await renderStop();

    await scanBarcode('SL-48211');
    expect(screen.getByText('Belongs to stop 3')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', {name: 'SL-48211'})).toBeNull();

    await pressButton('Add anyway');
    expect(screen.getByRole('checkbox', {name: 'SL-48211'})).toBeChecked();
  });

  it('removes a code that was added by mistake', async () => {
    await renderStop();
    await scanBarcode('EXTRA');
    await pressButton('Done');

    await pressButton('Remove EXTRA');

    expect(screen.queryByRole('checkbox', {name: 'EXTRA'})).toBeNull();
  });

  it('takes a typed code when the camera is denied', async () => {
    const {services} = await renderStop();
    services.permissions.deniedNames.add('camera');

    await pressButton('Scan barcode');
    await fillField('Code on the label', '0 50000 46391 6');
    await pressButton('Use this code');

    expect(screen.getByRole('checkbox', {name: '050000463916'})).toBeChecked();
  });
});

describe('POD Capture', () => {
  it('requires a signature or a photo', async () => {
    await renderCapture();

    await pressButton('Confirm delivery');

    expect(await screen.findByText('Get a signature or take at least one photo.')).toBeOnTheScreen();
  });

  it('saves an imprecise location with the warning flag', async () => {
    const {services, syncServer} = await renderCapture();
    await act(async () => services.location.emitFix({lat: 52.53, lon: 13.4, accuracyM: 250}));

    await confirmPodWithPhoto();

    await waitFor(() =>
      expect(syncServer.getPods()).toMatchObject([{location: {accuracyM: 250}, hasLocationWarning: true}]),
    );
  });

  it('deletes the photos of a discarded capture', async () => {
    const {services} = await renderCapture();
    await takePhoto();

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(services.files.documents.entries.size).toBe(0));
  });

  it('reports a full disk, and keeps the signature for the next attempt', async () => {
    const {services, syncServer} = await renderCapture();
    await signPod();
    jest.spyOn(services.storage, 'setMany').mockRejectedValueOnce(new Error('database or disk is full'));

    await pressButton('Confirm delivery');
    expect(await screen.findByText(/could not be saved on the phone/)).toBeOnTheScreen();
    expect(syncServer.getPods()).toEqual([]);

    await pressButton('Confirm delivery');
    await waitFor(() =>
      expect(syncServer.getPods()).toMatchObject([
        {signerName: 'K. Brandt', signaturePath: expect.stringMatching(/^M20 100/)},
      ]),
    );
  });

  it('sends a POD from before the token expired after the next sign-in', async () => {
    const {services, network, syncServer} = await renderCapture();
    network.setResponse('POST /sync', ({body, config}) =>
      config.headers.Authorization === 'Bearer renewed'
        ? syncServer.handleRequest(body)
        : createErrorResponse(401, 'unauthorized'),
    );
    await takePhoto();
    await pressButton('Confirm delivery');

    await restartApp(services, {...session, token: 'renewed'});

    await waitFor(() => expect(syncServer.getPods()).toMatchObject([{pendingPhotoIds: []}]));
  });

  it('names a POD that the former team refuses after a removal', async () => {
    const {services, network} = await renderCapture();
    network.setResponse('POST /sync', createErrorResponse(403, 'team_required'));
    await confirmPodWithPhoto();
    screen.unmount();

    await renderApp({services, session: {...session, team: null}});

    await screen.findByText('Not accepted');
    expect(screen.getByText('Spree Lacke GmbH')).toBeOnTheScreen();
  });

  it('keeps a POD from a second user of the phone, and sends it when the first returns', async () => {
    const {services, network, syncServer} = await renderCapture();
    await act(async () => network.setOnline(false));
    await confirmPodWithPhoto();

    await restartApp(services, buildSession({team: session.team}));
    await act(async () => network.setOnline(true));
    expect(await screen.findByText('Everything is up to date')).toBeOnTheScreen();
    expect(syncServer.getPods()).toEqual([]);

    await restartApp(services, session);
    await waitFor(() => expect(syncServer.getPods()).toMatchObject([{pendingPhotoIds: []}]));
  });
});
