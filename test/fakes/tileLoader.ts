import {TileCache} from '@/shared/map/tiles/tileCache';
import {TileLoader} from '@/shared/map/tiles/tileLoader';
import {createFakeFileStore} from './files';

/** Returns a real `TileLoader` on fake files and a fake server, whose tiles contain their version. */
export function createTestTileLoader() {
  const files = createFakeFileStore();
  const server = {
    findVersion: jest.fn(async () => 'v1'),
    fetchTile: jest.fn(async (_tile, version) => btoa(version)),
  };
  return {files, server, loader: new TileLoader(new TileCache(files), server)};
}
