import {PROJECT_DIRECTORY} from '../../dev/launcher/previewConfig';
import {bundleMapPage} from '../../scripts/map-page/bundleMapPage';
import {buildMapScene} from '../../test/factories/map';

let bundlePromise;

/** Opens the map page alone, and takes the place of the app. All tiles are empty. */
export async function openMapPage(page) {
  const {html} = await (bundlePromise ??= bundleMapPage(PROJECT_DIRECTORY));
  await page.route('/map.html', route => route.fulfill({contentType: 'text/html', body: html}));
  await page.addInitScript(() => {
    globalThis.mapEvents = [];
    globalThis.ReactNativeWebView = {
      postMessage(json) {
        const message = JSON.parse(json);
        if (message.type !== 'tileRequest') globalThis.mapEvents.push(message);
        else globalThis.postMessage(JSON.stringify({type: 'tileResponse', tile: message.tile, base64: ''}));
      },
    };
  });
  await page.goto('/map.html');

  const sendMessage = message => page.evaluate(json => globalThis.postMessage(json), JSON.stringify(message));
  return {
    sendMessage,
    setScene: scene => sendMessage({type: 'setScene', scene: buildMapScene(scene)}),
    getEvents: () => page.evaluate(() => globalThis.mapEvents),
    waitUntilIdle: () => page.locator('#map[aria-busy=false]').waitFor(),
  };
}
