import {COMPANIES, DEPOT} from '../../server/dev/sample-region/landmarks';
import {buildScan} from '../../test/factories/scan';
import {createOrders} from '../support/planning';
import {NEW_USER} from '../support/signUp';
import {visitFromRow} from './accountScreens';
import {PAINT_ORDER, TIMBER_ORDER} from './tourOrders';

async function choosePlace(tour, screenName, {name}) {
  await tour.fillField('place.searchLabel', name);
  await tour.waitForText('place.results');
  await tour.visitScreen(screenName, 'address-search');
  await tour.app.pressButton(new RegExp(`^${name}`));
}

async function addVehicle(tour) {
  await tour.openTab('More');
  await tour.pressRow('vehicles.title');
  await tour.pressButton('vehicle.add');
  await tour.selectOption('vehicles.presets.semiTrailer');
  await tour.fillField('vehicles.fields.name', 'Actros 1845');
  await tour.visitScreen('VehicleEditor');
  await tour.page.getByRole('switch', {name: tour.getLabel('vehicles.fields.hazmatCapable')}).click();
  await tour.pressButton('common.save');
  await tour.visitScreen('Vehicles');
  await tour.goBack();
}

async function downloadOrders(tour) {
  await createOrders(tour.page.request, [PAINT_ORDER, TIMBER_ORDER], NEW_USER);
  await tour.pressRow('sync.title');
  await tour.pressButton('sync.syncNow');
  await tour.visitScreen('SyncStatus');
  await tour.goBack();
}

async function visitOrderScreens(tour) {
  await tour.openTab('Orders');
  await tour.waitForText('orders.planDrafts');
  await tour.visitScreen('Orders');
  await tour.app.pressButton(new RegExp(PAINT_ORDER.customer));
  await tour.visitScreen('OrderDetail');
  await tour.pressButton('common.edit');
  await tour.visitScreen('OrderEditor');
  await tour.goBack();
  await tour.goBack();

  await tour.pressButton('orders.add');
  await tour.pressButton('common.save');
  await tour.visitScreen('OrderEditor', 'invalid');
  await tour.goBack();
}

async function scanInvoice(tour) {
  // Text recognition takes seconds, and invoiceScan.test.ts covers it.
  await tour.page.route('**/api/scans', route => route.fulfill({json: buildScan()}), {times: 1});
  await tour.pressButton('order.scan');
  await tour.visitScreen('InvoiceScan');
  await tour.pressButton('camera.takePhoto');
  await tour.waitForText('camera.documentHint');
  await tour.pressButton('camera.takePhoto');
  await tour.waitForText('invoiceScan.reviewTitle');
  await tour.visitScreen('InvoiceScan', 'review');
  await tour.goBack();
  await tour.pressButton('common.discard.confirm');
}

async function planRoute(tour) {
  await tour.pressButton('orders.planDrafts');
  await tour.pressButton('routePreview.changeStart');
  await choosePlace(tour, 'RoutePlanner', DEPOT);
  await tour.waitForText('routeFigures.distance');
  await tour.visitScreen('RoutePlanner');
  await visitFromRow(tour, 'costSummary.title', 'CostSummary');

  await tour.pressButton('planner.options.title');
  await tour.waitForText('planner.options.returnToStart');
  await tour.visitScreen('RoutePlanner', 'options');
  await tour.closeOverlay();
  await tour.pressButton('common.save');
  await tour.waitForText('route.statuses.assigned');
  await tour.waitForText('routeFigures.distance');
  await tour.visitScreen('RouteDetail');
  await tour.goBack();
  await tour.openTab('Routes');
  await tour.visitScreen('Routes');
}

async function previewOwnRoute(tour) {
  await tour.openTab('Today');
  await tour.pressButton('today.createRoute');
  await choosePlace(tour, 'RoutePreview', COMPANIES.brewery);
  await tour.waitForText('routePreview.hazards');
  await tour.visitScreen('RoutePreview');
  await tour.goBack();
}

/** Starts in an empty team, and ends with a hazmat route that is assigned to its owner. */
export async function visitPlanningScreens(tour) {
  await addVehicle(tour);
  await downloadOrders(tour);
  await previewOwnRoute(tour);
  await visitOrderScreens(tour);
  await scanInvoice(tour);
  await planRoute(tour);
}
