import type {Map as MapLibreMap, MapMouseEvent} from 'maplibre-gl';
import {postToApp} from './bridge';
import type {CameraController} from './cameraController';
import {convertLngLat} from './cameraViews';
import {PRESSABLE_LAYER_IDS} from './style/routeLayers';

/** In points. The small radius decides between two lines that are both within reach of a finger. */
const PRESS_RADII = [4, 22];

function reportLinePress({target: map, point: {x, y}}: MapMouseEvent): void {
  const [feature] = PRESS_RADII.flatMap(radius =>
    map.queryRenderedFeatures(
      [
        [x - radius, y - radius],
        [x + radius, y + radius],
      ],
      {layers: PRESSABLE_LAYER_IDS},
    ),
  );
  if (feature) postToApp({type: 'linePress', lineId: String(feature.properties.lineId)});
}

/** Reports the user's gestures to the app and to `camera`. */
export function observeGestures(map: MapLibreMap, camera: CameraController): void {
  let isGestureActive = false;

  function startGesture() {
    camera.setUserControlled();
    if (!isGestureActive) postToApp({type: 'userMove'});
    isGestureActive = true;
  }

  map.on('wheel', startGesture);
  map.on('movestart', event => {
    if (event.originalEvent) startGesture();
  });
  map.on('moveend', () => {
    if (isGestureActive) postToApp({type: 'moveEnd', center: convertLngLat(map.getCenter())});
    isGestureActive = false;
  });

  map.on('mousedown', () => camera.setTouched(true));
  map.on('touchstart', () => camera.setTouched(true));
  window.addEventListener('mouseup', () => camera.setTouched(false));
  map.on('touchend', event => camera.setTouched(event.originalEvent.touches.length > 0));
  map.on('touchcancel', () => camera.setTouched(false));

  map.on('click', reportLinePress);
}
