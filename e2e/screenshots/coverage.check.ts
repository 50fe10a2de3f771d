import fs from 'node:fs';
import path from 'node:path';
import {expect, test} from '@playwright/test';
import {readScreenNames} from '../tour/screenNames';
import {OPTIONS} from './options';
import {SCREEN_STATES} from './screenStates';

const {outputDirectory, themes} = OPTIONS;

test('SCREEN_STATES lists every screen', () => {
  expect(new Set(Object.keys(SCREEN_STATES))).toEqual(readScreenNames());
});

test('this run has captured exactly the states of SCREEN_STATES', () => {
  const expectedFileNames = Object.entries(SCREEN_STATES).flatMap(([screenName, stateNames]) =>
    stateNames.flatMap(stateName => themes.map(theme => `${screenName}-${stateName}-${theme}.png`)),
  );

  const startTimeMs = Number(process.env.CAPTURE_START_TIME_MS);
  const fileNames = fs
    .readdirSync(outputDirectory)
    .filter(fileName => fs.statSync(path.join(outputDirectory, fileName)).mtimeMs >= startTimeMs);

  expect(fileNames.sort()).toEqual(expectedFileNames.sort());
});
