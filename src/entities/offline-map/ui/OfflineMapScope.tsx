import {useState, type PropsWithChildren} from 'react';
import {createOfflineMapStore, OfflineMapStoreProvider} from '../model/offlineMapStore';
import {useCorridorDownloads} from '../model/useCorridorDownloads';

/** Downloads the maps of the user's routes, whichever screen is open, and provides the progress. */
export function OfflineMapScope({children}: PropsWithChildren) {
  const [store] = useState(createOfflineMapStore);
  useCorridorDownloads(store);
  return <OfflineMapStoreProvider value={store}>{children}</OfflineMapStoreProvider>;
}
