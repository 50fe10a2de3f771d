import {once} from 'node:events';
import {beforeEach, describe, expect, it, vi} from 'vitest';
import {buildCreateRoute, buildSaveOrder} from '../../../test/factories/mutation';
import {buildOrder} from '../../../test/factories/order';
import {buildRoute} from '../../../test/factories/route';
import {COMPANIES} from '../../dev/sample-region/landmarks';
import {deleteExpiredScans, UNCONFIRMED_SCAN_LIFETIME_MS} from '../../src/modules/scans/service';
import {createSyncMember, createSyncTeam} from '../support/syncTeam';
import {setUpTestServer} from '../support/testServer';
import {layOutPage} from './layOutPage';

const {paintFactory, brewery} = COMPANIES;
const DOCUMENT = `Ship from: ${paintFactory.name}, ${paintFactory.address}\nShip to: Bau AG, Kaiweg 8, 20457 Hamburg`;

const ocrEngine = {recognizeImage: vi.fn(), close: vi.fn()};
const server = setUpTestServer({region: 'sample', overrides: {ocrEngine}});

// The fake engine treats an upload as the text of a page.
beforeEach(() => {
  ocrEngine.recognizeImage
    .mockReset()
    .mockImplementation(async image => ({page: layOutPage(image.toString()), jpeg: image}));
});

const postScan = ({client}, text = DOCUMENT) =>
  client.post('/scans').attach('image', Buffer.from(text), 'page.jpg');

async function createScan(text, role = 'dispatcher') {
  const member = await createSyncMember(server, {role});
  const {body: scan} = await postScan(member, text).expect(200);
  return {member, scan, imagePath: `/scans/${scan.id}/image`};
}

describe('POST /scans', () => {
  it.each([
    [paintFactory.address, paintFactory],
    [`${paintFactory.address}, Germany`, paintFactory],
    [paintFactory.address.replace(', ', ', D-'), paintFactory],
    [brewery.address.replace(', ', ', AT '), brewery],
  ])('geocodes "%s"', async (address, {lat, lon, timeZone}) => {
    const {scan} = await createScan(`Ship from: ${address}`);

    expect(scan.places.pickup).toMatchObject({
      lat: expect.closeTo(lat, 2),
      lon: expect.closeTo(lon, 2),
      timeZone,
    });
  });

  it.each([
    ['outside the region', 'Kaiweg 8, 20457 Hamburg'],
    ['with an unknown house number', paintFactory.address.replace(/\d+,/, '987,')],
  ])('leaves an address %s for the user to choose', async (_description, address) => {
    const {scan} = await createScan(`Ship to: ${address}`);

    expect(scan).toMatchObject({fields: {deliveryAddress: {value: address}}, places: {delivery: null}});
  });

  it('creates no order', async () => {
    const {member} = await createScan();

    expect((await member.postSync()).changes.orders.updated).toEqual([]);
  });

  it('refuses a page without any order field', async () => {
    const {body} = await postScan(await server.createMember(), 'Happy birthday').expect(422);

    expect(body.code).toBe('scan_unreadable');
  });

  it('refuses a file above the size limit', async () => {
    const {body} = await postScan(await server.createMember(), 'x'.repeat(12 * 1024 * 1024 + 1)).expect(413);

    expect(body.code).toBe('payload_too_large');
  });

  it('cancels recognition when the client disconnects', async () => {
    const request = postScan(await server.createMember());
    ocrEngine.recognizeImage.mockImplementation(async (image, signal) => {
      request.abort();
      await once(signal, 'abort');
      return {page: layOutPage(''), jpeg: image};
    });

    request.end(() => undefined);

    await vi.waitFor(() => expect(ocrEngine.recognizeImage).toHaveResolved(), {timeout: 30_000});
  });
});

describe('GET /scans/{scanId}/image', () => {
  it('returns the photo to the driver who scanned it', async () => {
    const {member, imagePath} = await createScan(DOCUMENT, 'driver');

    const {body} = await member.client.get(imagePath).expect('Content-Type', 'image/jpeg');

    expect(body.toString()).toBe(DOCUMENT);
  });

  it("returns a driver's photo to a dispatcher", async () => {
    const {member, imagePath} = await createScan(DOCUMENT, 'driver');
    const dispatcher = await server.createMember({role: 'dispatcher', team: member.team});

    await dispatcher.client.get(imagePath).expect(200);
  });

  it("returns the photo to the driver of the order's route", async () => {
    const {dispatcher, driver, vehicle} = await createSyncTeam(server);
    const {body: scan} = await postScan(dispatcher);
    const order = buildOrder({sourceScanId: scan.id});
    const route = buildRoute({orders: [order], vehicle, driverId: driver.user.id});
    await dispatcher.applyMutations(buildSaveOrder(order), buildCreateRoute(route));

    await driver.client.get(`/scans/${scan.id}/image`).expect(200);
  });

  it('hides the photo from a driver who cannot see its order', async () => {
    const {member, scan, imagePath} = await createScan();
    await member.applyMutations(buildSaveOrder(buildOrder({sourceScanId: scan.id})));
    const driver = await server.createMember({role: 'driver', team: member.team});

    await driver.client.get(imagePath).expect(404);
  });

  it("hides a colleague's photo from a driver whose own order refers to it", async () => {
    const {member, scan, imagePath} = await createScan();
    const driver = await createSyncMember(server, {role: 'driver', team: member.team});
    await driver.applyMutations(buildSaveOrder(buildOrder({sourceScanId: scan.id})));

    await driver.client.get(imagePath).expect(404);
  });

  it('hides the photo from another team', async () => {
    const {imagePath} = await createScan();

    await (await server.createMember()).client.get(imagePath).expect(404);
  });
});

describe('expiry', () => {
  async function deleteScansAfter(durationMs) {
    server.clock.advanceBy(durationMs);
    await deleteExpiredScans(server.dependencies);
  }

  it('keeps an unconfirmed scan during its lifetime', async () => {
    const {member, imagePath} = await createScan();

    await deleteScansAfter(UNCONFIRMED_SCAN_LIFETIME_MS - 1);

    await member.client.get(imagePath).expect(200);
  });

  it('deletes an unconfirmed scan after its lifetime', async () => {
    const {member, imagePath} = await createScan();

    await deleteScansAfter(UNCONFIRMED_SCAN_LIFETIME_MS);

    await member.client.get(imagePath).expect(404);
  });

  it('keeps a scan that an order refers to', async () => {
    const {member, scan, imagePath} = await createScan();
    await member.applyMutations(buildSaveOrder(buildOrder({sourceScanId: scan.id})));

    await deleteScansAfter(UNCONFIRMED_SCAN_LIFETIME_MS);

    await member.client.get(imagePath).expect(200);
  });
});
