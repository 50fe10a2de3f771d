import {expect, test} from './support/fixtures';

test('a vehicle that a dispatcher adds is listed for a driver', async ({app}) => {
  await app.open('dispatcher');
  await app.openTab('More');
  await app.pressButton(/^Vehicles/);
  await app.pressButton('New vehicle');
  await app.selectOption('Rigid 18 t');
  await app.fillField('Name', 'Atego 1830');
  await app.fillField('Height', '3,65');
  await app.pressButton('Save');
  await expect(app.getText('Atego 1830')).toBeVisible();

  await app.open('driver');
  await app.openTab('More');
  await app.pressButton(/^Vehicles/);

  await expect(app.getText('Truck · 3.65 m · 18 t')).toBeVisible();
});
