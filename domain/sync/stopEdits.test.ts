import fc from 'fast-check';
import {buildRouteStop} from '@test/factories/route';
import {applyStopEdit, getStopEdits, getStopPosition} from './stopEdits';

const stops = [...'ABCDEF'].map(id => buildRouteStop({id}));
const fuelStop = buildRouteStop({id: 'x', kind: 'fuel'});
const joinIds = list => list.map(stop => stop.id).join('');
const insertFuelStop = (currentStops, beforeStopId) =>
  applyStopEdit(currentStops, {
    type: 'insertStop',
    stop: fuelStop,
    position: getStopPosition(stops, beforeStopId),
  });

it('returns edits that turn any list of stops into any other', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(stops), fc.shuffledSubarray(stops), (originalStops, editedStops) => {
      const edits = getStopEdits(originalStops, editedStops);

      expect(joinIds(edits.reduce(applyStopEdit, originalStops))).toBe(joinIds(editedStops));
    }),
  );
});

it('returns no edits for an unchanged list', () => {
  expect(getStopEdits(stops, stops)).toEqual([]);
});

it('inserts at the original index when beforeStopId has been removed', () => {
  expect(
    joinIds(
      insertFuelStop(
        stops.filter(stop => stop.id !== 'C'),
        'C',
      ),
    ),
  ).toBe('ABxDEF');
});

it('inserts after the stops that are already finished', () => {
  const currentStops = stops.map((stop, index) => (index < 2 ? {...stop, status: 'done'} : stop));

  expect(joinIds(insertFuelStop(currentStops, 'A'))).toBe('ABxCDEF');
});
