import {expect} from '@playwright/test';

/** Opens Stop Detail from Navigation by manual arrival. */
export async function arriveAtStop(app, page) {
  await page.getByRole('button', {expanded: false}).click();
  await app.pressButton('I am at this stop');
  await expect(app.getText(/^Stop \d of \d$/)).toBeVisible();
}

export async function scanBarcodes(app, barcodes) {
  await app.pressButton('Scan barcode');
  await expect(app.getText('Hold a barcode in the frame')).toBeVisible();
  await app.setSimulatorState({barcodesInView: barcodes});
  await expect(app.getText(new RegExp(`^${barcodes.length} of \\d scanned`))).toBeVisible();
  await app.pressButton('Done');
}

export async function drawSignature(page, padLabel) {
  const {x, y} = await page.getByLabel(padLabel).boundingBox();
  await page.mouse.move(x + 40, y + 120);
  await page.mouse.down();
  for (const offset of [70, 120, 170, 220]) {
    await page.mouse.move(x + offset + 20, y + 30, {steps: 2});
    await page.mouse.move(x + offset, y + 120, {steps: 2});
  }
  await page.mouse.up();
}

export async function signPod(app, page, signerName) {
  await drawSignature(page, 'Signature pad');
  await app.fillField('Signed by', signerName);
}

export async function takePhoto(app, page) {
  await app.pressButton('Add photo');
  await app.pressButton('Take photo');
  await expect(page.getByRole('button', {name: 'Take photo'})).toBeHidden();
}
