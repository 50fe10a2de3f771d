import {FUEL_STATIONS} from '../server/dev/sample-region/landmarks';
import {expect, test} from './support/fixtures';

test('a driver adds a fuel stop from navigation', async ({app, page}) => {
  const {name} = FUEL_STATIONS.tannstetten;
  await app.open('driver');
  await app.pressButton('Start navigation');
  await app.pressButton('Fuel stations');
  await app.selectOption(new RegExp(name));

  const syncResponse = page.waitForResponse(response =>
    response.request().postData()?.includes('"insertStop"'),
  );
  await app.pressButton(/^Add stop · \+\d+\smin$/);

  const {changes} = await (await syncResponse).json();
  expect(changes.routes.updated[0].stops).toContainEqual(expect.objectContaining({kind: 'fuel', name}));
  await page.getByRole('button', {expanded: false}).click();
  await expect(app.getText(new RegExp(`^${name}$`))).toBeVisible();
});
