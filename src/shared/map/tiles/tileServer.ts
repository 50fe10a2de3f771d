import type {QueryClient} from '@tanstack/react-query';
import {fromByteArray} from 'base64-js';
import type {ApiClient} from '@/shared/api/client';
import {PERSISTED_QUERY_OPTIONS} from '@/shared/api/queryClient';
import type {TileServer} from './tileLoader';

export function createTileServer(api: ApiClient, queryClient: QueryClient): TileServer {
  return {
    findVersion: () =>
      queryClient
        .ensureQueryData({
          ...PERSISTED_QUERY_OPTIONS,
          queryKey: ['tileVersion'],
          queryFn: async () => (await api.get('/tiles/metadata')).version,
          revalidateIfStale: true,
        })
        .catch(() => null),

    async fetchTile(tile, version) {
      const bytes = await api.get('/tiles/{z}/{x}/{y}', {
        path: tile,
        query: {version},
        responseType: 'arraybuffer',
      });
      return fromByteArray(new Uint8Array(bytes));
    },
  };
}
