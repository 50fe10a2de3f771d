import fc from 'fast-check';
import {sumBy} from './arrays';
import {calculateSchedule, getLatenessMin, getWindowStatus, RESTED_DRIVER_HOURS} from './schedule';

const parseTime = time => `2027-01-12T${time}:00.000Z`;
const START_AT = parseTime('06:00');
const buildStop = fields => ({
  legDurationMin: 60,
  serviceMin: 0,
  windowStart: null,
  windowEnd: null,
  ...fields,
});
const scheduleRestedDriver = (...stops) =>
  calculateSchedule(START_AT, stops.map(buildStop), RESTED_DRIVER_HOURS);

describe('time windows', () => {
  const window = {windowStart: parseTime('08:00'), windowEnd: parseTime('10:00')};

  it.each([
    ['07:59', 'early'],
    ['08:00', 'on_time'],
    ['10:00', 'on_time'],
    ['10:20', 'late'],
  ])('gives eta %s the status %s', (time, expectedStatus) => {
    expect(getWindowStatus(parseTime(time), window)).toBe(expectedStatus);
  });

  it('measures lateness from windowEnd', () => {
    expect(getLatenessMin(parseTime('10:20'), window)).toBe(20);
  });
});

describe('calculateSchedule', () => {
  it('adds service time and the leg to the previous eta', () => {
    expect(scheduleRestedDriver({serviceMin: 15}, {}).stops[1].eta).toBe(parseTime('08:15'));
  });

  it('starts service when the window opens', () => {
    const {stops} = scheduleRestedDriver({serviceMin: 15, windowStart: parseTime('09:00')});

    expect(stops[0].departureAt).toBe(parseTime('09:15'));
  });

  it('plans a 45 min break after 4.5 h of driving', () => {
    expect(scheduleRestedDriver({legDurationMin: 300}).breaks).toEqual([
      {kind: 'break', stopIndex: 0, legDrivingMin: 270, startsAt: parseTime('10:30'), durationMin: 45},
    ]);
  });

  it('plans no break for exactly 4.5 h of driving', () => {
    expect(scheduleRestedDriver({legDurationMin: 270}).breaks).toEqual([]);
  });

  it('does not count service time as a break', () => {
    const {breaks} = scheduleRestedDriver({legDurationMin: 240, serviceMin: 60}, {});

    expect(breaks).toMatchObject([{stopIndex: 1, legDrivingMin: 30}]);
  });

  it('plans a daily rest after 9 h of driving', () => {
    expect(scheduleRestedDriver({legDurationMin: 600}).breaks).toMatchObject([
      {kind: 'break'},
      {kind: 'daily_rest', legDrivingMin: 540},
    ]);
  });

  it('plans a daily rest after 13 h on duty', () => {
    expect(scheduleRestedDriver({serviceMin: 690}, {}).breaks).toMatchObject([
      {kind: 'daily_rest', startsAt: parseTime('19:00')},
    ]);
  });

  it('plans no break when driverHours is null', () => {
    expect(calculateSchedule(START_AT, [buildStop({legDurationMin: 600})], null).durationMin).toBe(600);
  });

  it('never plans more than 4.5 h of driving between breaks', () => {
    const stopArbitrary = fc.record({
      legDurationMin: fc.double({min: 0, max: 900, noNaN: true}),
      serviceMin: fc.nat(240),
    });

    fc.assert(
      fc.property(fc.array(stopArbitrary), stops => {
        const getDrivingBeforeMin = stopIndex =>
          sumBy(stops.slice(0, stopIndex), stop => stop.legDurationMin);
        const breakPositionsMin = scheduleRestedDriver(...stops).breaks.map(
          ({stopIndex, legDrivingMin}) => getDrivingBeforeMin(stopIndex) + legDrivingMin,
        );

        [...breakPositionsMin, getDrivingBeforeMin(stops.length)].forEach((positionMin, index) => {
          expect(positionMin - (breakPositionsMin[index - 1] ?? 0)).toBeLessThan(270.001);
        });
      }),
    );
  });
});
