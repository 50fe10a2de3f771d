import fc from 'fast-check';
import {addFixNoise, buildCourse, buildFixOnLine, buildRoad, DriveReplay} from '@test/factories/drive';
import {translatePoint} from '../geometry';
import {getPointAtOffset} from '../measuredLine';
import {createSeededRandom} from '../random';

const startReplay = (...legs) => new DriveReplay(buildCourse(buildRoad(legs)));

/** Drives `sections` from the point of the course at `offsetM`. */
function leaveCourse(replay, offsetM, sections, speedMps = 10) {
  replay.driveLine({toM: offsetM, speedMps});
  const {line} = buildCourse(buildRoad([sections], getPointAtOffset(replay.course.line, offsetM)));
  replay.driveLine({line, fromM: speedMps, speedMps});
}

// Crosses itself northwards at 500 m and at 5,500 m.
const LOOP = [
  [90, 2000],
  [180, 1000],
  [270, 1500],
  [0, 15_000],
];

describe('on the route', () => {
  it('does not reroute in 20 km with 5 m of noise', () => {
    const random = createSeededRandom(1);
    const replay = startReplay([...LOOP, [90, 500]]);

    replay.driveLine({mapFix: fix => addFixNoise(fix, 5, random)});

    expect(replay.getReroutes()).toEqual([]);
  });

  it('neither reroutes nor estimates at 0.2 m/s for 120 s', () => {
    const replay = startReplay([[90, 2000]]);
    const positionSources = new Set();

    for (let second = 0; second < 120; second++) {
      replay.advanceSecond(buildFixOnLine(replay.course.line, second * 0.2, 0.2));
      positionSources.add(replay.state.positionSource);
    }

    expect([replay.getReroutes(), [...positionSources]]).toEqual([[], ['gps']]);
  });

  it('requests a refresh at the first fix and every 60 s', () => {
    const replay = startReplay([[90, 5000]]);

    replay.driveLine({toM: 3000});

    expect(replay.getEffects('request_route')).toMatchObject(
      [1, 61, 121].map(timeS => ({timeS, reason: 'refresh'})),
    );
  });

  it('stays on the first pass of a section that the route drives twice', () => {
    const replay = startReplay([
      [90, 1000],
      [180, 200],
      [270, 800],
      [0, 200],
      [90, 2000],
    ]);

    replay.driveLine({toM: 800});

    expect(replay.state.offsetM).toBeCloseTo(800, 0);
  });

  it('follows any noisy drive along any road to within 25 m', () => {
    const section = fc.tuple(fc.constantFrom(0, 45, 90, 180, 270), fc.integer({min: 80, max: 400}));
    fc.assert(
      fc.property(fc.array(section, {minLength: 1, maxLength: 8}), fc.nat(), (sections, seed) => {
        const random = createSeededRandom(seed);
        const replay = startReplay(sections);
        const errorsM = [];
        for (let offsetM = 0; offsetM < replay.course.endOffsetM; offsetM += 10) {
          replay.advanceSecond(addFixNoise(buildFixOnLine(replay.course.line, offsetM, 10), 3, random));
          errorsM.push(Math.abs(replay.state.offsetM - offsetM));
        }
        expect(Math.max(...errorsM)).toBeLessThan(25);
      }),
    );
  });

  it('keeps the offset on the course for any sequence of fixes and outages', () => {
    const course = buildCourse(
      buildRoad([
        [
          [90, 500],
          [0, 300],
        ],
        [[0, 500]],
      ]),
    );
    const reading = fc.record({
      offsetM: fc.nat(1300),
      accuracyM: fc.nat(80),
      speedMps: fc.option(fc.nat(60)),
      headingDeg: fc.option(fc.nat(359)),
    });
    fc.assert(
      fc.property(fc.array(fc.option(reading), {minLength: 20, maxLength: 40}), readings => {
        const replay = new DriveReplay(course);
        readings.forEach(next =>
          replay.advanceSecond(next && {...getPointAtOffset(course.line, next.offsetM), ...next}),
        );
        expect(replay.state.offsetM).toBeGreaterThanOrEqual(0);
        expect(replay.state.offsetM).toBeLessThanOrEqual(course.endOffsetM);
      }),
    );
  });
});

