import {COMPANIES} from '../../server/dev/sample-region/landmarks';
import {visitFromRow} from '../tour/accountScreens';
import {test} from './fixtures';
import {createErrorResponse, expireTrial} from './interception';
import {openOrder, openRoute, visitLists} from './steps';

const DATA_URL = /\/api\/(sync|vehicles|team|chat)/;
const {beverageWholesaler} = COMPANIES;

test('lists while loading', async ({app, page, tour}) => {
  await page.route(DATA_URL, () => undefined);
  await app.open('owner');
  await visitLists(tour, 'loading');
  await visitFromRow(tour, 'sync.title', 'SyncStatus', 'loading');
});

test('lists after an error', async ({app, page, tour}) => {
  await page.route(DATA_URL, route => route.fulfill(createErrorResponse()));
  await app.open('owner');
  await visitLists(tour, 'error');
  await visitFromRow(tour, 'sync.title', 'SyncStatus', 'error');
});

test('lists while offline', async ({app, tour}) => {
  await app.open('owner');
  await tour.waitForText('today.startNavigation');
  await app.waitForMap();
  await app.setSimulatorState({isOffline: true});
  await visitLists(tour, 'offline');
});

test('lists and details after the trial', async ({app, page, tour}) => {
  await expireTrial(page);
  await app.open('owner');
  await visitLists(tour, 'trial-expired');
  await visitFromRow(tour, 'settings.title', 'Settings', 'trial-expired');
  await openOrder(tour, beverageWholesaler.name);
  await tour.visitScreen('OrderDetail', 'trial-expired');
  await tour.goBack();
  await openRoute(tour, beverageWholesaler.name);
  await tour.visitScreen('RouteDetail', 'trial-expired');
  await app.pressButton(new RegExp(beverageWholesaler.name));
  await tour.visitScreen('StopDetail', 'trial-expired');
});
