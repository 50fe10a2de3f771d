import {encodePolyline} from '@domain/polyline';
import {createTestEngine, NETWORK_ERROR} from '@test/createTestEngine';
import {buildOrder} from '@test/factories/order';
import {buildRecordPod} from '@test/factories/pod';
import {buildRoute} from '@test/factories/route';
import {createErrorResponse} from '@test/fakes/network';
import {PHOTO_UPLOAD} from '@test/fakes/syncServer';

const SERVER_ERROR = createErrorResponse(500, 'internal_error');
const orders = Array.from({length: 50}, () => buildOrder());
const [order, otherOrder] = orders;
const route = buildRoute({orders});

async function createPhone(publishedRoute = route) {
  const phone = createTestEngine();
  phone.server.publish({orders, routes: [publishedRoute]});
  await phone.engine.synchronize();
  return phone;
}

async function capturePod({engine}, deliveredOrder = order, fields = {}) {
  const photoIds = [
    await engine.photoStore.importPhoto('first'),
    await engine.photoStore.importPhoto('second'),
  ];
  const mutation = buildRecordPod(route, deliveredOrder, {photoIds, ...fields});
  await engine.enqueue([mutation]);
  return {podId: mutation.podId, photoIds};
}

async function restartAndSynchronize(phone) {
  const restartedPhone = createTestEngine(phone);
  await restartedPhone.engine.synchronize();
  return restartedPhone;
}

it('stores the POD, its uploads and the completion of the stop in one write', async () => {
  const phone = await createPhone();
  const setMany = jest.spyOn(phone.storage, 'setMany');

  await capturePod(phone);

  expect(setMany).toHaveBeenCalledTimes(1);
  expect(phone.getState().entities.orders.get(order.id).status).toBe('delivered');
});

it('delivers exactly one POD with all photos after a 500, a restart and a 200', async () => {
  const phone = await createPhone();
  const {podId, photoIds} = await capturePod(phone);
  phone.network.setResponse(PHOTO_UPLOAD, SERVER_ERROR);
  await phone.engine.synchronize();

  await restartAndSynchronize(phone);

  expect(phone.server.getPods()).toMatchObject([{id: podId, photoIds, pendingPhotoIds: []}]);
});

it('deletes at the next start the photo of a capture that a crash has interrupted', async () => {
  const phone = await createPhone();
  await phone.engine.photoStore.importPhoto('photo');

  await restartAndSynchronize(phone);

  expect(phone.files.documents.entries.size).toBe(0);
});

it('keeps the photo files until the server holds them', async () => {
  const phone = await createPhone();
  await capturePod(phone);
  phone.network.setOnline(false);

  await phone.engine.synchronize();
  expect(phone.files.documents.entries.size).toBe(2);

  await restartAndSynchronize(phone);
  expect(phone.files.documents.entries.size).toBe(0);
});

it('uploads from the new documents directory after an app update has moved it', async () => {
  const phone = await createPhone();
  const {photoIds} = await capturePod(phone);
  phone.files.documents.getUri = async path => `file:///updated/${path}`;

  const {network} = await restartAndSynchronize(phone);

  const uploadedUris = network.getRequests(PHOTO_UPLOAD).map(({body}) => body.get('image'));
  expect(uploadedUris).toEqual(photoIds.map(photoId => `file:///updated/photos/${photoId}.jpg`));
});

it('does not upload a photo again when only the response was lost', async () => {
  const phone = await createPhone();
  await capturePod(phone);
  phone.network.setResponse(PHOTO_UPLOAD, request => {
    phone.server.handlePhotoUpload(request);
    throw NETWORK_ERROR;
  });
  await phone.engine.synchronize();

  const {network} = await restartAndSynchronize(phone);

  expect(network.getRequests(PHOTO_UPLOAD)).toHaveLength(1);
});

it.each([
  ['fails with 500', SERVER_ERROR],
  ['is refused', createErrorResponse(422, 'photo_unreadable')],
])('uploads the other photos when one always %s', async (_name, errorResponse) => {
  const phone = await createPhone();
  const [failingId] = (await capturePod(phone)).photoIds;
  phone.network.setResponse(PHOTO_UPLOAD, request =>
    request.url.endsWith(failingId) ? errorResponse : phone.server.handlePhotoUpload(request),
  );

  await phone.engine.synchronize();
  await phone.engine.synchronize();

  expect(phone.server.getPods()).toMatchObject([{pendingPhotoIds: [failingId]}]);
});

it('reports a photo whose file is missing instead of retrying it', async () => {
  const phone = await createPhone();
  const [photoId] = (await capturePod(phone)).photoIds;
  await phone.engine.photoStore.removePhoto(photoId);

  await phone.engine.synchronize();

  expect(phone.getState().queue).toMatchObject([{mutation: {photoId}, rejection: {code: 'photo_missing'}}]);
});

it('delivers the other PODs when one queue entry is corrupt', async () => {
  const phone = await createPhone();
  await capturePod(phone, order, {photoIds: []});
  const {podId} = await capturePod(phone, otherOrder);
  phone.storage.entries.set(`sync/queue/${phone.getState().queue[0].id}#0`, '{"version":1,"val');

  const {getState} = await restartAndSynchronize(phone);

  expect(phone.server.getPods()).toMatchObject([{id: podId, pendingPhotoIds: []}]);
  expect(getState().queue).toMatchObject([{rejection: {code: 'corrupt_entry'}}]);
});

it('queues a POD whose route has left the phone during the capture', async () => {
  const phone = createTestEngine();

  const {podId} = await capturePod(phone);

  expect(phone.getState().queue[0].mutation).toMatchObject({type: 'recordPod', podId});
});

it('deletes the photos of a rejected POD only when the user discards it', async () => {
  const phone = createTestEngine();
  await capturePod(phone);
  await phone.engine.synchronize();
  expect(phone.files.documents.entries.size).toBe(2);

  await phone.engine.discardEntry(phone.getState().queue[0].id);

  expect(phone.getState().queue).toEqual([]);
  expect(phone.files.documents.entries.size).toBe(0);
});

it('stores no value above 1 MB for 50 PODs and a 1,500 km route', async () => {
  // One point every 5 m.
  const points = Array.from({length: 300_000}, (_value, index) => ({
    lat: 40 + index * 0.000045,
    lon: 10 + (index % 2) * 0.00002,
  }));
  const directions = {...route.plan.directions, polyline: encodePolyline(points)};
  const phone = await createPhone({...route, plan: {...route.plan, directions}});
  const signaturePath = `M0 0${'Q600 300 599.5 299.5'.repeat(1499)}`;

  for (const deliveredOrder of orders) await capturePod(phone, deliveredOrder, {signaturePath});

  const byteCounts = [...phone.storage.entries.values()].map(value => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});
