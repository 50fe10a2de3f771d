import {COMPANIES} from '../server/dev/sample-region/landmarks';
import {expect, test} from './support/fixtures';

const {paintFactory, buildersMerchant} = COMPANIES;

async function scanSampleInvoice(app, page) {
  await app.pressButton('Scan');
  await app.pressButton('Take photo');
  await expect(app.getText('Fit the whole page in the frame')).toBeVisible();
  await app.pressButton('Take photo');
  await expect(page.getByRole('heading', {name: 'Check scanned order'})).toBeVisible();
}

function recordSavedOrders(page) {
  const savedOrders = [];
  page.on('request', request => {
    if (request.url().endsWith('/sync'))
      savedOrders.push(...request.postDataJSON().mutations.filter(({type}) => type === 'saveOrder'));
  });
  return savedOrders;
}

test.beforeEach(async ({app}) => {
  await app.open('dispatcher');
  await app.openTab('Orders');
});

test('acceptance check 6, invoice scan: a photo fills an editable order that is saved only on confirmation', async ({
  app,
  page,
}) => {
  const savedOrders = recordSavedOrders(page);
  const getField = name => page.getByRole('textbox', {name, exact: true});
  const getHighlight = name => getField(name).locator('..').getByLabel('Needs a look');

  await scanSampleInvoice(app, page);

  await expect(getField('Customer')).toHaveValue(paintFactory.name);
  await expect(getHighlight('Weight')).toBeVisible();
  await expect(getHighlight('UN number')).toBeVisible();
  await app.fillField('Weight', '6500');
  await expect(getHighlight('Weight')).toBeHidden();
  expect(savedOrders).toEqual([]);

  await app.pressButton('Confirm and save');

  await expect
    .poll(() => savedOrders[0]?.fields)
    .toMatchObject({
      weightKg: 6500,
      pickup: {
        address: expect.stringContaining(paintFactory.address),
        windowStart: '2027-01-13T07:00:00.000Z',
      },
      delivery: {
        address: expect.stringContaining(buildersMerchant.address),
        windowEnd: '2027-01-13T13:00:00.000Z',
      },
      unNumber: '1263',
      hazardClass: '3',
      tunnelCode: 'D',
      barcodes: ['20840184000175'],
    });
  await app.pressButton('View scan');
  await expect(page.getByRole('img', {name: 'Scanned document'}).first()).toBeVisible();
});

test('"Save and plan route" opens a costed route for the scanned order', async ({app, page}) => {
  await scanSampleInvoice(app, page);

  await app.pressButton('Save and plan route');

  await expect(app.getText(/^€\d+\.\d\d$/)).toBeVisible();
  await expect(app.getText(paintFactory.name)).toBeVisible();
});
