import {readFileSync} from 'node:fs';
import {COMPANIES} from '../server/dev/sample-region/landmarks';
import {expect, test} from './support/fixtures';

const TEST_LOGINS = JSON.parse(readFileSync(new URL('../dev/test-logins.json', import.meta.url), 'utf8'));

async function readRemainingKm(app) {
  return Number(/([\d.]+)\skm/.exec(await app.getText(/min · [\d.]+\skm · /).textContent())[1]);
}

async function waitForReportedEtas(page) {
  const findReport = request =>
    request.url().endsWith('/sync') &&
    request.postDataJSON().mutations.find(({type}) => type === 'reportEtas');
  return findReport(await page.waitForRequest(findReport)).etas;
}

test('a driver signs in and is guided to the first stop', async ({app, page}) => {
  const {email, password} = TEST_LOGINS.find(({role}) => role === 'driver');
  await app.open();
  await app.fillField('E-mail', email);
  await app.fillField('Password', password);
  await app.pressButton('Sign in');
  await app.setSimulatorState({speedFactor: 20});
  await app.pressButton('Start navigation');
  await expect(page.getByRole('button', {name: 'Arrived'})).toBeVisible({timeout: 180_000});

  const syncResponse = page.waitForResponse(response => response.request().postData()?.includes('"arrived"'));
  await app.pressButton('Arrived');

  const {changes} = await (await syncResponse).json();
  expect(changes.routes.updated[0]).toMatchObject({
    status: 'active',
    stops: [{name: COMPANIES.paintFactory.name, status: 'arrived'}, {}, {}, {}],
  });
});

test('acceptance check 8, GPS loss: the badge appears and the position keeps advancing', async ({app}) => {
  await app.open('driver');
  await app.pressButton('Start navigation');
  await expect(app.getText(/^[2-9]\dkm\/h$/)).toBeVisible();

  await app.setSimulatorState({isGpsLost: true, speedFactor: 10});

  await expect(app.getText('Sensor estimate')).toBeVisible();
  const remainingKm = await readRemainingKm(app);
  await expect.poll(() => readRemainingKm(app)).toBeLessThan(remainingKm - 0.15);
});

test('acceptance check 9, late window: navigation shows an ETA of 10:20 as late', async ({app, page}) => {
  await app.open('driver');
  await expect(app.getText('Start navigation')).toBeVisible();
  await app.setSimulatorState({isPaused: true});
  const reportedEtas = waitForReportedEtas(page);
  await app.pressButton('Start navigation');
  // The window of the second stop ends at 10:00. A reported ETA is rounded up by less than a minute.
  const delayMs = Date.parse('2027-01-12T10:20+01:00') - Date.parse((await reportedEtas)[1].eta);

  await page.evaluate(
    addedMs => globalThis.simulatorStore.setState(state => ({clockOffsetMs: state.clockOffsetMs + addedMs})),
    delayMs,
  );
  await page.getByRole('button', {name: COMPANIES.paintFactory.name, expanded: false}).click();

  await expect(app.getText(/8:00–10:00\s*10:(2[01])\s*\1\smin late/)).toBeVisible();
});
