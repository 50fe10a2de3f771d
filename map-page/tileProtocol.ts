import {toByteArray} from 'base64-js';
import {addProtocol, AJAXError} from 'maplibre-gl';
import {getTileKey, type TileAddress} from '@/shared/map/tiles/tileAddress';
import {postToApp} from './bridge';

export const TILE_URL_TEMPLATE = 'app://tiles/{z}/{x}/{y}';

// MapLibre requests one tile several times when it draws it above the maximum zoom.
const resolversByTileKey = new Map<string, ((base64: string | null) => void)[]>();

function requestTile(url: string): Promise<string | null> {
  const [z = 0, x = 0, y = 0] = url.split('/').slice(-3).map(Number);
  const tile = {z, x, y};
  const resolvers = resolversByTileKey.get(getTileKey(tile)) ?? [];
  if (resolvers.length === 0) postToApp({type: 'tileRequest', tile});
  return new Promise(resolve => resolversByTileKey.set(getTileKey(tile), [...resolvers, resolve]));
}

export function resolveTileRequest(tile: TileAddress, base64: string | null): void {
  resolversByTileKey.get(getTileKey(tile))?.forEach(resolve => resolve(base64));
  resolversByTileKey.delete(getTileKey(tile));
}

/** Makes MapLibre request its tiles from the app. */
export function registerTileProtocol(): void {
  addProtocol('app', async ({url}) => {
    const base64 = await requestTile(url);
    // After status 404, a sparse source draws the nearest available tile of a lower zoom.
    if (base64 === null) throw new AJAXError(404, 'Tile unavailable', url, new Blob());
    return {data: toByteArray(base64).buffer};
  });
}
