import {test as base} from '../support/fixtures';
import {visitAccountScreens, visitRootScreens} from '../tour/accountScreens';
import {startTour} from '../tour/createTour';
import {visitDrivingScreens} from '../tour/drivingScreens';
import {createUntranslatedTextFilter, readScreenTexts} from '../tour/localeText';
import {visitPlanningScreens} from '../tour/planningScreens';
import {createCapture} from './createCapture';
import {OPTIONS} from './options';

const isUntranslated = createUntranslatedTextFilter(OPTIONS.locale);

const test = base.extend({
  async tour({app, page}, use) {
    const captureScreen = await createCapture({app, page});
    const tour = await startTour({app, page}, OPTIONS.locale, async (screenName, stateName) => {
      await captureScreen(screenName, stateName);
      for (const text of new Set((await readScreenTexts(page)).filter(isUntranslated)))
        console.log(`${screenName}-${stateName}: untranslated: ${text}`);
    });
    await use(tour);
  },
});

test('empty team and account', async ({tour}) => {
  await visitRootScreens(tour, 'empty');
  await visitAccountScreens(tour);
});

test('working day', async ({tour}) => {
  await visitPlanningScreens(tour);
  await visitDrivingScreens(tour);
});
