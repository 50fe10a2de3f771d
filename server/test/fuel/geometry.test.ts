import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {createIntegerRange} from '@domain/arrays';
import {FUEL_CORRIDOR_RADIUS_M} from '@domain/fuelStation';
import {measureLine} from '@domain/measuredLine';
import {createCorridor, projectOntoLine} from '../../src/modules/fuel/search/corridor';
import {selectVisits} from '../../src/modules/fuel/search/selectVisits';
import {createRoadNetwork} from '../support/roadNetwork';

const {getPoint} = createRoadNetwork();

describe('createCorridor', () => {
  const coordinate = fc.integer({min: -30_000, max: 30_000});
  const point = fc.tuple(coordinate, coordinate).map(([x, y]) => getPoint(x, y));

  it('contains exactly the points that a scan of the whole line finds within the radius', () => {
    fc.assert(
      fc.property(fc.array(point, {minLength: 2}), point, (points, station) => {
        const line = measureLine(points);
        const isInside = projectOntoLine(station, line).distanceM <= FUEL_CORRIDOR_RADIUS_M;

        expect(createCorridor(line).projectPoint(station) !== null).toBe(isInside);
      }),
    );
  });
});

describe('selectVisits', () => {
  it('selects the 12 cheapest and the 8 next of the stations on a 1,500 km route', () => {
    const offsetsKm = createIntegerRange({min: 0, max: 1500});
    const line = measureLine(offsetsKm.map(offsetKm => getPoint(offsetKm * 1000, 0)));
    const stations = line.points.map((point, index) => ({...point, id: index, price: 2 - index / 10_000}));

    const visits = selectVisits(stations, [{line, corridor: createCorridor(line), startOffsetM: 0}]);

    expect(visits.map(visit => visit.station.id)).toEqual([
      ...offsetsKm.slice(-12).reverse(),
      ...offsetsKm.slice(0, 8),
    ]);
  });
});
