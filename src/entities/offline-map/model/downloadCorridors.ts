import type {TileLoader} from '@/shared/map/tiles/tileLoader';
import type {Corridor} from './corridor';

// Leaves connections to the server free for the visible map and for rerouting.
const PARALLEL_DOWNLOAD_COUNT = 3;

export interface DownloadProgress {
  status: 'downloading' | 'interrupted' | 'ready';
  percent: number;
}

interface DownloadOptions {
  loader: TileLoader;
  signal: AbortSignal;
  onProgress: (polyline: string, progress: DownloadProgress) => void;
}

async function downloadCorridor(
  {polyline, tiles}: Corridor,
  {loader, signal, onProgress}: DownloadOptions,
): Promise<boolean> {
  const queue = await loader.findMissingTiles(tiles);
  let missingCount = queue.length;
  let hasFailed = false;

  function reportProgress(incompleteStatus: DownloadProgress['status']) {
    if (signal.aborted) return;
    const percent = Math.floor((100 * (tiles.length - missingCount)) / tiles.length);
    onProgress(
      polyline,
      missingCount === 0 ? {status: 'ready', percent: 100} : {status: incompleteStatus, percent},
    );
  }

  async function drainQueue() {
    for (let tile = queue.shift(); tile && !hasFailed && !signal.aborted; tile = queue.shift()) {
      try {
        await loader.downloadTile(tile);
        missingCount--;
        reportProgress('downloading');
      } catch {
        hasFailed = true;
      }
    }
  }

  await Promise.all(Array.from({length: PARALLEL_DOWNLOAD_COUNT}, drainQueue));
  reportProgress('interrupted');
  return missingCount === 0;
}

/** Pins the tiles of `corridors`, and downloads the missing ones in order. Resolves to whether all are stored. */
export async function downloadCorridors(corridors: Corridor[], options: DownloadOptions): Promise<boolean> {
  options.loader.pinTiles(corridors.flatMap(corridor => corridor.tiles));
  const results = [];
  for (const corridor of corridors) results.push(await downloadCorridor(corridor, options));
  return results.every(Boolean);
}
