import {COMPANIES, DEPOT} from '../server/dev/sample-region/landmarks';
import {expect, test} from './support/fixtures';

const CUSTOMER = 'Kowalski Meble';

async function openOrders(app, role) {
  await app.open(role);
  await app.openTab('Orders');
  await expect(app.getText(/^All \d+$/)).toBeVisible();
}

async function chooseAddress(app, fieldLabel, {address}) {
  const [street] = address.split(', ');
  await app.pressButton(new RegExp(`^${fieldLabel}`));
  await app.fillField('Address, company or postcode', address);
  await app.pressButton(new RegExp(`^${street}\\b`));
}

async function fillNewOrder(app) {
  await app.pressButton('Add');
  await app.fillField('Customer', CUSTOMER);
  await app.fillField('Weight', '6.400');
  await chooseAddress(app, 'Pickup address', DEPOT);
  await chooseAddress(app, 'Delivery address', Object.values(COMPANIES)[0]);
}

async function setPickupTime(app, page, label, localTime) {
  await page
    .getByRole('group', {name: 'Pickup'})
    .getByRole('button', {name: `${label}: Any time`})
    .click();
  const input = page.locator('input[type=datetime-local]');
  await input.fill(localTime);
  await app.pressButton('Done');
  await input.waitFor({state: 'detached'});
}

test('acceptance check 2, window validation: an end before the start shows an inline error and saves nothing', async ({
  app,
  page,
}) => {
  await openOrders(app, 'dispatcher');
  await fillNewOrder(app);
  await setPickupTime(app, page, 'From', '2027-01-12T10:00');
  await setPickupTime(app, page, 'Until', '2027-01-12T09:00');
  await app.fillField('Notes', 'Scrolls the window out of view');

  await app.pressButton('Save');

  await expect(app.getText('The window must end after it starts.')).toBeInViewport();
  await app.pressButton('Back');
  await app.pressButton('Discard');
  await app.pressButton('Search orders');
  await app.fillField('Customer, address or barcode', CUSTOMER);
  await expect(app.getText('No matching orders')).toBeVisible();
});

test('an order saved offline reaches the team after reconnecting', async ({app}) => {
  await openOrders(app, 'dispatcher');
  await fillNewOrder(app);
  await app.setSimulatorState({isOffline: true});
  await app.pressButton('Save');
  await expect(app.getText('1 waiting')).toBeVisible();
  await expect(app.getText(CUSTOMER)).toBeVisible();

  await app.setSimulatorState({isOffline: false});

  await expect(app.getText(/^Synced$/)).toBeVisible();
  await openOrders(app, 'owner');
  await expect(app.getText(CUSTOMER)).toBeVisible();
});

test('a swipe deletes a draft, and Undo restores it', async ({app, page}) => {
  await openOrders(app, 'dispatcher');
  await app.selectOption(/^Draft/);
  const cards = page.getByTestId('order-card');
  const draftCount = Number((await app.getText(/^Draft \d+$/).innerText()).replace('Draft', ''));
  await cards.first().hover();
  const {x, y, width} = await cards.first().boundingBox();

  await page.mouse.move(x + width - 8, y + 24);
  await page.mouse.down();
  await page.mouse.move(x + 8, y + 24, {steps: 10});
  await page.mouse.up();

  await expect(cards).toHaveCount(draftCount - 1);
  await app.pressButton('Undo');
  await expect(cards.filter({visible: true})).toHaveCount(draftCount);
});
