import {drawSignature} from '../support/delivery';
import {visitFromRow} from './accountScreens';
import {PAINT_ORDER} from './tourOrders';

async function arriveAtStop(tour) {
  await tour.page.getByRole('button', {expanded: false}).click();
  await tour.pressButton('navigation.arriveManually');
}

async function scanPaintBarcodes(tour, stateName) {
  await tour.pressButton('checklist.scan');
  await tour.waitForText('scanner.hint');
  await tour.app.setSimulatorState({barcodesInView: PAINT_ORDER.barcodes});
  await tour.waitForText('scanner.matched');
  await tour.visitScreen('StopDetail', stateName);
  await tour.pressButton('common.done');
}

async function askAssistant(tour) {
  await tour.openTab('Assistant');
  await tour.fillField('assistant.question', 'AdBlue');
  await tour.pressButton('assistant.send');
  await tour.waitForText('assistant.legalNote');
  await tour.visitScreen('Assistant');
}

async function startDriving(tour) {
  await tour.openTab('Today');
  await tour.visitScreen('Today');
  await tour.pressButton('today.startNavigation');
  await tour.page.getByLabel(tour.getLabel('navigation.speedLimit')).waitFor();
  await tour.app.setSimulatorState({isPaused: true});
  await tour.visitScreen('Navigation');
  await visitFromRow(tour, 'navigation.fuel', 'FuelStations');
}

async function pickUpPaint(tour) {
  await arriveAtStop(tour);
  await tour.visitScreen('StopDetail', 'pickup');
  await scanPaintBarcodes(tour, 'pickup-scanner');
  await tour.pressButton('stopDetail.complete.pickup');
}

async function deliverPaint(tour) {
  await arriveAtStop(tour);
  await scanPaintBarcodes(tour, 'delivery-scanner');
  await tour.visitScreen('StopDetail', 'delivery');
  await tour.pressButton('stopDetail.complete.delivery');
  await tour.pressButton('pod.confirm');
  await tour.visitScreen('PodCapture', 'invalid');

  await drawSignature(tour.page, tour.getLabel('pod.signaturePad'));
  await tour.fillField('pod.signedBy', 'K. Brandt');
  await tour.pressButton('pod.addPhoto');
  await tour.pressButton('camera.takePhoto');
  await tour.page.getByRole('button', {name: tour.getLabel('pod.removePhoto')}).waitFor();
  await tour.visitScreen('PodCapture');
  await tour.pressButton('pod.confirm');
}

async function failTimberPickup(tour) {
  await arriveAtStop(tour);
  await tour.pressButton('stop.statuses.failed');
  await tour.selectOption('stop.failReasons.nobody_present');
  await tour.visitScreen('StopFailure');
  await tour.pressButton('stopFailure.confirm');
}

async function reviewDay(tour) {
  await tour.visitScreen('DaySummary');
  await tour.app.pressButton(new RegExp(PAINT_ORDER.customer));
  await tour.visitScreen('StopDetail', 'done');
  await visitFromRow(tour, 'pod.title', 'PodDetail');
  await tour.goBack();
  await tour.pressButton('common.done');
}

/** Drives the route of `visitPlanningScreens` to its end. */
export async function visitDrivingScreens(tour) {
  await askAssistant(tour);
  await startDriving(tour);
  await pickUpPaint(tour);
  await deliverPaint(tour);
  await failTimberPickup(tour);
  await reviewDay(tour);
}
