import {useEffect, useRef} from 'react';
import {useIsOnline} from '@/shared/services/useIsOnline';
import type {MapBridge} from './mapBridge';
import type {TileAddress} from './tiles/tileAddress';
import {useTileLoader} from './tiles/TileScope';

// A weak signal fails requests although the phone reports a connection.
const RETRY_INTERVAL_MS = 20_000;

/** Returns the handler of the page's tile requests. After a failure, it makes the page request its tiles again. */
export function useTileRequests(bridge: MapBridge, isVisible: boolean) {
  const loader = useTileLoader();
  const isOnline = useIsOnline();
  const hasFailureRef = useRef(false);

  useEffect(() => {
    if (!isOnline || !isVisible) return;
    function retryFailedTiles() {
      if (hasFailureRef.current) bridge.postMessage({type: 'retryTiles'});
      hasFailureRef.current = false;
    }
    retryFailedTiles();
    const timer = setInterval(retryFailedTiles, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [bridge, isOnline, isVisible]);

  return async function answerTileRequest(tile: TileAddress): Promise<void> {
    const base64 = await loader.loadTile(tile).catch(() => null);
    if (base64 === null) hasFailureRef.current = true;
    bridge.postMessage({type: 'tileResponse', tile, base64});
  };
}
