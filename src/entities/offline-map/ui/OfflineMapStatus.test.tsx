import {act, screen} from '@testing-library/react-native';
import {buildRoute} from '@test/factories/route';
import {buildSession} from '@test/factories/session';
import {renderApp} from '@test/renderApp';

const TILE_RESPONSES = {
  'GET /tiles/metadata': {version: 'v1'},
  'GET /tiles/{z}/{x}/{y}': new Uint8Array([1, 2, 3]).buffer,
};
const START_TILE = {z: 14, x: 8801, y: 5374};

function renderToday(responses) {
  const session = buildSession();
  return renderApp({session, responses, routes: [buildRoute({driverId: session.user.id})]});
}

it('serves the tiles of an assigned route after an offline restart', async () => {
  const {services, network} = await renderToday(TILE_RESPONSES);
  await screen.findByText('Map saved offline');
  screen.unmount();
  network.setOnline(false);
  await renderApp({services, session: null});
  await screen.findByText('Map saved offline');

  await act(async () => services.map.emit({type: 'tileRequest', tile: START_TILE}));

  expect(services.map.messages).toContainEqual({type: 'tileResponse', tile: START_TILE, base64: 'AQID'});
});

it('resumes an interrupted download on reconnect', async () => {
  const {network} = await renderToday({});
  await screen.findByText('Map 0% saved');
  await act(async () => network.setOnline(false));
  Object.entries(TILE_RESPONSES).forEach(([pattern, response]) => network.setResponse(pattern, response));

  await act(async () => network.setOnline(true));

  expect(await screen.findByText('Map saved offline')).toBeOnTheScreen();
});

it('makes the map request failed tiles again on reconnect', async () => {
  const {services, network} = await renderToday({});
  await screen.findByText('Map 0% saved');
  await act(async () => network.setOnline(false));
  await act(async () => services.map.emit({type: 'tileRequest', tile: START_TILE}));

  await act(async () => network.setOnline(true));

  expect(services.map.messages).toContainEqual({type: 'retryTiles'});
});
