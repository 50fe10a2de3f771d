import {test as base} from '../support/fixtures';
import {createTour} from '../tour/createTour';
import {createCapture} from './createCapture';
import {OPTIONS} from './options';

/** `tour` writes screenshots, and starts before the app has been opened. */
export const test = base.extend({
  // The seeded users have not chosen a language, so the app follows the device.
  locale: OPTIONS.locale,
  async tour({app, page}, use) {
    await use(createTour({app, page}, OPTIONS.locale, await createCapture({app, page})));
    await page.unrouteAll({behavior: 'ignoreErrors'});
  },
});
