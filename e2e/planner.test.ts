import {projectOntoSegment} from '../domain/geometry';
import {decodePolyline} from '../domain/polyline';
import {COMPANIES, RESTRICTIONS} from '../server/dev/sample-region/landmarks';
import {PAINT_HAZMAT} from '../test/factories/order';
import {expect, test} from './support/fixtures';
import {addOrdersToRoute, buildTrip, createOrders, planRoute} from './support/planning';

const {brewery, coldStore, furnitureFactory, paintFactory, paperMill} = COMPANIES;
const MAX_ON_ROAD_DISTANCE_M = 30;

/** Serving these one after the other drives between the two towns three times. */
function buildParallelTrips() {
  return [
    buildTrip('Alpha Paints', paintFactory, furnitureFactory),
    buildTrip('Beta Paper', paperMill, coldStore),
  ];
}

async function listUsedTunnels(previewResponse) {
  const points = decodePolyline((await previewResponse.json()).plan.directions.polyline);
  const isOnRoute = point =>
    points
      .slice(1)
      .some((end, index) => projectOntoSegment(point, points[index], end).distanceM < MAX_ON_ROAD_DISTANCE_M);
  return ['tunnelD', 'tunnelE'].filter(name => isOnRoute(RESTRICTIONS[name].middle));
}

async function dragStop(page, fromIndex, toIndex) {
  const handles = page.getByTestId('drag-handle');
  // Notices above the stops can push them out of view.
  await handles.last().hover();
  const target = await handles.nth(toIndex).boundingBox();
  await handles.nth(fromIndex).hover();
  await page.mouse.down();
  await expect(page.getByTestId('dragged-stop')).toBeVisible();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, {steps: 15});
  await page.mouse.up();
}

test('acceptance check 3, hazmat vehicle check: Save is blocked with the name of the vehicle', async ({
  app,
  page,
  request,
}) => {
  const orders = [buildTrip('Alpha Paints', paintFactory, paperMill, {...PAINT_HAZMAT, weightKg: 200})];
  await createOrders(request, orders);
  await planRoute({app, page}, orders);
  await app.pressButton(/^Vehicle/);
  await app.selectOption(/Sprinter 317/);

  await app.pressButton('Save');

  await expect(page.getByRole('status')).toHaveText(/Sprinter 317 cannot carry dangerous goods/);
  await app.pressButton('Back');
  await app.pressButton('Discard');
  await expect(page.getByRole('radio', {name: 'Draft 0'})).toBeVisible();
});

test('acceptance check 4, tunnel exclusion: code D avoids the D and E tunnels that the trip otherwise uses', async ({
  app,
  page,
  request,
}) => {
  const plainOrder = buildTrip('Beta Paper', brewery, RESTRICTIONS.tunnelD.after);
  const hazmatOrder = buildTrip('Alpha Paints', brewery, RESTRICTIONS.tunnelD.after, PAINT_HAZMAT);
  await createOrders(request, [plainOrder, hazmatOrder]);
  const plainResponse = page.waitForResponse('**/plans/preview');
  await planRoute({app, page}, [plainOrder]);
  expect(await listUsedTunnels(await plainResponse)).toEqual(['tunnelD', 'tunnelE']);
  await app.pressButton(/Beta Paper/);
  await app.pressButton('Remove order from route');

  const pendingResponse = page.waitForResponse('**/plans/preview');
  await addOrdersToRoute({app, page}, [hazmatOrder]);

  const hazmatResponse = await pendingResponse;
  expect(hazmatResponse.request().postDataJSON().orders).toMatchObject([{tunnelCode: 'D'}]);
  expect(await listUsedTunnels(hazmatResponse)).toEqual([]);
});

test('acceptance check 9, late window: the planner shows an ETA of 10:20 as late for 10:00', async ({
  app,
  page,
  request,
}) => {
  // Loading lasts from 9:50 to 10:20, and the delivery is on the same site.
  const pickup = {...paintFactory, windowStart: '2027-01-12T08:50:00.000Z', serviceMin: 30};
  const orders = [
    buildTrip('Alpha Paints', pickup, {...paintFactory, windowEnd: '2027-01-12T09:00:00.000Z'}),
  ];
  await createOrders(request, orders);

  await planRoute({app, page}, orders);

  await expect(app.getText('Stop 2 misses its window by 20 min')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Delivery · by 10:00 10:20 20 min late'})).toBeVisible();
});

test('an optimised and assigned route reaches the driver in its new sequence', async ({
  app,
  page,
  request,
}) => {
  const orders = buildParallelTrips();
  await createOrders(request, orders);
  await planRoute({app, page}, orders);

  await app.pressButton('Optimise');
  await expect(app.getText(/€[\d.]+ saved/)).toBeVisible();
  await app.pressButton('Assign');
  await app.selectOption(/Marek/);
  await expect(app.getText('Route assigned to Marek Wiśniewski')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Sync status: Synced'})).toBeVisible();

  await app.open('driver');
  await app.openTab('Routes');
  await app.pressButton(/Alpha Paints/);
  await expect(page.getByRole('button', {name: /Pickup|Delivery/})).toHaveText([
    /Pickup/,
    /Pickup/,
    /Delivery/,
    /Delivery/,
  ]);
  await expect(page.getByRole('button', {name: 'Start navigation'})).toBeVisible();
});

test('a stop is reordered by dragging its handle', async ({app, page, request}) => {
  const orders = buildParallelTrips();
  await createOrders(request, orders);
  await planRoute({app, page}, orders);
  await expect(page.getByRole('button', {name: /^Cost summary/})).toBeEnabled();

  await dragStop(page, 2, 1);

  await expect(page.getByRole('button', {name: /Pickup|Delivery/})).toHaveText([
    /Pickup/,
    /Pickup/,
    /Delivery/,
    /Delivery/,
  ]);
});
