import type {Map as MapLibreMap, StyleImageMetadata} from 'maplibre-gl';
import {SIGN_COLORS} from './colors';

/** `path` is SVG path data, in image pixels. */
interface Shape {
  path: string;
  fill?: string;
  stroke: string;
  strokeWidth: number;
}

const {white, blue, yellow, red, navy} = SIGN_COLORS;
const PIXEL_RATIO = 2;
const SHIELD_PATH = 'M9 1h22a8 8 0 0 1 8 8v14a8 8 0 0 1-8 8H9a8 8 0 0 1-8-8V9a8 8 0 0 1 8-8z';
const SHIELD_OPTIONS: Partial<StyleImageMetadata> = {
  stretchX: [[10, 30]],
  stretchY: [[10, 22]],
  content: [2, 2, 38, 30],
};
const SERVICE_PLATE: Shape = {
  path: 'M11 1h22a10 10 0 0 1 10 10v22a10 10 0 0 1-10 10H11A10 10 0 0 1 1 33V11A10 10 0 0 1 11 1z',
  fill: blue,
  stroke: white,
  strokeWidth: 2,
};
const FUEL_PUMP_PATH = 'M10 33h17M12 33V11h13v22M12 20h13M25 24h4v5h5V17l-4-4';
const PARKING_PATH = 'M17 33V11h7a6.5 6.5 0 0 1 0 13h-7';

function drawImage(width: number, height: number, shapes: Shape[]): ImageData {
  const canvas = Object.assign(document.createElement('canvas'), {width, height});
  const context = canvas.getContext('2d', {willReadFrequently: true});
  if (!context) throw new Error('canvas.getContext("2d") returned null');
  context.lineJoin = 'round';
  context.lineCap = 'round';
  for (const {path, fill = 'transparent', stroke, strokeWidth} of shapes) {
    context.fillStyle = fill;
    context.strokeStyle = stroke;
    context.lineWidth = strokeWidth;
    context.fill(new Path2D(path));
    context.stroke(new Path2D(path));
  }
  return context.getImageData(0, 0, width, height);
}

export function addStyleImages(map: MapLibreMap): void {
  function addImage(id: string, image: ImageData, options?: Partial<StyleImageMetadata>) {
    map.addImage(id, image, {pixelRatio: PIXEL_RATIO, ...options});
  }
  const drawShield = (fill: string, stroke = white) =>
    drawImage(40, 32, [{path: SHIELD_PATH, fill, stroke, strokeWidth: 2}]);
  const drawServiceSign = (path: string, strokeWidth: number) =>
    drawImage(44, 44, [SERVICE_PLATE, {path, stroke: white, strokeWidth}]);
  const ring = {path: 'M4 32a28 28 0 1 0 56 0a28 28 0 1 0-56 0', fill: white, stroke: red, strokeWidth: 6};
  const arrowHead = {path: 'M48 8 79 52H17z', fill: white, stroke: navy, strokeWidth: 4};

  addImage('motorway-shield', drawShield(blue), SHIELD_OPTIONS);
  addImage('main-road-shield', drawShield(yellow), SHIELD_OPTIONS);
  addImage('exit-shield', drawShield(white, blue), SHIELD_OPTIONS);
  addImage('fuel', drawServiceSign(FUEL_PUMP_PATH, 2.5));
  addImage('parking', drawServiceSign(PARKING_PATH, 4));
  addImage('restriction-sign', drawImage(64, 64, [ring]));
  addImage('arrow-head', drawImage(96, 96, [arrowHead]));
  addImage('transparent', drawImage(8, 8, []));
}
