import {findTextDefects} from './findTextDefects';
import {OPTIONS} from './options';

/** Hides toasts, which would cover the screens that follow their own, and the simulated camera's controls. */
const SCREENSHOT_STYLE = '[role=status]:not(:has(svg)), .image-choices {visibility: hidden}';

/** A browser has no system text size, so this enlarges every Text and TextInput. */
function scaleText(textScale) {
  const sheet = new globalThis.CSSStyleSheet();
  sheet.replaceSync(`[dir=auto] {zoom: ${textScale}}`);
  globalThis.document.adoptedStyleSheets = [sheet];
}

/** Returns a tour's `onVisit`, which writes one screenshot per theme and prints the text defects. */
export async function createCapture({app, page}) {
  const themes = [...OPTIONS.themes];
  await page.addInitScript(scaleText, OPTIONS.textScale);

  return async (screenName, stateName) => {
    const name = `${screenName}-${stateName}`;
    for (const theme of themes) {
      await page.emulateMedia({colorScheme: theme});
      // The app receives the media change in the next frame.
      await page.evaluate(() => new Promise(globalThis.requestAnimationFrame));
      if (await page.getByTestId('map-view').filter({visible: true}).count()) await app.waitForMap();
      await page.screenshot({
        path: `${OPTIONS.outputDirectory}/${name}-${theme}.png`,
        animations: 'disabled',
        style: SCREENSHOT_STYLE,
      });
    }
    // The next screen starts in the current theme, which halves the number of theme changes.
    themes.reverse();

    for (const defect of new Set(await page.evaluate(findTextDefects))) console.log(`${name}: ${defect}`);
  };
}
