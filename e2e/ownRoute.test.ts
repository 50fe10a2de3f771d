import {COMPANIES} from '../server/dev/sample-region/landmarks';
import {expect, test} from './support/fixtures';

test('the route choice of the preview is sent with the requests of guidance', async ({app, page}) => {
  const {name} = COMPANIES.brewery;
  await app.open('driver');
  await app.pressButton('Create your own route');
  await page.getByLabel('Address, company or postcode', {exact: true}).fill(name.toLowerCase());
  await app.pressButton(new RegExp(`^${name}`));
  await expect(app.getText('LKW-Maut')).toBeVisible();

  await app.selectOption(/Lowest toll/);
  const routeRequest = page.waitForRequest('**/api/route');
  await app.setSimulatorState({speedFactor: 20});
  await app.pressButton('Start navigation');

  expect(['cheapest', 'lowest_toll']).toContain((await routeRequest).postDataJSON().preference);
});
