import fc from 'fast-check';
import {createFakeFileStore} from '@test/fakes/files';
import {MIN_TILE_BYTE_COUNT, TileCache} from './tileCache';

const TILE = btoa('tile');

async function createFullCache(keys) {
  const files = createFakeFileStore();
  const cache = new TileCache(files, keys.length * MIN_TILE_BYTE_COUNT);
  for (const key of keys) await cache.writeTile(key, 'v1', TILE);
  return {cache, files};
}

const readTiles = (cache, keys) => Promise.all(keys.map(key => cache.readTile(key)));

it('reads its tiles and their versions after a restart', async () => {
  const files = createFakeFileStore();
  await new TileCache(files).writeTile('a', '2027/01@1', TILE);

  const cache = new TileCache(files);

  expect([await cache.findVersion('a'), await cache.readTile('a')]).toEqual(['2027/01@1', TILE]);
});

it('deletes the previous version of a tile', async () => {
  const files = createFakeFileStore();
  const cache = new TileCache(files);

  await cache.writeTile('a', 'v1', btoa('old'));
  await cache.writeTile('a', 'v2', TILE);

  expect([...files.entries.values()]).toEqual([TILE]);
});

it('evicts the least recently used tile', async () => {
  const {cache} = await createFullCache(['a', 'b']);
  await cache.readTile('a');

  await cache.writeTile('c', 'v1', TILE);

  expect(await readTiles(cache, ['a', 'b', 'c'])).toEqual([TILE, null, TILE]);
});

it('rejects a write when pinned tiles fill the cache', async () => {
  const {cache} = await createFullCache(['a']);
  cache.setPinnedKeys(new Set(['a']));

  await expect(cache.writeTile('b', 'v1', TILE)).rejects.toThrow('maxByteCount');
});

it('accepts writes after one has failed', async () => {
  const files = createFakeFileStore();
  jest.spyOn(files, 'writeBase64').mockRejectedValueOnce(new Error('ENOSPC'));
  const cache = new TileCache(files);

  await Promise.allSettled([cache.writeTile('a', 'v1', TILE), cache.writeTile('b', 'v1', TILE)]);

  expect(await readTiles(cache, ['a', 'b'])).toEqual([null, TILE]);
});

it('keeps pinned tiles and its size limit under any concurrent writes', () => {
  const writes = fc.array(fc.tuple(fc.constantFrom(...'abcdef'), fc.constantFrom('v1', 'v2')));
  return fc.assert(
    fc.asyncProperty(writes, async keysAndVersions => {
      const {cache, files} = await createFullCache(['a', 'b', 'c']);
      cache.setPinnedKeys(new Set(['a']));

      await Promise.all(keysAndVersions.map(([key, version]) => cache.writeTile(key, version, TILE)));

      expect(await cache.readTile('a')).toBe(TILE);
      expect(files.entries.size).toBeLessThanOrEqual(3);
    }),
  );
});