describe('off the route', () => {
  it('reroutes at the third fix beyond 50 m', () => {
    const replay = startReplay([[90, 2000]]);

    leaveCourse(replay, 600, [[0, 150]], 12);

    expect(replay.getReroutes()).toMatchObject([{drivenOffsetM: 84}]);
  });

  it('does not match a section 5 km further along after a wrong turn', () => {
    const replay = startReplay(LOOP);

    leaveCourse(replay, 500, [[0, 300]]);

    expect(replay.state).toMatchObject({adherence: 'off_route', offsetM: expect.closeTo(500, 0)});
  });

  it('never skips the stop for a section of a later leg', () => {
    const replay = startReplay(LOOP.slice(0, 1), LOOP.slice(1));

    leaveCourse(replay, 500, [[0, 10_000]]);

    expect(replay.state.adherence).toBe('off_route');
  });

  it('rejoins the same leg after a shortcut when no reroute arrives', () => {
    const replay = startReplay(LOOP);

    leaveCourse(replay, 500, [[0, 2005]]);

    expect(replay.state).toMatchObject({adherence: 'on_route', offsetM: expect.closeTo(7500, -1)});
  });

  it('gives one notice and no turn prompt on a road 200 m parallel to the route', () => {
    const replay = startReplay([
      [90, 3000],
      [180, 1000],
    ]);

    leaveCourse(replay, 100, [
      [0, 200],
      [90, 3200],
    ]);

    const prompts = replay.effects.filter(({type, timeS}) => type !== 'request_route' && timeS > 1);
    expect(prompts).toMatchObject([{type: 'off_route'}]);
  });

  it('reroutes when the vehicle drives the route in the wrong direction', () => {
    const replay = startReplay([[90, 2000]]);

    leaveCourse(replay, 500, [[270, 35]]);

    expect(replay.getReroutes()).toHaveLength(1);
  });

  it('requests one route in 60 s in a car park 120 m from the road', () => {
    const random = createSeededRandom(1);
    const replay = startReplay([[90, 2000]]);
    const roadFix = buildFixOnLine(replay.course.line, 0, 0);

    for (let second = 0; second < 60; second++)
      replay.advanceSecond(addFixNoise({...roadFix, ...translatePoint(roadFix, 0, 120)}, 5, random));

    expect(replay.effects).toMatchObject([{type: 'request_route'}, {type: 'route_gap'}]);
  });
});

describe('arrival', () => {
  it('is offered within 100 m of the stop', () => {
    const replay = startReplay([[90, 1005]]);

    replay.driveLine({speedMps: 10});

    expect(replay.getEffects('arrival')).toMatchObject([{drivenOffsetM: 910}]);
  });

  it('is offered once for a stop 8 m after a turn', () => {
    const replay = startReplay([
      [90, 500],
      [180, 8],
    ]);

    replay.driveLine({speedMps: 4});

    expect(replay.getEffects('arrival')).toHaveLength(1);
  });

  it('is not offered where the route only passes the stop', () => {
    const replay = startReplay([
      [90, 1500],
      [0, 30],
      [270, 700],
    ]);

    replay.driveLine({toM: 1500});

    expect(replay.getEffects('arrival')).toEqual([]);
  });

  it('requests no route when guidance starts at the stop', () => {
    const replay = startReplay([[90, 500]]);

    replay.driveLine({fromM: 499, speedMps: 0.1});

    expect(replay.getEffects('request_route')).toEqual([]);
  });

  it('stays offered without a reroute while the vehicle crosses the yard', () => {
    const replay = startReplay([[90, 500]]);

    leaveCourse(replay, 500, [[0, 200]]);

    expect([replay.state.isArrivalOffered, replay.getReroutes()]).toEqual([true, []]);
  });
});
