import {buildCourse, buildFixOnLine, buildRoad, DriveReplay} from '@test/factories/drive';
import {generateMotionSamples} from '../../dev/simulator/drive/sensorReadings';
import {createSeededRandom} from '../random';

const NO_FIX = () => null;

function enterTunnel(sections = [[90, 10_000]]) {
  const replay = new DriveReplay(buildCourse(buildRoad([sections])));
  replay.driveLine({toM: 200});
  return replay;
}

describe('GPS loss', () => {
  it.each([
    [4, 'gps'],
    [5, 'estimate'],
  ])('after %d s without a fix the position source is %s', (durationS, expectedSource) => {
    const replay = enterTunnel();

    replay.driveLine({fromM: 220, toM: 200 + durationS * 20, mapFix: NO_FIX});

    expect(replay.state.positionSource).toBe(expectedSource);
  });

  it('estimates when the accuracy is worse than 50 m', () => {
    const replay = enterTunnel();

    replay.advanceSecond({...buildFixOnLine(replay.course.line, 900, 20), accuracyM: 51});

    expect(replay.state).toMatchObject({positionSource: 'estimate', offsetM: expect.closeTo(220, 0)});
  });

  it('estimates when the coordinates freeze at road speed', () => {
    const replay = enterTunnel();

    replay.driveLine({fromM: 220, toM: 300, mapFix: () => buildFixOnLine(replay.course.line, 200, 0)});

    expect(replay.state).toMatchObject({positionSource: 'estimate', offsetM: expect.closeTo(300, 0)});
  });

  it('announces an exit 800 m into a tunnel before the vehicle reaches it', () => {
    const replay = enterTunnel([
      [90, 1000],
      [135, 1000],
    ]);

    replay.driveLine({fromM: 220, toM: 900, mapFix: NO_FIX});

    expect(replay.getEffects('maneuver').at(-1)).toMatchObject({maneuver: {type: 'right'}, distanceM: null});
  });

  it('stops estimating after 3 km of a 6 km outage', () => {
    const replay = enterTunnel();

    replay.driveLine({fromM: 220, toM: 6200, mapFix: NO_FIX});

    expect(replay.state).toMatchObject({positionSource: 'lost', offsetM: expect.closeTo(3200, 0)});
  });

  it('resumes at the first fix after a 6 km outage', () => {
    const replay = enterTunnel();

    replay.driveLine({fromM: 220, toM: 6220, mapFix: (fix, offsetM) => (offsetM > 6200 ? fix : null)});

    expect(replay.state).toMatchObject({
      positionSource: 'gps',
      adherence: 'on_route',
      offsetM: expect.closeTo(6220, 0),
    });
  });

  it('moves back in steps when the estimate has run ahead', () => {
    const replay = enterTunnel();
    replay.driveLine({fromM: 220, toM: 1000, mapFix: NO_FIX});

    const offsetsM = [1, 2, 3].map(() => {
      replay.advanceSecond(buildFixOnLine(replay.course.line, 860, 0));
      return Math.round(replay.state.offsetM);
    });

    expect(offsetsM).toEqual([940, 900, 880]);
  });

  it('offers no arrival and requests no route on an estimate', () => {
    const replay = enterTunnel([[90, 2000]]);

    replay.driveLine({fromM: 220, mapFix: NO_FIX});

    expect(replay.effects.filter(({type, timeS}) => type !== 'maneuver' && timeS > 1)).toEqual([]);
  });
});

describe('motion sensors', () => {
  const holdSpeed = (speedMps, durationS) => Array(durationS).fill(speedMps);
  const APPROACH_SPEEDS_MPS = [...holdSpeed(10, 10), 12, 14, 16, 18, ...holdSpeed(20, 30)];
  const BRAKING_SPEEDS_MPS = [18, 16, 14, 12, 10, 8, 6, 4, 2];

  /** Returns the estimated and the true offset after each second in the tunnel. */
  function driveTunnel(tunnelSpeedsMps, mapSample = sample => sample) {
    const random = createSeededRandom(1);
    const replay = new DriveReplay(buildCourse(buildRoad([[[90, 5000]]])));
    const speedsMps = [...APPROACH_SPEEDS_MPS, ...tunnelSpeedsMps];
    let trueOffsetM = 0;

    return speedsMps.map((endSpeedMps, second) => {
      const motion = {
        startTimeMs: second * 1000,
        startSpeedMps: speedsMps[second - 1] ?? endSpeedMps,
        endSpeedMps,
      };
      generateMotionSamples(motion, random).forEach(sample =>
        replay.sendEvent({type: 'motion', sample: mapSample(sample)}),
      );
      trueOffsetM += endSpeedMps;
      const hasFix = second < APPROACH_SPEEDS_MPS.length;
      replay.advanceSecond(hasFix ? buildFixOnLine(replay.course.line, trueOffsetM, endSpeedMps) : null);
      return {...replay.state, errorM: Math.abs(replay.state.offsetM - trueOffsetM)};
    });
  }

  it('stops the estimate when the vehicle stops in a tunnel', () => {
    const states = driveTunnel([...BRAKING_SPEEDS_MPS, ...holdSpeed(0, 60)]);

    expect(states.at(-1).offsetM).toBe(states.at(-56).offsetM);
  });

  it('detects the standstill without a gyroscope', () => {
    const states = driveTunnel([...BRAKING_SPEEDS_MPS, ...holdSpeed(0, 5)], sample => ({
      ...sample,
      rotationRadps: null,
    }));

    expect(states.at(-1).speedMps).toBe(0);
  });

  it('moves on when the vehicle does', () => {
    const states = driveTunnel([...BRAKING_SPEEDS_MPS, ...holdSpeed(0, 30), 1, 2, 3, 4, 5]);

    expect(states.at(-1).speedMps).toBeCloseTo(5);
  });

  it.each([
    ['upright', vector => vector],
    ['flat and sideways', ({x, y, z}) => ({x: z, y: x, z: y})],
  ])('follows a slowdown from 20 to 15 m/s with the phone %s', (_mounting, rotateVector) => {
    const states = driveTunnel([20, 20, 18, 16, ...holdSpeed(15, 30)], sample => ({
      ...sample,
      accelerationMps2: rotateVector(sample.accelerationMps2),
    }));

    expect(states.at(-1).errorM).toBeLessThan(60);
  });

  it.each([0.002, -0.002])('keeps a steady speed for 2.4 km with a gyroscope bias of %d rad/s', biasRadps => {
    const states = driveTunnel(holdSpeed(20, 120), sample => ({
      ...sample,
      rotationRadps: {x: biasRadps, y: 0, z: 0},
    }));

    expect(states.at(-1).errorM).toBeLessThan(25);
  });
});
