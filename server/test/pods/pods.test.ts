import {randomUUID} from 'node:crypto';
import {inflateSync} from 'node:zlib';
import {describe, expect, it} from 'vitest';
import {MAX_ADDRESS_LENGTH} from '@domain/place';
import {
  buildCreateRoute,
  buildDeleteOrder,
  buildMutation,
  buildSaveOrder,
  buildUpdateRoute,
} from '../../../test/factories/mutation';
import {buildOrder} from '../../../test/factories/order';
import {buildPodFields, buildRecordPod, buildRecordScan} from '../../../test/factories/pod';
import {buildRoute} from '../../../test/factories/route';
import {createSyncMember, createSyncTeam, createTeamWithRoute} from '../support/syncTeam';
import {setUpTestServer} from '../support/testServer';
import {createTeamWithPod, fetchPods, uploadPhoto} from './podSupport';

const server = setUpTestServer();

async function createTeamWithTwoOrders() {
  const {team, dispatcher, driver, vehicle} = await createSyncTeam(server);
  const orders = [buildOrder(), buildOrder()];
  const route = buildRoute({orders, vehicle, driverId: driver.user.id});
  await dispatcher.applyMutations(...orders.map(order => buildSaveOrder(order)), buildCreateRoute(route));
  return {team, dispatcher, driver, orders, route};
}

describe('recordPod', () => {
  it('stores two offline PODs that are sent twice once each, with their stops and capture times', async () => {
    const {dispatcher, driver, orders, route} = await createTeamWithTwoOrders();
    const mutations = orders.map((order, index) =>
      buildMutation({
        ...buildRecordPod(route, order, {signerName: `Signer ${index}`}),
        createdAt: `2027-01-11T1${index}:00:00.000Z`,
      }),
    );

    await driver.applyMutations(...mutations);
    await driver.applyMutations(...mutations);

    const pods = (await fetchPods(dispatcher)).map(pod => [pod.signerName, pod.stopId, pod.capturedAt]);
    expect(pods.sort()).toEqual(
      mutations.map(({fields, stopId, createdAt}) => [fields.signerName, stopId, createdAt]),
    );
  });

  it('ignores new content for a known podId', async () => {
    const {driver, mutation} = await createTeamWithPod(server);

    await driver.applyMutations({...mutation, fields: {...mutation.fields, signerName: 'Someone else'}});

    expect(await fetchPods(driver)).toMatchObject([mutation.fields]);
  });

  it("keeps the delivery and its POD after a dispatcher's later edit", async () => {
    const {dispatcher, order, mutation} = await createTeamWithPod(server);
    server.clock.advanceBy(60_000);

    await dispatcher.applyMutations(buildSaveOrder(order, {customer: 'Renamed'}));

    expect(await dispatcher.fetchOrder(order)).toMatchObject({customer: 'Renamed', status: 'delivered'});
    expect(await fetchPods(dispatcher)).toMatchObject([mutation.fields]);
  });

  it('stores the POD of an order that was deleted in the meantime', async () => {
    const {dispatcher, driver, order, route} = await createTeamWithRoute(server);
    await dispatcher.applyMutations(buildDeleteOrder(order));

    await driver.applyMutations(buildRecordPod(route, order));

    expect(await fetchPods(dispatcher)).toMatchObject([{orderId: order.id}]);
    expect((await dispatcher.fetchOrder(order)).status).toBe('delivered');
  });

  it('stores the POD and the photo of a driver whose route was reassigned in the meantime', async () => {
    const {dispatcher, driver, order, route} = await createTeamWithRoute(server);
    const mutation = buildRecordPod(route, order, {photoIds: [randomUUID()]});
    await dispatcher.applyMutations(buildUpdateRoute(route, {driverId: dispatcher.user.id}));

    await driver.applyMutations(mutation);
    await uploadPhoto(driver, `/pods/${mutation.podId}/photos/${mutation.fields.photoIds[0]}`);

    expect(await fetchPods(dispatcher)).toMatchObject([{capturedBy: driver.user.id, pendingPhotoIds: []}]);
  });

  it.each([
    ['SVG markup as the signature', {signaturePath: '<svg><path d="M0 0L9 9"/></svg>'}],
    ['neither a signature nor a photo', {signaturePath: null}],
    ['six photos', {photoIds: Array.from({length: 6}, () => randomUUID())}],
  ])('refuses %s', async (_name, fields) => {
    const {driver, order, route} = await createTeamWithRoute(server);

    expect(await driver.fetchErrorCode(buildRecordPod(route, order, fields))).toBe('validation_failed');
  });

  it('refuses a driver who never had the route', async () => {
    const {team, order, route} = await createTeamWithRoute(server);
    const otherDriver = await createSyncMember(server, {role: 'driver', team});

    expect(await otherDriver.fetchErrorCode(buildRecordPod(route, order))).toBe('forbidden');
  });
});

