import {COMPANIES} from '../server/dev/sample-region/landmarks';
import {arriveAtStop, scanBarcodes, signPod, takePhoto} from './support/delivery';
import {expect, test} from './support/fixtures';

const PAINT_BARCODES = ['00340123450000000017', '00340123450000000024'];
const GEARBOX_BARCODE = 'HM-2027-0113';

async function openNextStop(app, page, role, startLabel) {
  await app.open(role);
  await app.pressButton(startLabel);
  await arriveAtStop(app, page);
}

/** The dispatcher's own route has one delivery left. */
const openLastDelivery = (app, page) => openNextStop(app, page, 'dispatcher', 'Continue navigation');

async function deliverWithProof(app, page, barcodes) {
  await scanBarcodes(app, barcodes);
  await app.pressButton('Deliver');
  await signPod(app, page, 'Zofia Żak');
  await takePhoto(app, page);
  await app.pressButton('Confirm delivery');
}

test('acceptance check 11, Barcode match: scanning the expected code ticks its item', async ({app, page}) => {
  await openLastDelivery(app, page);
  const item = page.getByRole('checkbox', {name: GEARBOX_BARCODE});
  await expect(item).not.toBeChecked();

  await scanBarcodes(app, [GEARBOX_BARCODE]);

  await expect(item).toBeChecked();
});

test('acceptance check 7, Offline POD: the stop is done, and the POD syncs within 30 s of reconnecting', async ({
  app,
  page,
}) => {
  await openLastDelivery(app, page);
  await app.setSimulatorState({isOffline: true});

  await deliverWithProof(app, page, [GEARBOX_BARCODE]);
  await app.pressButton(/Delivery.*Done/);
  await expect(app.getText('Not synced yet')).toBeVisible();

  await app.setSimulatorState({isOffline: false});
  await expect(app.getText(/^Synced$/)).toBeVisible({timeout: 30_000});
});

test('a driver completes a day, and the dispatcher sees the signature and the photo', async ({app, page}) => {
  await openNextStop(app, page, 'driver', 'Start navigation');
  for (const barcodes of [PAINT_BARCODES, ['SL-48211']]) {
    await scanBarcodes(app, barcodes);
    await app.pressButton('Picked up');
    await arriveAtStop(app, page);
  }
  await deliverWithProof(app, page, PAINT_BARCODES);
  await arriveAtStop(app, page);
  await app.pressButton('Failed');
  await app.selectOption('Nobody there');
  await app.pressButton('Mark as failed');
  await expect(app.getText('Route completed')).toBeVisible();
  await expect(app.getText('The office has everything.')).toBeVisible();

  await app.open('dispatcher');
  await app.openTab('Orders');
  await app.selectOption(/^Delivered/);
  await app.pressButton(new RegExp(COMPANIES.paintFactory.name));
  await app.pressButton(/^Proof of delivery.*Zofia Żak/);

  await expect(page.getByRole('img', {name: 'Signature'}).locator('path')).toHaveAttribute('d', /^M.*Q/);
  await expect(page.getByRole('button', {name: 'Photo 1'}).locator('img')).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});
