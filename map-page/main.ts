import 'maplibre-gl/dist/maplibre-gl.css';
import './page.css';
import type {AppMessage, PageScene} from '@/shared/map/protocol';
import {postToApp, subscribeToApp} from './bridge';
import {createMap} from './createMap';
import {addPolyline, resolveLines} from './polylineStore';
import {SceneRenderer} from './sceneRenderer';
import {BASEMAP_SOURCE} from './style/expressions';
import {registerDocumentFonts} from './style/fonts';
import {resolveTileRequest} from './tileProtocol';

// The first scene creates the map, because it determines the theme.
let rendererPromise: Promise<SceneRenderer> | undefined;

async function renderScene(scene: PageScene): Promise<void> {
  const lines = resolveLines(scene.lines);
  rendererPromise ??= createMap(scene.isDark).then(map => new SceneRenderer(map, scene.isDark));
  (await rendererPromise).setScene({...scene, lines});
}

async function handleMessage(message: AppMessage): Promise<void> {
  switch (message.type) {
    case 'addPolyline':
      return addPolyline(message.polylineId, message.polyline);
    case 'setScene':
      return renderScene(message.scene);
    case 'setVehicle':
      return (await rendererPromise)?.setVehicle(message.vehicle);
    case 'tileResponse':
      return resolveTileRequest(message.tile, message.base64);
    case 'retryTiles':
      return (await rendererPromise)?.map.refreshTiles(BASEMAP_SOURCE);
  }
}

registerDocumentFonts();
subscribeToApp(message => void handleMessage(message));
postToApp({type: 'ready'});