describe('recordScan', () => {
  it('stores two spellings of a code as one scan', async () => {
    const {driver, order, route} = await createTeamWithRoute(server);

    const {changes} = await driver.applyMutations(
      buildRecordScan(route, order.pickup, '050000463916'),
      buildRecordScan(route, order.pickup, '0050000463916'),
    );

    expect(changes.scanLists.updated).toMatchObject([{scans: [{barcode: '050000463916'}]}]);
  });

  it('gives the scans and PODs of a route to its next driver', async () => {
    const {team, dispatcher, driver, orders, route} = await createTeamWithTwoOrders();
    const nextDriver = await createSyncMember(server, {role: 'driver', team});
    await driver.applyMutations(
      buildRecordPod(route, orders[0]),
      buildRecordScan(route, orders[1].pickup, 'SL-48211'),
    );

    await dispatcher.applyMutations(buildUpdateRoute(route, {driverId: nextDriver.user.id}));

    const {pods, scanLists} = (await nextDriver.synchronize()).changes;
    expect([pods.updated.length, scanLists.updated.length]).toEqual([1, 1]);
  });
});

describe('GET /pods/{podId}/pdf', () => {
  /** Returns the characters for which the PDF embeds a glyph. */
  function readEmbeddedCharacters(pdf) {
    const streams = [...pdf.toString('latin1').matchAll(/\/FlateDecode\n>>\nstream\n(.*?)\nendstream/gs)];
    const characterMaps = streams
      .map(([, data]) => inflateSync(Buffer.from(data, 'latin1')).toString())
      .filter(text => text.includes('beginbfrange'));
    const glyphLists = characterMaps
      .join()
      .match(/\[.*?\]/g)
      .join();
    return glyphLists.match(/[\da-f]{4}/g).map(hex => String.fromCharCode(parseInt(hex, 16)));
  }

  it.each(['Michał Żółtowski-Gęś', 'Γιώργος Παπαδόπουλος', 'Ґалина Їжакевич-Єва'])(
    'embeds every letter of %s',
    async signerName => {
      const {dispatcher, pdfPath} = await createTeamWithPod(server, {fields: {signerName}});

      const {body} = await dispatcher.client.get(pdfPath).expect('content-type', 'application/pdf');

      expect(readEmbeddedCharacters(body)).toEqual(expect.arrayContaining([...signerName]));
    },
  );

  it('has one page with every field at its limit', async () => {
    const createText = length => 'Wide words\n'.repeat(length).slice(0, length);
    const consignment = {
      ...buildPodFields(buildOrder()).consignment,
      customer: createText(120),
      deliveryAddress: createText(MAX_ADDRESS_LENGTH),
      items: Array.from({length: 800}, () => ({barcode: createText(200), scannedAt: null, isExpected: true})),
    };
    const photoIds = Array.from({length: 5}, () => randomUUID());
    const {driver, pdfPath, photoPaths} = await createTeamWithPod(server, {
      fields: {consignment, photoIds, signerName: createText(120), remarks: createText(500)},
    });
    await Promise.all(photoPaths.map(photoPath => uploadPhoto(driver, photoPath)));

    const {body} = await driver.client.get(pdfPath).expect(200);

    expect(body.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
});
