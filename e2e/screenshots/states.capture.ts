import {COMPANIES} from '../../server/dev/sample-region/landmarks';
import {test as base} from '../support/fixtures';
import {visitFromRow, visitRootScreens} from '../tour/accountScreens';
import {createTour} from '../tour/createTour';
import {arriveAtStop} from '../tour/drivingScreens';
import {createCapture} from './createCapture';
import {OPTIONS} from './options';

const {locale, viewport} = OPTIONS;
const DATA_URL = /\/api\/(sync|vehicles|team|chat)/;
const LONG_NAMES = {
  [COMPANIES.beverageWholesaler.name]: 'Vereinigte Getränke- und Mineralbrunnen Oberbayern Süd GmbH & Co. KG',
  'Actros 1845': 'Mercedes-Benz Actros 1845 LS ERL-BT 1845',
  'Berger Transporte': 'Berger & Töchter Internationale Spedition und Logistik GmbH',
  'Anna Berger': 'Anna-Katharina Berger-Wiśniewska von Hohenstein',
};

const test = base.extend({
  // The seeded owner has not chosen a language, so the app follows the device.
  locale,
  async tour({app, page}, use) {
    await use(createTour({app, page}, locale, await createCapture({app, page})));
    await page.unrouteAll({behavior: 'ignoreErrors'});
  },
});

function rewriteResponses(page, url, replacements) {
  return page.route(url, async route => {
    const response = await route.fetch();
    let body = await response.text();
    for (const [text, replacement] of Object.entries(replacements)) body = body.replaceAll(text, replacement);
    await route.fulfill({response, body});
  });
}

async function visitLists(tour, stateName) {
  await visitRootScreens(tour, stateName);
  await visitFromRow(tour, 'team.title', 'Team', stateName);
}

async function startNavigation(tour, stateName) {
  await tour.app.setSimulatorState({isPaused: true});
  await tour.openTab('Today');
  await tour.pressButton('today.startNavigation');
  await tour.visitScreen('Navigation', stateName);
}

test('loading', async ({app, page, tour}) => {
  await page.route(DATA_URL, () => undefined);
  await app.open('owner');
  await visitLists(tour, 'loading');
});

test('error', async ({app, page, tour}) => {
  const json = {code: 'rate_limited', message: 'Too many requests'};
  await page.route(DATA_URL, route => route.fulfill({status: 429, json}));
  await app.open('owner');
  await visitLists(tour, 'error');
  await visitFromRow(tour, 'sync.title', 'SyncStatus', 'error');
});

test('offline', async ({app, page, tour}) => {
  await app.open('owner');
  await tour.waitForText('today.startNavigation');
  await app.waitForMap();
  await app.setSimulatorState({isOffline: true});
  await startNavigation(tour, 'offline');
  await visitFromRow(tour, 'navigation.fuel', 'FuelStations', 'offline');
  await page.setViewportSize({width: viewport.height, height: viewport.width});
  await tour.visitScreen('Navigation', 'offline-landscape');
  await page.setViewportSize(viewport);
  await tour.pressButton('navigation.end');
  await visitLists(tour, 'offline');
  await visitFromRow(tour, 'sync.title', 'SyncStatus', 'offline');
  await tour.openTab('Orders');
  await tour.pressButton('order.scan');
  await tour.visitScreen('InvoiceScan', 'offline');
  await tour.goBack();
  await tour.openTab('Routes');
  await tour.pressButton('routes.plan');
  await tour.visitScreen('RoutePlanner', 'empty');
  await tour.pressButton('planner.addOrders');
  await tour.visitScreen('RoutePlanner', 'order-picker');
});

test('permission denied', async ({app, tour}) => {
  await app.open('owner');
  await tour.openTab('Assistant');
  await app.setSimulatorState({deniedPermissions: ['location', 'camera', 'microphone']});
  await tour.pressButton('assistant.startVoice');
  await tour.visitScreen('Assistant', 'permission-denied');
  await startNavigation(tour, 'permission-denied');

  await app.setSimulatorState({deniedPermissions: ['camera']});
  await arriveAtStop(tour);
  await tour.pressButton('checklist.scan');
  await tour.waitForText('camera.denied');
  await tour.visitScreen('StopDetail', 'permission-denied');
  await tour.closeOverlay();
  await tour.goBack();
  await tour.pressButton('navigation.end');

  await tour.openTab('Orders');
  await tour.pressButton('order.scan');
  await tour.pressButton('camera.takePhoto');
  await tour.waitForText('camera.denied');
  await tour.visitScreen('InvoiceScan', 'permission-denied');
});

test('trial expired', async ({app, page, tour}) => {
  await rewriteResponses(page, /\/api\/auth/, {
    '"subscriptionState":"trial"': '"subscriptionState":"expired"',
  });
  await app.open('owner');
  await visitLists(tour, 'trial-expired');
  await visitFromRow(tour, 'settings.title', 'Settings', 'trial-expired');
});

test('long content', async ({app, page, tour}) => {
  await rewriteResponses(page, /\/api\/(auth|sync|vehicles|team)/, LONG_NAMES);
  await app.open('owner');
  await visitLists(tour, 'long-content');
  for (const [tabName, screenName] of Object.entries({Orders: 'OrderDetail', Routes: 'RouteDetail'})) {
    await tour.openTab(tabName);
    await app.pressButton(new RegExp(LONG_NAMES[COMPANIES.beverageWholesaler.name]));
    await tour.visitScreen(screenName, 'long-content');
    await tour.goBack();
  }
  await startNavigation(tour, 'long-content');
  await arriveAtStop(tour);
  await tour.visitScreen('StopDetail', 'long-content');
});
