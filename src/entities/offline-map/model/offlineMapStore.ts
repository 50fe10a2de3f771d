import {useEffect} from 'react';
import {createStore, useStore, type StoreApi} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {DownloadProgress} from './downloadCorridors';

interface OfflineMapState {
  progressByPolyline: ReadonlyMap<string, DownloadProgress>;
  /** The line being driven, which differs from the route's plan after a reroute. */
  guidedPolyline: string | null;
}

export type OfflineMapStore = StoreApi<OfflineMapState>;

export function createOfflineMapStore(): OfflineMapStore {
  return createStore<OfflineMapState>(() => ({progressByPolyline: new Map(), guidedPolyline: null}));
}

export const [OfflineMapStoreProvider, useOfflineMapStore] =
  createRequiredContext<OfflineMapStore>('OfflineMapStore');

/** Returns undefined for a line that is not being downloaded. */
export function useDownloadProgress(polyline: string | undefined): DownloadProgress | undefined {
  return useStore(
    useOfflineMapStore(),
    useShallow(state => (polyline ? state.progressByPolyline.get(polyline) : undefined)),
  );
}

/** Downloads the corridor of `polyline` before all others while the calling component is mounted. */
export function useGuidedLineDownload(polyline: string | null): void {
  const store = useOfflineMapStore();
  useEffect(() => {
    store.setState({guidedPolyline: polyline});
    return () => store.setState({guidedPolyline: null});
  }, [polyline, store]);
}
