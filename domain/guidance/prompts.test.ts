import fc from 'fast-check';
import {buildCourse, buildRoad, DriveReplay} from '@test/factories/drive';

function driveRoad(sections, speedMps, hazards = []) {
  const replay = new DriveReplay(buildCourse({...buildRoad([sections]), hazards}));
  replay.driveLine({speedMps});
  return replay;
}

function getTurnPrompts(speedMps) {
  return driveRoad(
    [
      [90, 3000],
      [180, 1000],
    ],
    speedMps,
  )
    .getEffects('maneuver')
    .filter(({maneuver}) => maneuver.type === 'right');
}

function expectTimelyFinalPrompt(speedKmh) {
  const speedMps = speedKmh / 3.6;
  const leadS = (3000 - getTurnPrompts(speedMps).at(-1).drivenOffsetM) / speedMps;
  expect(leadS).toBeGreaterThanOrEqual(5);
  expect(leadS).toBeLessThanOrEqual(9);
}

it.each([30, 85])('gives the last prompt 5 to 9 s before a turn at %d km/h', expectTimelyFinalPrompt);

it('gives the last prompt 5 to 9 s before a turn at any road speed', () => {
  fc.assert(fc.property(fc.integer({min: 15, max: 160}), expectTimelyFinalPrompt), {numRuns: 25});
});

it.each([
  [12, [3000, 1000, 300, null]],
  [23, [3000, 2000, 600, null]],
])('at %d m/s prompts at the distances %j', (speedMps, expectedDistancesM) => {
  const distancesM = getTurnPrompts(speedMps).map(
    ({distanceM}) => distanceM && Math.round(distanceM / 100) * 100,
  );

  expect(distancesM).toEqual(expectedDistancesM);
});

it('adds a maneuver that follows closely to the last prompt', () => {
  const replay = driveRoad(
    [
      [90, 500],
      [180, 60],
      [90, 500],
    ],
    10,
  );

  const finalPrompt = replay.getEffects('maneuver').find(({distanceM}) => distanceM === null);

  expect(finalPrompt).toMatchObject({maneuver: {type: 'right'}, followingManeuver: {type: 'left'}});
});

it('announces a hazard once, at least 30 s ahead', () => {
  const hazard = {type: 'clearance', limitKind: 'height', limit: 4.2, offsetM: 2010, lengthM: 20};

  expect(driveRoad([[90, 3000]], 20, [hazard]).getEffects('hazard')).toMatchObject([
    {hazard, drivenOffsetM: 1220},
  ]);
});
