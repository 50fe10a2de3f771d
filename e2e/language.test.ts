import {expect, test} from './support/fixtures';
import {visitAccountScreens, visitRootScreens} from './tour/accountScreens';
import {startTour} from './tour/createTour';
import {visitDrivingScreens} from './tour/drivingScreens';
import {createUntranslatedTextFilter, readScreenTexts} from './tour/localeText';
import {visitPlanningScreens} from './tour/planningScreens';
import {readScreenNames} from './tour/screenNames';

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
