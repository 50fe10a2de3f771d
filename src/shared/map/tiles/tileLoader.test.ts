import {createTestTileLoader} from '@test/fakes/tileLoader';

const TILE = {z: 14, x: 8800, y: 5373};

async function createLoaderWithTile() {
  const result = createTestTileLoader();
  await result.loader.downloadTile(TILE);
  result.server.fetchTile.mockClear();
  return result;
}

it('returns a cached tile without a request', async () => {
  const {loader, server} = await createLoaderWithTile();

  expect(await loader.loadTile(TILE)).toBe(btoa('v1'));
  expect(server.fetchTile).not.toHaveBeenCalled();
});

it('fetches a tile again when the version has changed', async () => {
  const {loader, server} = await createLoaderWithTile();
  server.findVersion.mockResolvedValue('v2');

  expect(await loader.loadTile(TILE)).toBe(btoa('v2'));
});

it('returns the outdated tile when the request fails', async () => {
  const {loader, server} = await createLoaderWithTile();
  server.findVersion.mockResolvedValue('v2');
  server.fetchTile.mockRejectedValue(new Error('Network Error'));

  expect(await loader.loadTile(TILE)).toBe(btoa('v1'));
});

it('returns a cached tile when the version is unknown', async () => {
  const {loader, server} = await createLoaderWithTile();
  server.findVersion.mockResolvedValue(null);

  expect(await loader.loadTile(TILE)).toBe(btoa('v1'));
});

it('returns null for an uncached tile when the request fails', async () => {
  const {loader, server} = createTestTileLoader();
  server.fetchTile.mockRejectedValue(new Error('Network Error'));

  expect(await loader.loadTile(TILE)).toBeNull();
});

it('returns a fetched tile when the storage is full', async () => {
  const {loader, files} = createTestTileLoader();
  jest.spyOn(files, 'writeBase64').mockRejectedValue(new Error('ENOSPC'));

  expect(await loader.loadTile(TILE)).toBe(btoa('v1'));
});
