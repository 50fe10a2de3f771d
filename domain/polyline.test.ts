import fc from 'fast-check';
import {decodePolyline, encodePolyline} from './polyline';

it('decodes the example of the format specification with precision 6', () => {
  expect(decodePolyline('_p~iF~ps|U_ulLnnqC')).toEqual([
    {lat: 3.85, lon: -12.02},
    {lat: 4.07, lon: -12.095},
  ]);
});

it('decodes what it encodes', () => {
  const createDegreesArbitrary = limit =>
    fc.integer({min: -limit * 1e6, max: limit * 1e6}).map(value => value / 1e6);

  fc.assert(
    fc.property(
      fc.array(fc.record({lat: createDegreesArbitrary(90), lon: createDegreesArbitrary(180)})),
      points => {
        expect(decodePolyline(encodePolyline(points))).toEqual(points);
      },
    ),
  );
});
