import fs from 'node:fs';
import path from 'node:path';
import {describe, expect, it} from 'vitest';
import {sumBy} from '@domain/arrays';
import {getBearingDeg, getDistanceM} from '@domain/geometry';
import {buildCourse, buildRoad, DriveReplay} from '../../../test/factories/drive';

function readTrace(fileName) {
  return fs.readFileSync(path.join(process.env.CONFORMANCE_DATA_DIRECTORY, 'traces', fileName), 'utf8');
}

function readRows(fileName) {
  const lines = readTrace(fileName).trim().split('\n').slice(1);
  return lines.map(line => line.split(',').map(Number));
}

/** The recordings have no map, so the road joins recorded positions that are at least `spacingM` apart. */
function buildCourseThrough(positions, spacingM, extensionM = 0) {
  const sections = [];
  let sectionStart = positions[0];
  for (const position of positions) {
    if (getDistanceM(sectionStart, position) < spacingM) continue;
    sections.push([getBearingDeg(sectionStart, position), getDistanceM(sectionStart, position)]);
    sectionStart = position;
  }
  return buildCourse(buildRoad([[...sections, [sections.at(-1)[0], extensionM]]], positions[0]));
}

describe('Munich trace, frozen for 33 s before a jump of 470 m', () => {
  const LAST_MOVING_INDEX = 585;
  const JUMP_INDEX = 619;

  function replayTrace() {
    const positions = JSON.parse(readTrace('barefoot-munich-x0001-001.json')).map(({point}) => {
      const [lon, lat] = point.match(/[\d.]+/g).map(Number);
      return {lat, lon};
    });
    const replay = new DriveReplay(buildCourseThrough(positions, 40));
    const states = positions.map(position => {
      replay.advanceSecond({...position, accuracyM: 10, speedMps: null, headingDeg: null});
      return replay.state;
    });
    return {replay, states};
  }

  it('estimates from the fifth frozen second to the jump, and at no traffic light', () => {
    const indexes = replayTrace().states.flatMap((state, index) =>
      state.positionSource === 'gps' ? [] : [index],
    );

    expect([indexes[0], indexes.at(-1), indexes.length]).toEqual([LAST_MOVING_INDEX + 5, JUMP_INDEX - 1, 29]);
  });

  it('estimates the length of the jump to within 15 %', () => {
    const {states} = replayTrace();

    expect(Math.abs(states[JUMP_INDEX - 1].estimatedDistanceM - 470)).toBeLessThan(70);
  });

  it('does not reroute', () => {
    expect(replayTrace().replay.getReroutes()).toEqual([]);
  });
});

describe('IMU recording with fixes masked for 30 s', () => {
  const MASK_STARTS_S = [10, 20, 30];
  const MASK_DURATION_S = 30;

  function readFixes() {
    return readRows('comma2k19-phone-gnss.csv').map(([timeS, lat, lon, speedMps, headingDeg]) => ({
      lat,
      lon,
      speedMps,
      headingDeg,
      accuracyM: 5,
      timestampMs: timeS * 1000,
    }));
  }

  function readSamples(sampleStride) {
    return readRows('comma2k19-imu.csv')
      .filter((_row, index) => index % sampleStride === 0)
      .map(([timeS, x, y, z, rollRadps, pitchRadps, yawRadps]) => ({
        accelerationMps2: {x, y, z},
        rotationRadps: {x: rollRadps, y: pitchRadps, z: yawRadps},
        timestampMs: timeS * 1000,
      }));
  }

  function getTrueDistanceM(startS, endS) {
    const rows = readRows('comma2k19-can-speed.csv').filter(([timeS]) => timeS >= startS && timeS <= endS);
    return (sumBy(rows, ([, speedMps]) => speedMps) / rows.length) * (endS - startS);
  }

  function measureErrorsM(maskStartS, sampleStride) {
    const endS = maskStartS + MASK_DURATION_S;
    const fixes = readFixes().filter(fix => fix.timestampMs < maskStartS * 1000);
    const events = [
      ...fixes.map(fix => ({type: 'fix', fix, timestampMs: fix.timestampMs})),
      ...readSamples(sampleStride).map(sample => ({type: 'motion', sample, timestampMs: sample.timestampMs})),
      ...Array.from({length: endS + 1}, (_value, timeS) => ({type: 'tick', timestampMs: timeS * 1000})),
    ];
    const replay = new DriveReplay(buildCourseThrough(readFixes(), 200, 1000));
    events
      .sort((left, right) => left.timestampMs - right.timestampMs)
      .forEach(event => replay.sendEvent(event));

    const lastFix = fixes.at(-1);
    const startS = lastFix.timestampMs / 1000;
    const trueDistanceM = getTrueDistanceM(startS, endS);
    return {
      estimate: Math.abs(replay.state.estimatedDistanceM - trueDistanceM),
      constantSpeed: Math.abs(lastFix.speedMps * (endS - startS) - trueDistanceM),
    };
  }

  it.each([
    ['the recorded 104 Hz', 1],
    ['26 Hz, as on a phone', 4],
  ])('has a mean error no worse than constant speed at %s', (rate, sampleStride) => {
    const errorsM = MASK_STARTS_S.map(startS => measureErrorsM(startS, sampleStride));
    console.log(`Errors in metres at ${rate}`, errorsM);

    expect(sumBy(errorsM, error => error.estimate)).toBeLessThanOrEqual(
      sumBy(errorsM, error => error.constantSpeed),
    );
  });
});
