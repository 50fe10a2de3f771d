import fc from 'fast-check';
import {sumBy} from '@domain/arrays';
import {getDistanceM} from '@domain/geometry';
import {measureLine} from '@domain/measuredLine';
import {findLabelPoint, splitIntoSections} from './lineGeometry';

it('shows a jam that lies inside slow traffic', () => {
  const spans = [
    {kind: 'jam', startOffsetM: 200, endOffsetM: 300},
    {kind: 'slow', startOffsetM: 100, endOffsetM: 400},
  ];

  expect(splitIntoSections(spans, 0, 500).map(section => section.kind)).toEqual([
    'route',
    'slow',
    'jam',
    'slow',
    'route',
  ]);
});

it('covers exactly the requested range for any spans', () => {
  const span = fc.record({kind: fc.constant('slow'), startOffsetM: fc.nat(1000), endOffsetM: fc.nat(1000)});
  fc.assert(
    fc.property(fc.array(span), spans => {
      const sections = splitIntoSections(spans, 200, 700);

      expect(sumBy(sections, section => Math.abs(section.endOffsetM - section.startOffsetM))).toBe(500);
    }),
  );
});

it('places a label where its line is apart from the other line', () => {
  const [start, detour, junction, end] = [
    {lat: 52, lon: 13},
    {lat: 52.05, lon: 13.1},
    {lat: 52.1, lon: 13},
    {lat: 52.4, lon: 13},
  ];

  const point = findLabelPoint(measureLine([start, detour, junction, end]), [measureLine([start, end])]);

  expect(getDistanceM(point, detour)).toBeLessThan(1500);
});
