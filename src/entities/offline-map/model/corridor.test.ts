import fc from 'fast-check';
import {interpolatePoint, translatePoint} from '@domain/geometry';
import {encodePolyline} from '@domain/polyline';
import {createCorridor, getGridPosition} from './corridor';

const BERLIN = {lat: 52.52, lon: 13.405};
const MUNICH = {lat: 48.137, lon: 11.575};

it('locates Berlin in its Web Mercator tile', () => {
  const {x, y} = getGridPosition(BERLIN, 14);

  expect([Math.floor(x), Math.floor(y)]).toEqual([8802, 5373]);
});

it('covers every point within 300 m of a line in Europe at every zoom', () => {
  const bearingDeg = fc.integer({min: 0, max: 359});
  const input = fc.record({
    start: fc.record({lat: fc.integer({min: 36, max: 70}), lon: fc.integer({min: -9, max: 30})}),
    lengthM: fc.integer({min: 0, max: 30_000}),
    percent: fc.integer({min: 0, max: 100}),
    z: fc.integer({min: 6, max: 14}),
  });
  fc.assert(
    fc.property(
      input,
      bearingDeg,
      bearingDeg,
      ({start, lengthM, percent, z}, lineBearingDeg, sideBearingDeg) => {
        const end = translatePoint(start, lineBearingDeg, lengthM);
        const point = translatePoint(interpolatePoint(start, end, percent / 100), sideBearingDeg, 300);
        const {x, y} = getGridPosition(point, z);

        expect(createCorridor(encodePolyline([start, end])).tiles).toContainEqual({
          z,
          x: Math.floor(x),
          y: Math.floor(y),
        });
      },
    ),
  );
});

it('needs fewer than 400 tiles per 100 km', () => {
  expect(createCorridor(encodePolyline([BERLIN, MUNICH])).tiles.length).toBeLessThan(5 * 400);
});
