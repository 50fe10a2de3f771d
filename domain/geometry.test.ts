import fc from 'fast-check';
import {getBearingDeg, getDistanceM, getTurnAngleDeg, projectOntoSegment, translatePoint} from './geometry';
import {getPointAtOffset, measureLine, sliceLine} from './measuredLine';

const ORIGIN = {lat: 48, lon: 12};
const CORNER = translatePoint(ORIGIN, 90, 1000);
const LINE = measureLine([ORIGIN, CORNER, CORNER, translatePoint(CORNER, 0, 1000)]);

it('measures one degree of latitude as 111,195 m', () => {
  expect(getDistanceM(ORIGIN, {lat: 49, lon: 12})).toBeCloseTo(111_195, 0);
});

it.each([
  [350, 10, 20],
  [10, 350, -20],
])('measures the turn from bearing %d to %d as %d', (fromDeg, toDeg, expectedDeg) => {
  expect(getTurnAngleDeg(fromDeg, toDeg)).toBe(expectedDeg);
});

it('recovers the bearing of a translation', () => {
  fc.assert(
    fc.property(fc.nat(359), bearingDeg => {
      expect(getBearingDeg(ORIGIN, translatePoint(ORIGIN, bearingDeg, 500))).toBeCloseTo(bearingDeg);
    }),
  );
});

it('projects a point beyond a segment onto its end', () => {
  expect(projectOntoSegment(translatePoint(CORNER, 90, 30), ORIGIN, CORNER)).toMatchObject({
    fraction: 1,
    distanceM: expect.closeTo(30),
  });
});

it('clamps an offset before the start of a line', () => {
  expect(getPointAtOffset(LINE, -5)).toEqual(ORIGIN);
});

it('slices a line to the requested length', () => {
  fc.assert(
    fc.property(fc.nat(999), fc.nat(1000), (startOffsetM, lengthM) => {
      expect(measureLine(sliceLine(LINE, startOffsetM, startOffsetM + lengthM)).lengthM).toBeCloseTo(lengthM);
    }),
  );
});
