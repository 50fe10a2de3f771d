import {startFakeServer} from '../dev/fake-server/fakeServer';
import {COMPANIES} from '../server/dev/sample-region/landmarks';
import {expect, test} from './support/fixtures';

const EXPECTED_TEXTS_BY_TAB = {
  Today: COMPANIES.paperMill.name,
  Orders: COMPANIES.paperMill.name,
  Routes: 'Actros 1845',
  Assistant: 'What is my next stop?',
  More: 'Berger Transporte',
};

test('signs in and opens every root screen on the fake server', async ({app, page}) => {
  const fakeServer = await startFakeServer();
  await page.route('**/api/**', route =>
    route.continue({
      url: route
        .request()
        .url()
        .replace(/^.*?\/api/, fakeServer.url),
    }),
  );

  await app.open('owner');

  for (const [tabName, text] of Object.entries(EXPECTED_TEXTS_BY_TAB)) {
    await app.openTab(tabName);
    await expect(app.getText(text)).toBeVisible();
  }
  await page.close();
  fakeServer.stop();
});
