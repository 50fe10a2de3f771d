import {Map as MapLibreMap, setWorkerUrl} from 'maplibre-gl';
import {FOLLOW_PITCH_DEG} from './cameraViews';
import {getAnimationDurationMs} from './frameScheduler';
import {createSources, createStyle} from './style/createStyle';
import {addStyleImages} from './style/images';
import {registerTileProtocol} from './tileProtocol';

const EUROPE_VIEW = {center: {lat: 50, lon: 11}, zoom: 3};
// Per source, in addition to the tiles in view.
const MAX_RETAINED_TILE_COUNT = 40;
const LABEL_FADE_DURATION_MS = 300;

function setMapBusy(map: MapLibreMap, isBusy: boolean): void {
  map.getContainer().setAttribute('aria-busy', String(isBusy));
}

/** Resolves when the style has loaded. `aria-busy` on the container is false while the map is idle. */
export async function createMap(isDark: boolean): Promise<MapLibreMap> {
  // MapLibre starts a classic worker when the URL ends in ".cjs". A fragment satisfies that check for a blob URL.
  setWorkerUrl(`${URL.createObjectURL(new Blob([WORKER_SOURCE], {type: 'text/javascript'}))}#worker.cjs`);
  registerTileProtocol();

  const map = new MapLibreMap({
    ...EUROPE_VIEW,
    container: 'map',
    style: createStyle(isDark, createSources()),
    attributionControl: false,
    renderWorldCopies: false,
    minZoom: 2,
    maxZoom: 18,
    maxPitch: FOLLOW_PITCH_DEG,
    maxTileCacheSize: MAX_RETAINED_TILE_COUNT,
    fadeDuration: getAnimationDurationMs(LABEL_FADE_DURATION_MS),
  });
  map.on('dataloading', () => setMapBusy(map, true));
  map.on('movestart', () => setMapBusy(map, true));
  map.on('idle', () => setMapBusy(map, false));

  await map.once('style.load');
  addStyleImages(map);
  return map;
}
