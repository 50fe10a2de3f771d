import {expect} from '../support/fixtures';
import {signUpWithTeam} from '../support/signUp';
import {createPatternLookup} from './localeText';

/**
 * Returns a driver that finds controls by their translation keys in `locale`.
 * `onVisit(screenName, stateName)` runs on each screen that the tour shows.
 */
export function createTour({app, page}, locale, onVisit) {
  const getPattern = createPatternLookup(locale);
  const getLabel = key => new RegExp(`^${getPattern(key)}$`);

  return {
    app,
    page,
    getLabel,
    pressButton: key => app.pressButton(getLabel(key)),
    /** Presses a button whose label continues with a value or a subtitle. */
    pressRow: key => app.pressButton(new RegExp(`^${getPattern(key)}`)),
    goBack: () => app.pressButton(getLabel('common.back')),
    closeOverlay: () => page.keyboard.press('Escape'),
    selectOption: key => app.selectOption(getLabel(key)),
    openTab: screenName => app.openTab(getLabel(`bottomBar.${screenName}`)),
    fillField: (key, text) => app.fillField(getLabel(key), text),
    waitForText: key => app.getText(getLabel(key)).waitFor(),
    async visitScreen(screenName, stateName = 'default') {
      // React Navigation sets the document's title to the name of the current screen.
      await expect(page).toHaveTitle(screenName);
      if (!stateName.endsWith('loading'))
        await expect(page.getByRole('progressbar', {name: getLabel('common.loading')})).toHaveCount(0);
      await onVisit(screenName, stateName);
    },
  };
}

/** Signs up in English, switches to `locale` in Settings, and returns a tour that is on More. */
export async function startTour({app, page}, locale, onVisit) {
  await signUpWithTeam({app, page});
  await app.openTab('More');
  await app.pressButton(/^Settings/);
  await app.pressButton(/^Language/);
  const languageName = new Intl.DisplayNames(locale, {type: 'language'}).of(locale);
  await app.selectOption(new RegExp(languageName, 'i'));

  const tour = createTour({app, page}, locale, onVisit);
  await tour.goBack();
  return tour;
}
