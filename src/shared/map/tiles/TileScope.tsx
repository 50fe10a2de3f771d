import {useQueryClient} from '@tanstack/react-query';
import {useMemo, useState, type PropsWithChildren} from 'react';
import {useApi} from '@/shared/api/useApi';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import {useServices} from '@/shared/services/services';
import {TileCache} from './tileCache';
import {TileLoader} from './tileLoader';
import {createTileServer} from './tileServer';

const [TileLoaderProvider, useTileLoader] = createRequiredContext<TileLoader>('TileLoader');

export {useTileLoader};

/** Provides the tile loader that all maps and the offline download share. */
export function TileScope({children}: PropsWithChildren) {
  const {files} = useServices();
  const api = useApi();
  const queryClient = useQueryClient();
  // The operating system could empty `files.cache` while the driver is offline.
  const [cache] = useState(() => new TileCache(files.documents));
  const loader = useMemo(
    () => new TileLoader(cache, createTileServer(api, queryClient)),
    [api, cache, queryClient],
  );
  return <TileLoaderProvider value={loader}>{children}</TileLoaderProvider>;
}
