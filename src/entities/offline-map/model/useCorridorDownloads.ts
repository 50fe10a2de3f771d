import {useEffect, useMemo} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {Route} from '@domain/route';
import {useAssignedRoutes} from '@/entities/route/model/useRoutes';
import {useTileLoader} from '@/shared/map/tiles/TileScope';
import {useIsOnline} from '@/shared/services/useIsOnline';
import {createCorridor, type Corridor} from './corridor';
import {downloadCorridors, type DownloadProgress} from './downloadCorridors';
import type {OfflineMapStore} from './offlineMapStore';

const RETRY_DELAY_MS = 30_000;

const selectPolylines = (routes: Route[]) => routes.flatMap(route => route.plan?.directions.polyline ?? []);

function useCorridors(store: OfflineMapStore): Corridor[] {
  const plannedPolylines = useShallow(selectPolylines)(useAssignedRoutes());
  const guidedPolyline = useStore(store, state => state.guidedPolyline);
  const plannedCorridors = useMemo(() => plannedPolylines.map(createCorridor), [plannedPolylines]);
  return useMemo(
    () => (guidedPolyline ? [createCorridor(guidedPolyline), ...plannedCorridors] : plannedCorridors),
    [guidedPolyline, plannedCorridors],
  );
}

/** Keeps the tiles of the user's open routes on the phone. A change of the routes or of the connection restarts it. */
export function useCorridorDownloads(store: OfflineMapStore): void {
  const loader = useTileLoader();
  const corridors = useCorridors(store);
  const isOnline = useIsOnline();

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function storeProgress(polyline: string, progress: DownloadProgress) {
      const currentEntries = [...store.getState().progressByPolyline].filter(([key]) =>
        corridors.some(corridor => corridor.polyline === key),
      );
      store.setState({progressByPolyline: new Map(currentEntries).set(polyline, progress)});
    }

    async function runDownload() {
      const isComplete = await downloadCorridors(corridors, {loader, signal, onProgress: storeProgress});
      if (!isComplete && isOnline && !signal.aborted)
        retryTimer = setTimeout(() => void runDownload(), RETRY_DELAY_MS);
    }

    void runDownload();
    return () => {
      controller.abort();
      clearTimeout(retryTimer);
    };
  }, [corridors, isOnline, loader, store]);
}
