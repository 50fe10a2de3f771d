import {readFileSync} from 'node:fs';
import {expect, test} from './support/fixtures';
import {visitAccountScreens, visitRootScreens} from './tour/accountScreens';
import {startTour} from './tour/createTour';
import {visitDrivingScreens} from './tour/drivingScreens';
import {createUntranslatedTextFilter, readScreenTexts} from './tour/localeText';
import {visitPlanningScreens} from './tour/planningScreens';

/** Reads the keys of `ScreenParams` from its source, because a type does not exist at run time. */
function readScreenNames() {
  const source = readFileSync(new URL('../src/shared/navigation/screenParams.ts', import.meta.url), 'utf8');
  return new Set(source.match(/(?<=^ {2})[A-Z]\w+(?=:)/gm));
}

test('acceptance check 10, language switch: every screen is in Polish without a restart', async ({
  app,
  page,
}) => {
  const isUntranslated = createUntranslatedTextFilter('pl');
  const visitedScreenNames = new Set();
  let pageLoadCount = 0;
  page.on('load', () => pageLoadCount++);

  const tour = await startTour({app, page}, 'pl', async screenName => {
    visitedScreenNames.add(screenName);
    expect.soft((await readScreenTexts(page)).filter(isUntranslated), screenName).toEqual([]);
  });
  await visitRootScreens(tour, 'empty');
  await visitPlanningScreens(tour);
  await visitDrivingScreens(tour);
  await visitAccountScreens(tour);

  expect(visitedScreenNames).toEqual(readScreenNames());
  expect(pageLoadCount).toBe(1);
});
