import fc from 'fast-check';
import {describe, expect, it, vi} from 'vitest';
import {translatePoint} from '@domain/geometry';
import {measureLine, sliceLine} from '@domain/measuredLine';
import {encodePolyline} from '@domain/polyline';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '@domain/time';
import {getBounds} from '../../src/bounds';
import {avoidTraffic} from '../../src/modules/traffic/avoidTraffic';
import {findTrafficOnLeg} from '../../src/modules/traffic/findTrafficOnLeg';
import {indexEvents} from '../../src/modules/traffic/trafficSnapshot';

const NOW_MS = Date.parse('2027-01-11T08:00Z');
const ORIGIN = {lat: 48, lon: 12};
const CORNER = translatePoint(ORIGIN, 90, 5000);
const DESTINATION = translatePoint(CORNER, 30, 5000);
const LEG = {line: measureLine([ORIGIN, CORNER, DESTINATION]), durationS: 3600};
const createDeparture = timeMs => ({getPassageTimeMs: drivingS => timeMs + drivingS * SECOND_MS});
const TRIP = {vehicle: {type: 'truck', heightM: 4}, hasHazmat: false, ...createDeparture(NOW_MS)};
const CLOSURE = {type: 'closure'};
const JAM = {type: 'delay', delayS: 600};

const sliceLeg = (startM, endM) => sliceLine(LEG.line, startM, endM);

function createEvent(effect, points, {cause = 'jam', vehicleFilters = [], ...validity} = {}) {
  const shape = {polyline: encodePolyline(points), lengthM: measureLine(points).lengthM};
  return {
    impact: {
      cause,
      effect,
      vehicleFilters,
      validity: {startMs: null, endMs: null, periods: [], exceptions: [], ...validity},
    },
    sections: [{...shape, costShape: shape, bounds: getBounds(points), roadSpeedKmh: 120, lengthFraction: 1}],
  };
}

const createSnapshot = events => ({isLive: true, nowMs: NOW_MS, sections: indexEvents(events)});
const findTraffic = (events, trip = {}) => findTrafficOnLeg(createSnapshot(events), {...TRIP, ...trip}, LEG);

describe('findTrafficOnLeg', () => {
  const spanArbitrary = fc.record({startM: fc.nat(7000), lengthM: fc.integer({min: 20, max: 2900})});

  it('reports an event at its offsets', () => {
    fc.assert(
      fc.property(spanArbitrary, ({startM, lengthM}) => {
        expect(findTraffic([createEvent(JAM, sliceLeg(startM, startM + lengthM))]).hazards).toMatchObject([
          {offsetM: expect.closeTo(startM, 0), lengthM: expect.closeTo(lengthM, 0), delayMin: 10},
        ]);
      }),
    );
  });

  it('ignores an event in the opposite direction', () => {
    fc.assert(
      fc.property(spanArbitrary, ({startM, lengthM}) => {
        expect(
          findTraffic([createEvent(CLOSURE, sliceLeg(startM, startM + lengthM).reverse())]).hazards,
        ).toEqual([]);
      }),
    );
  });

  it.each([
    ['a side road', [CORNER, translatePoint(CORNER, 120, 500)]],
    ['an exit at a shallow angle', [CORNER, translatePoint(CORNER, 33, 300)]],
    ['a parallel road', sliceLeg(1000, 2000).map(point => translatePoint(point, 0, 8))],
  ])('ignores the closure of %s', (_name, points) => {
    expect(findTraffic([createEvent(CLOSURE, points)]).isBlocked).toBe(false);
  });

  it('prorates the delay when the leg turns off inside a jam', () => {
    const points = [translatePoint(CORNER, 270, 500), CORNER, translatePoint(CORNER, 90, 1500)];

    expect(findTraffic([createEvent(JAM, points)]).delayS).toBeCloseTo(150, 0);
  });

  it('counts overlapping records once, with the cause of the larger delay', () => {
    const roadworks = createEvent({type: 'delay', delayS: 120}, sliceLeg(1000, 3000), {cause: 'roadworks'});

    expect(findTraffic([roadworks, createEvent(JAM, sliceLeg(2000, 3000))]).hazards).toMatchObject([
      {cause: 'jam', delayMin: 11},
    ]);
  });

  it.each([
    ['car', 60],
    ['truck', 0],
  ])('delays a %s by %d s for 4 km at 80 km/h', (type, expectedDelayS) => {
    const event = createEvent({type: 'speed_limit', speedKmh: 80}, sliceLeg(0, 4000));

    expect(findTraffic([event], {vehicle: {type}}).delayS).toBeCloseTo(expectedDelayS, 0);
  });

  it("omits today's jam from a trip tomorrow", () => {
    expect(
      findTraffic([createEvent(JAM, sliceLeg(1000, 2000))], createDeparture(NOW_MS + DAY_MS)).delayS,
    ).toBe(0);
  });

  it.each([
    ['ends before the vehicle arrives', {endMs: NOW_MS + 25 * MINUTE_MS}, false],
    ['starts before the vehicle arrives', {startMs: NOW_MS + 25 * MINUTE_MS}, true],
    ['starts just after the vehicle passes', {startMs: NOW_MS + 45 * MINUTE_MS}, true],
    ['starts long after the vehicle passes', {startMs: NOW_MS + 55 * MINUTE_MS}, false],
  ])('evaluates a closure that %s', (_name, validity, expected) => {
    expect(findTraffic([createEvent(CLOSURE, sliceLeg(5000, 6000), validity)]).isBlocked).toBe(expected);
  });

  it('enforces a height restriction even when the stop is inside it', () => {
    const conditions = [{dimension: 'heightM', operator: 'greaterThan', value: 3.5}];
    const event = createEvent(CLOSURE, sliceLeg(9000, 11_000), {
      vehicleFilters: [{vehicleTypes: ['truck'], conditions}],
    });

    expect(findTraffic([event]).isBlocked).toBe(true);
  });
});

describe('avoidTraffic', () => {
  const detour = {line: measureLine([ORIGIN, DESTINATION]), durationS: 3900};
  const legJam = createEvent(JAM, sliceLeg(1000, 2000));
  const detourJam = createEvent(JAM, sliceLine(detour.line, 1000, 2000));

  it('does not call the engine for events that are not on the leg', async () => {
    const calculateLeg = vi.fn();

    await avoidTraffic(createSnapshot([detourJam]), TRIP, LEG, calculateLeg);

    expect(calculateLeg).not.toHaveBeenCalled();
  });

  it('rejects a detour that has its own jam', async () => {
    const {leg} = await avoidTraffic(createSnapshot([legJam, detourJam]), TRIP, LEG, async () => detour);

    expect(leg).toBe(LEG);
  });
});
