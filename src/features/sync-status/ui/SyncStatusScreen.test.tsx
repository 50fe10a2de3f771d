import {act, screen} from '@testing-library/react-native';
import {createMemberStorage} from '@/shared/storage/memberStorage';
import {createTestEngine} from '@test/createTestEngine';
import {buildSaveOrder} from '@test/factories/mutation';
import {buildOrder} from '@test/factories/order';
import {buildSession} from '@test/factories/session';
import {createErrorResponse} from '@test/fakes/network';
import {createFakeServices} from '@test/fakes/services';
import {pressButton, renderApp} from '@test/renderApp';

const screens = ['More', 'SyncStatus'];
const session = buildSession();
const order = buildOrder({customer: 'Spree Lacke GmbH'});

/** Returns a phone on which an edit of `order` was queued an hour ago. */
async function createServicesWithQueuedEdit() {
  const services = createFakeServices();
  const storage = createMemberStorage(services.storage, session.user.id, session.team.id);
  await createTestEngine({storage}).engine.enqueue(
    [buildSaveOrder(order, {notes: 'Mine'})],
    '2027-01-12T06:00:00.000Z',
  );
  return services;
}

async function renderOffline(signedInSession = session) {
  const services = await createServicesWithQueuedEdit();
  services.network.setOnline(false);
  return renderApp({services, session: signedInSession, screens});
}

async function renderSupersededEdit() {
  return renderApp({services: await createServicesWithQueuedEdit(), session, screens, orders: [order]});
}

it('lists a waiting change while offline', async () => {
  await renderOffline();

  expect(await screen.findByText('Waiting to be sent')).toBeOnTheScreen();
  expect(screen.getByText('Spree Lacke GmbH')).toBeOnTheScreen();
});

it('shows no waiting change to another user of the phone', async () => {
  await renderOffline(buildSession({team: session.team}));

  await screen.findByText('You are offline');
  expect(screen.queryByText('Spree Lacke GmbH')).toBeNull();
});

it('sends the queue on reconnect', async () => {
  const {network, syncServer} = await renderOffline();

  await act(async () => network.setOnline(true));

  expect(syncServer.mutations).toHaveLength(1);
});

it("shows the server's failure", async () => {
  await renderApp({screens, responses: {'POST /sync': createErrorResponse(500, 'internal_error')}});

  expect(await screen.findByText(/The server ran into a problem/)).toBeOnTheScreen();
});

it('gives the reason for a rejected change', async () => {
  await renderSupersededEdit();

  expect(await screen.findByText(/Someone changed this after you/)).toBeOnTheScreen();
});

it('overwrites the later edit on request', async () => {
  const {syncServer} = await renderSupersededEdit();

  await pressButton('Use mine');

  expect(syncServer.getOrder(order.id).notes).toBe('Mine');
});

it('discards a rejected change after confirmation', async () => {
  await renderSupersededEdit();

  await pressButton('Discard');
  await screen.findByText('Discard this change?');
  await pressButton('Discard');

  expect(await screen.findByText('Everything is up to date')).toBeOnTheScreen();
});
