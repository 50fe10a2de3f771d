import {notifyManager} from '@tanstack/react-query';
import {act, configure, fireEvent, render, screen} from '@testing-library/react-native';
import {AppNavigator} from '@/app/AppNavigator';
import {AppProviders} from '@/app/AppProviders';
import {loadAppStores} from '@/app/loadAppStores';
import {buildSession} from './factories/session';
import {createFakeServices} from './fakes/services';
import {createFakeSyncServer} from './fakes/syncServer';

configure({asyncUtilTimeout: 20_000});
// By default the query cache notifies components from a timer, outside the act() scope of a test.
notifyManager.setScheduler(queueMicrotask);
// Lists and animations update from timers. Fake timers advance only in `findBy` and `waitFor`, inside act().
beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']}));
// The test renderer has no native views, and a bottom sheet needs the tag of its scroll view.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

/** The fake server lives as long as `services`, so it keeps its data across a simulated restart. */
function startSyncServer(services, actor, vehicles) {
  const syncServer = createFakeSyncServer({actor, vehicles});
  services.network.setResponse('POST /sync', ({body}) => syncServer.handleRequest(body));
  if (vehicles) services.network.setResponse('GET /vehicles', {vehicles, defaultVehicleId: null});
  return syncServer;
}

/**
 * Renders the whole app on fake services. Passing the same `services` again simulates a restart.
 * `session` null keeps the stored session, if any. `screens` is the initial stack: names, or `{name, params}`.
 * `responses` maps the patterns of `network.setResponse` to responses.
 * `routes`, `orders` and `vehicles` are the team's data on the server.
 */
export async function renderApp({
  services = createFakeServices(),
  session = buildSession(),
  screens,
  responses = {},
  routes,
  orders,
  vehicles,
} = {}) {
  services.syncServer ??= startSyncServer(services, session?.user, vehicles);
  services.syncServer.publish({routes, orders});
  Object.entries(responses).forEach(([pattern, response]) => services.network.setResponse(pattern, response));
  const stores = await loadAppStores(services);
  if (session) await stores.sessionStore.getState().startSession(session);

  const screenRoutes = screens?.map(route => (typeof route === 'string' ? {name: route} : route));
  render(
    <AppProviders services={services} stores={stores}>
      <AppNavigator initialState={screenRoutes && {routes: screenRoutes}} />
    </AppProviders>,
  );
  await act(async () => undefined);
  return {services, session, network: services.network, syncServer: services.syncServer};
}

/** The last match is in the topmost sheet. */
export async function pressControl(role, name) {
  const control = (await screen.findAllByRole(role, {name})).at(-1);
  await act(async () => fireEvent.press(control));
}

export const pressButton = name => pressControl('button', name);
export const selectOption = name => pressControl('radio', name);

export async function fillField(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
