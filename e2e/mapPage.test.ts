import {encodePolyline} from '@domain/polyline';
import {buildMapVehicle} from '../test/factories/map';
import {expect, test as base} from './support/fixtures';
import {openMapPage} from './support/mapPage';

const BERLIN = {lat: 52.5, lon: 13.4};

// The `app` fixture fails a test on a console warning or on a request to another host.
const test = base.extend({map: async ({page, app: _app}, use) => use(await openMapPage(page))});

async function dragMap(page) {
  await page.mouse.move(250, 300);
  await page.mouse.down();
  await page.mouse.move(150, 300, {steps: 5});
  await page.mouse.up();
}

test('shows markup in a label as text', async ({map, page}) => {
  const text = '<img src=x onerror=alert(1)>';

  await map.setScene({markers: [{id: 'price', kind: 'label', text, ...BERLIN}]});

  await expect(page.getByText(text)).toBeVisible();
});

test('reports a press beside an alternative', async ({map, page}) => {
  await map.sendMessage({
    type: 'addPolyline',
    polylineId: 0,
    polyline: encodePolyline([BERLIN, {...BERLIN, lat: 52.6}]),
  });
  await map.setScene({lines: [{id: 'cheapest', kind: 'alternative', polylineId: 0}]});
  await map.waitUntilIdle();

  await page.mouse.click(page.viewportSize().width / 2 + 15, 300);

  await expect.poll(map.getEvents).toContainEqual({type: 'linePress', lineId: 'cheapest'});
});

test('reports the point under the centre pin after a drag', async ({map, page}) => {
  await map.setScene({camera: {mode: 'center', center: BERLIN}, hasCenterPin: true});
  await map.waitUntilIdle();

  await dragMap(page);

  await expect.poll(async () => (await map.getEvents()).at(-1).center?.lon).toBeGreaterThan(BERLIN.lon);
});

test('returns to the vehicle when following resumes after a drag', async ({map, page}) => {
  async function getVehicleOffsetX() {
    const {x, width} = await page.locator('.vehicle').boundingBox();
    return Math.abs(x + width / 2 - page.viewportSize().width / 2);
  }
  await page.emulateMedia({reducedMotion: 'no-preference'});
  await map.setScene({camera: {mode: 'follow'}});
  await map.sendMessage({type: 'setVehicle', vehicle: buildMapVehicle()});
  await map.waitUntilIdle();
  await dragMap(page);
  await expect.poll(map.getEvents).toContainEqual({type: 'userMove'});
  await expect.poll(getVehicleOffsetX).toBeGreaterThan(50);
  await map.setScene({camera: {mode: 'free'}});

  await map.setScene({camera: {mode: 'follow'}});

  await expect.poll(getVehicleOffsetX).toBeLessThan(1);
});
