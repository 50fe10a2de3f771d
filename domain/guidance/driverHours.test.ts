import {translatePoint} from '../geometry';
import {getDriverHours} from '../route';
import {RESTED_DRIVER_HOURS} from '../schedule';
import {MINUTE_MS} from '../time';
import {getBreakPrompt, updateHoursLog} from './driverHours';

const POSITION = {lat: 48, lon: 12};
const LOG = {hours: getDriverHours(200), restMin: 0, position: POSITION, timestampMs: 0};

function recordActivities(...periods) {
  const activities = periods.flatMap(([activity, durationMin]) => Array(durationMin).fill(activity));
  return activities.reduce(
    (log, activity) =>
      updateHoursLog(log, {activity, position: POSITION, timestampMs: log.timestampMs + MINUTE_MS}),
    LOG,
  ).hours;
}

it('counts a halt at traffic lights as driving', () => {
  expect(recordActivities(['driving', 10], ['standing', 1]).continuousDrivingMin).toBe(211);
});

it('counts 45 min of standstill as a break', () => {
  expect(recordActivities(['standing', 45])).toMatchObject({continuousDrivingMin: 0, dutyMin: 245});
});

it('does not add up standstills that driving interrupts', () => {
  expect(recordActivities(['standing', 30], ['driving', 1], ['standing', 20]).continuousDrivingMin).toBe(203);
});

it('does not count work at a stop as a break', () => {
  expect(recordActivities(['working', 60])).toEqual({
    continuousDrivingMin: 200,
    dailyDrivingMin: 200,
    dutyMin: 260,
  });
});

it.each(['standing', 'working'])(
  'starts a new day when guidance resumes %s after 11 h at one position',
  activity => {
    const log = updateHoursLog(LOG, {activity, position: POSITION, timestampMs: 660 * MINUTE_MS});

    expect(log.hours).toEqual(RESTED_DRIVER_HOURS);
  },
);

it('counts a displacement without guidance as driving', () => {
  const position = translatePoint(POSITION, 0, 50_000);

  const log = updateHoursLog(LOG, {activity: 'standing', position, timestampMs: 60 * MINUTE_MS});

  expect(log.hours.continuousDrivingMin).toBeCloseTo(250);
});

it.each([
  [239, 240, {type: 'break', kind: 'break', remainingMin: 30}],
  [240, 241, null],
  [269, 270, {type: 'break', kind: 'break', remainingMin: 0}],
  [270, 271, null],
])('from %d to %d min of driving prompts %j', (previousMin, drivenMin, expectedPrompt) => {
  expect(getBreakPrompt(getDriverHours(previousMin), getDriverHours(drivenMin))).toEqual(expectedPrompt);
});
