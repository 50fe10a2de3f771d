import {test as base} from '../support/fixtures';
import {createTour} from '../tour/createTour';
import {createCapture} from './createCapture';
import {OPTIONS} from './options';

/** On a slow machine, a suspended request would time out before its loading state has been captured. */
function disableRequestTimeouts() {
  Object.defineProperty(globalThis.XMLHttpRequest.prototype, 'timeout', {set: () => undefined});
}

/** `tour` writes screenshots, and starts before the app has been opened. */
export const test = base.extend({
  // The seeded users have not chosen a language, so the app follows the device.
  locale: OPTIONS.locale,
  async tour({app, page}, use) {
    await page.addInitScript(disableRequestTimeouts);
    await use(createTour({app, page}, OPTIONS.locale, await createCapture({app, page})));
    await page.unrouteAll({behavior: 'ignoreErrors'});
  },
});
