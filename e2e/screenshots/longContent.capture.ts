import {COMPANIES} from '../../server/dev/sample-region/landmarks';
import {visitFromRow} from '../tour/accountScreens';
import {test} from './fixtures';
import {rewriteResponses} from './interception';
import {
  openLastDelivery,
  openOrder,
  openRoute,
  startNavigation,
  visitLandscape,
  visitLists,
  visitWithText,
} from './steps';

const WHOLESALER = 'Vereinigte Getränke- und Mineralbrunnen Oberbayern Süd GmbH & Co. KG';
const FACTORY = 'Hollrieder Sondermaschinen-, Getriebe- und Anlagenbau Aktiengesellschaft';
const BREWERY = 'Privatbrauerei und Mälzerei der Benediktinerabtei Sankt Florach';
const PERSON = 'Anna-Katharina Berger-Wiśniewska von Hohenstein';
const NOTES = 'Report to the gate house, wear a safety vest, and wait for the shift leader. '.repeat(3);
const BARCODES = Array.from({length: 12}, (_value, index) => `HM-2027-0113-PALLET-${1000 + index}`);
const CHAT_MESSAGES = [
  {exchangeId: 'long', role: 'user', text: NOTES},
  {
    exchangeId: 'long',
    role: 'assistant',
    text: `# ${WHOLESALER}\n- ${NOTES}\n[§] ${FACTORY}\n[!] ${BREWERY}\n`,
  },
];

const LONG_TEXTS = {
  [COMPANIES.beverageWholesaler.name]: WHOLESALER,
  [COMPANIES.machineFactory.name]: FACTORY,
  [COMPANIES.furnitureFactory.name]: 'Süddeutsche Polstermöbel- und Einbauküchenwerke Tannfeld',
  [COMPANIES.brewery.name]: BREWERY,
  'Actros 1845': 'Mercedes-Benz Actros 1845 LS ERL-BT 1845',
  'Berger Transporte': 'Berger & Töchter Internationale Spedition und Logistik GmbH',
  'Anna Berger': PERSON,
  '"messages":[]': `"messages":${JSON.stringify(CHAT_MESSAGES)}`,
  Autohof: 'Euro-Rastpark und Truckcenter an der Autobahn',
  'Spare gearbox.': NOTES,
  '["HM-2027-0113"]': JSON.stringify(BARCODES),
  '"roadName":"': '"roadName":"Bürgermeister-Doktor-Maximilian-',
};

test.beforeEach(({page}) =>
  rewriteResponses(page, /\/api\/(auth|sync|vehicles|team|geocode|fuel|route|chat)/, LONG_TEXTS),
);

test('long content in the office', async ({app, tour}) => {
  await app.open('owner');
  await visitLists(tour, 'long-content');
  await tour.pressRow('settings.title');
  await visitWithText(tour, 'about.version', 'Settings', 'long-content');
  await tour.goBack();
  await tour.pressRow('team.title');
  await visitFromRow(tour, 'team.delete.action', 'DeleteTeam', 'long-content');
  await tour.goBack();

  await openOrder(tour, FACTORY);
  await tour.visitScreen('OrderDetail', 'long-content');
  await visitWithText(tour, 'common.showMore', 'OrderDetail', 'barcode-list');
  await tour.pressButton('common.edit');
  await tour.visitScreen('OrderEditor', 'long-content');
  await visitWithText(tour, 'common.showMore', 'OrderEditor', 'barcode-list');
  await tour.goBack();
  await tour.goBack();

  await openRoute(tour, WHOLESALER);
  await tour.visitScreen('RouteDetail', 'long-content');
  await visitFromRow(tour, 'costSummary.title', 'CostSummary', 'long-content');
  await tour.pressButton('routes.detail.edit');
  await visitWithText(tour, 'routeFigures.distance', 'RoutePlanner', 'long-content');
});

test('long content on the road', async ({app, page, tour}) => {
  await app.open('owner');
  await tour.pressButton('today.createRoute');
  await tour.fillField('place.searchLabel', COMPANIES.brewery.name);
  await app.pressButton(new RegExp(`^${BREWERY}`));
  await tour.waitForText('routePreview.hazards');
  await tour.visitScreen('RoutePreview', 'long-content');
  await tour.goBack();

  await startNavigation(tour);
  await page.getByLabel(tour.getLabel('navigation.speedLimit')).waitFor();
  await tour.visitScreen('Navigation', 'long-content');
  await visitLandscape(tour, 'Navigation', 'landscape-long-content');
  await visitFromRow(tour, 'navigation.fuel', 'FuelStations', 'long-content');
});

test('long content at a stop', async ({app, tour}) => {
  await openLastDelivery(tour, FACTORY);
  await tour.visitScreen('StopDetail', 'long-content');
  await visitWithText(tour, 'common.showMore', 'StopDetail', 'barcode-list');
  await tour.pressButton('stopDetail.complete.delivery');
  await tour.pressButton('stopDetail.unscanned.confirm');
  await tour.pressButton('pod.addPhoto');
  await tour.page.getByRole('button', {name: tour.getLabel('camera.takePhoto')}).waitFor();
  await tour.visitScreen('PodCapture', 'camera');
  await tour.pressButton('camera.takePhoto');
  await tour.page.getByRole('button', {name: tour.getLabel('pod.removePhoto')}).waitFor();
  await tour.fillField('pod.signedBy', PERSON);
  await tour.fillField('pod.remarks', NOTES);
  await tour.visitScreen('PodCapture', 'long-content');
  await app.setSimulatorState({isOffline: true});
  await tour.pressButton('pod.confirm');
  await tour.visitScreen('DaySummary', 'long-content');
  await visitFromRow(tour, 'sync.badgeLabel', 'SyncStatus', 'long-content');
  await app.pressButton(new RegExp(FACTORY));
  await visitFromRow(tour, 'pod.title', 'PodDetail', 'long-content');
});
