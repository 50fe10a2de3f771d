import {TEAM_HEADER} from '@domain/accountRules';
import {createEmptyPage} from '@domain/sync/protocol';
import {createMemberStorage, getMemberDirectory} from '@/shared/storage/memberStorage';
import {createTestEngine} from '@test/createTestEngine';
import {buildOrder} from '@test/factories/order';
import {buildRecordPod} from '@test/factories/pod';
import {buildRoute} from '@test/factories/route';
import {buildSession} from '@test/factories/session';
import {createErrorResponse} from '@test/fakes/network';
import {createFakeServices} from '@test/fakes/services';
import {PHOTO_UPLOAD} from '@test/fakes/syncServer';
import {closeFormerTeams} from './closeFormerTeams';

const session = buildSession();
const {user, team} = session;
const {signal} = new AbortController();

async function createServicesWithQueuedPod() {
  const services = createFakeServices();
  const {engine, server} = createTestEngine({
    storage: createMemberStorage(services.storage, user.id, team.id),
  });
  const order = buildOrder();
  const route = buildRoute({orders: [order]});
  server.publish({routes: [route], orders: [order]});
  await engine.synchronize();
  await engine.enqueue([buildRecordPod(route, order, {photoIds: ['photo']})]);
  await services.files.documents.writeBase64(`${getMemberDirectory(user.id, team.id)}/photo.jpg`, 'AAAA');

  services.network.setResponse('POST /sync', ({body}) =>
    body.mutations.length > 0 ? server.handleRequest(body) : createErrorResponse(403, 'team_required'),
  );
  services.network.setResponse(PHOTO_UPLOAD, {});
  return services;
}

async function createServicesWithRefusedPod() {
  const services = await createServicesWithQueuedPod();
  services.network.setResponse('POST /sync', ({body}) => ({
    ...createEmptyPage(body.cursor),
    results: body.mutations.map(({id}) => ({id, error: {code: 'team_required', message: 'team_required'}})),
  }));
  return services;
}

const closeTeam = (services, confirmDiscard = async () => true) =>
  closeFormerTeams(services, {...session, team: null}, signal, confirmDiscard);
const listStoredPaths = ({storage, files}) => [...storage.entries.keys(), ...files.documents.entries.keys()];

it('sends the POD and its photo to the former team', async () => {
  const services = await createServicesWithQueuedPod();

  await closeTeam(services);

  const config = {headers: {[TEAM_HEADER]: team.id}};
  expect(services.network.getRequests('POST /sync')).toMatchObject([
    {config, body: {mutations: [{type: 'recordPod'}]}},
  ]);
  expect(services.network.getRequests(PHOTO_UPLOAD)).toMatchObject([{config}]);
});

it("erases the former team's data after the upload", async () => {
  const services = await createServicesWithQueuedPod();

  await closeTeam(services);

  expect(listStoredPaths(services)).toEqual([]);
});

it('repeats a failed photo upload on the next call', async () => {
  const services = await createServicesWithQueuedPod();
  services.network.setResponse(PHOTO_UPLOAD, createErrorResponse(503, 'service_unavailable'));
  await closeTeam(services);

  await closeTeam(services);

  expect(services.network.getRequests(PHOTO_UPLOAD)).toHaveLength(2);
});

it('erases the queue and the photos of a deleted team', async () => {
  const services = await createServicesWithQueuedPod();
  services.network.setResponse('POST /sync', createErrorResponse(403, 'team_required'));

  await closeTeam(services);

  expect(listStoredPaths(services)).toEqual([]);
});

it('keeps a refused POD and its photo when the user does not discard it', async () => {
  const services = await createServicesWithRefusedPod();
  const expectedPaths = listStoredPaths(services);

  await closeTeam(services, async () => false);

  expect(listStoredPaths(services)).toEqual(expectedPaths);
});

it('erases a refused POD when the user discards it', async () => {
  const services = await createServicesWithRefusedPod();

  await closeTeam(services, async () => true);

  expect(listStoredPaths(services)).toEqual([]);
});

it.each([
  ['the current team', session],
  ['another user', buildSession()],
])('keeps the data of %s', async (_name, activeSession) => {
  const services = await createServicesWithQueuedPod();
  const expectedPaths = listStoredPaths(services);

  await closeFormerTeams(services, activeSession, signal, async () => true);

  expect(listStoredPaths(services)).toEqual(expectedPaths);
});
