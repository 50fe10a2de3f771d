import {getDistanceM, translatePoint} from '@domain/geometry';
import {getPointAtOffset, measureLine} from '@domain/measuredLine';
import {buildMapVehicle} from '@test/factories/map';
import {interpolateBearing, interpolatePose, predictPose} from './vehiclePose';

const START = {lat: 52.5, lon: 13.4};
const CORNER = translatePoint(START, 0, 500);
const LINE = measureLine([START, CORNER, translatePoint(CORNER, 90, 500)]);

const buildVehicleAt = (offsetM, speedMps = 0) =>
  buildMapVehicle({...getPointAtOffset(LINE, offsetM), offsetM, speedMps});

it('follows the road around a corner between two fixes', () => {
  const [start, end] = [480, 520].map(offsetM => predictPose(buildVehicleAt(offsetM), LINE, 0));

  expect(getDistanceM(interpolatePose(start, end, 0.5).point, CORNER)).toBeLessThan(0.1);
});

it('leads the fix by the distance driven in leadTimeMs', () => {
  expect(predictPose(buildVehicleAt(100, 20), LINE, 1000).routePosition.offsetM).toBe(120);
});

it('ignores an offset that belongs to another line', () => {
  const pose = predictPose(buildMapVehicle({...START, offsetM: 800}), LINE, 0);

  expect(pose).toMatchObject({point: START, routePosition: null});
});

it('zooms out at a higher speed', () => {
  const [townZoom, motorwayZoom] = [8, 23].map(
    speedMps => predictPose(buildVehicleAt(0, speedMps), LINE, 0).zoom,
  );

  expect(motorwayZoom).toBeLessThan(townZoom);
});

it('uses the heading of the fix where the route reverses', () => {
  const vehicle = buildMapVehicle({...CORNER, offsetM: 500, headingDeg: 3});

  expect(predictPose(vehicle, measureLine([START, CORNER, START]), 0).headingDeg).toBe(3);
});

it('rotates the short way across north', () => {
  expect(interpolateBearing(350, 30, 0.5)).toBe(10);
});
