import {createTestTileLoader} from '@test/fakes/tileLoader';
import {downloadCorridors} from './downloadCorridors';

const TILES = Array.from({length: 10}, (_value, x) => ({z: 14, x, y: 0}));

async function runDownload(loader, signal = new AbortController().signal) {
  const onProgress = jest.fn();
  await downloadCorridors([{polyline: 'route', tiles: TILES}], {loader, signal, onProgress});
  return onProgress.mock.lastCall?.[1];
}

it('reports ready when all tiles are stored', async () => {
  const {loader, files} = createTestTileLoader();

  expect(await runDownload(loader)).toEqual({status: 'ready', percent: 100});
  expect(files.entries.size).toBe(TILES.length);
});

it('pins the tiles of the corridors', async () => {
  const {loader} = createTestTileLoader();
  jest.spyOn(loader, 'pinTiles');

  await runDownload(loader);

  expect(loader.pinTiles).toHaveBeenCalledWith(TILES);
});

it('reports the stored share when a request fails', async () => {
  const {loader, server} = createTestTileLoader();
  server.fetchTile.mockImplementation(async ({x}) =>
    x < 4 ? '' : Promise.reject(new Error('Network Error')),
  );

  expect(await runDownload(loader)).toEqual({status: 'interrupted', percent: 40});
});

it('does not report ready when the storage is full', async () => {
  const {loader, files} = createTestTileLoader();
  jest.spyOn(files, 'writeBase64').mockRejectedValue(new Error('ENOSPC'));

  expect(await runDownload(loader)).toEqual({status: 'interrupted', percent: 0});
});

it('requests only the missing tiles', async () => {
  const {loader, server} = createTestTileLoader();
  for (const tile of TILES.slice(1)) await loader.downloadTile(tile);
  server.fetchTile.mockClear();

  await runDownload(loader);

  expect(server.fetchTile.mock.calls).toEqual([[TILES[0], 'v1']]);
});

it('requests nothing after an abort', async () => {
  const {loader, server} = createTestTileLoader();

  await runDownload(loader, AbortSignal.abort());

  expect(server.fetchTile).not.toHaveBeenCalled();
});
