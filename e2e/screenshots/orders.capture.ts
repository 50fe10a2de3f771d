import {randomUUID} from 'node:crypto';
import {COMPANIES} from '../../server/dev/sample-region/landmarks';
import {buildScan, buildScanField} from '../../test/factories/scan';
import {test} from './fixtures';
import {createErrorResponse, rewriteResponses} from './interception';
import {
  openOrder,
  openWithoutRoutes,
  visitMissingState,
  visitRequestStates,
  visitStorageFailure,
  visitTrialExpiry,
  visitWithText,
} from './steps';

const UNCERTAIN_SCAN = buildScan({fields: {weightKg: buildScanField(6400, 0.3)}, places: {pickup: null}});

async function pickFromGallery(tour, sampleName) {
  await tour.pressButton('invoiceScan.fromGallery');
  await tour.app.pressButton(sampleName);
}

async function openScanner(tour) {
  await openWithoutRoutes(tour);
  await tour.openTab('Orders');
  await tour.pressButton('order.scan');
}

test('orders', async ({app, page, tour}) => {
  await rewriteResponses(page, '**/api/sync', {'"sourceScanId":null': `"sourceScanId":"${randomUUID()}"`});
  await app.open('owner');
  await openOrder(tour, COMPANIES.metalWorks.name);
  await tour.visitScreen('OrderDetail', 'failed');
  await tour.pressButton('orders.detail.addToRoute');
  await page.getByRole('heading', {name: tour.getLabel('orders.detail.addToRoute')}).waitFor();
  await tour.visitScreen('OrderDetail', 'route-sheet');
  await tour.closeOverlay();
  await visitRequestStates(tour, 'OrderDetail', {
    path: '/scans/.+',
    prefix: 'scan-',
    sendRequest: () => tour.pressButton('invoiceScan.viewScan'),
  });
  await tour.closeOverlay();
  await visitMissingState(tour, 'OrderDetail', 'orders', 'orders.detail.missing');
  await tour.pressButton('common.edit');
  await tour.fillField('orderForm.weight', '1500');
  await visitStorageFailure(tour, 'OrderEditor', 'common.save');
  await tour.goBack();
  await visitWithText(tour, 'common.discard.title', 'OrderEditor', 'discard-sheet');
  await tour.pressButton('common.discard.confirm');
  await tour.goBack();

  await tour.fillField('orders.searchLabel', 'Rotterdam');
  await visitWithText(tour, 'orders.noMatches.title', 'Orders', 'no-matches');
  await tour.pressButton('orders.closeSearch');
  await tour.pressButton('orders.add');
  await tour.visitScreen('OrderEditor', 'empty');
});

test('orders of a team with an archive', async ({page, tour}) => {
  await rewriteResponses(page, '**/api/auth/*', {
    '"subscriptionState":"trial"': '"subscriptionState":"active"',
  });
  await openWithoutRoutes(tour);
  await tour.openTab('Orders');
  await tour.pressButton('orders.search');
  await tour.fillField('orders.searchLabel', 'Rotterdam');
  await visitWithText(tour, 'archive.search', 'Orders', 'archive-search');
});

test('invoice scan without access', async ({app, page, tour}) => {
  await page.clock.install();
  await openScanner(tour);
  await app.setSimulatorState({isOffline: true});
  await visitWithText(tour, 'errors.needs_connection', 'InvoiceScan', 'offline');
  await app.setSimulatorState({isOffline: false, deniedPermissions: ['camera']});
  await tour.pressButton('camera.takePhoto');
  await visitWithText(tour, 'camera.denied', 'InvoiceScan', 'permission-denied');
  await tour.pressButton('common.openSettings');
  await visitWithText(tour, 'camera.documentHint', 'InvoiceScan', 'camera');
  await tour.pressButton('common.close');
  await visitTrialExpiry(tour, 'InvoiceScan');
});

test('invoice scan from the gallery', async ({page, tour}) => {
  await openScanner(tour);
  await visitRequestStates(tour, 'InvoiceScan', {
    path: '/scans',
    prefix: 'upload-',
    sendRequest: () => pickFromGallery(tour, 'Lieferschein'),
  });
  await tour.pressButton('common.cancel');

  await page.route('**/api/scans', route => route.fulfill(createErrorResponse('scan_unreadable', 422)));
  await pickFromGallery(tour, 'Blurred');
  await visitWithText(tour, 'invoiceScan.unreadableTitle', 'InvoiceScan', 'unreadable');

  await page.route('**/api/scans', route => route.fulfill({json: UNCERTAIN_SCAN}));
  await pickFromGallery(tour, 'Invoice');
  await visitWithText(tour, 'invoiceScan.highlightCount', 'InvoiceScan', 'uncertain');
  await tour.pressButton('invoiceScan.viewScan');
  await visitWithText(tour, 'invoiceScan.document', 'InvoiceScan', 'viewer');
});
