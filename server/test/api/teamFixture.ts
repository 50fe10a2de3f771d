import {randomUUID} from 'node:crypto';
import {buildCreateRoute, buildSaveOrder} from '../../../test/factories/mutation';
import {buildOrder, buildStop} from '../../../test/factories/order';
import {buildRecordPod} from '../../../test/factories/pod';
import {buildRoute} from '../../../test/factories/route';
import {buildScan} from '../../../test/factories/scan';
import {buildVehicle} from '../../../test/factories/vehicle';
import {COMPANIES, DEPOT} from '../../dev/sample-region/landmarks';
import {sendEmailCode} from '../../src/modules/auth/emailCodes';
import {insertPhoto} from '../../src/modules/pods/repository';
import {insertScan} from '../../src/modules/scans/repository';
import {createTeam, getInviteCode} from '../../src/modules/teams/service';
import {upsertVehicle} from '../../src/modules/vehicles/repository';
import {JPEG} from '../pods/podSupport';
import {createSyncMember} from '../support/syncTeam';

async function createEntities({dependencies: {db}, clock}, caller, privateText) {
  const {team} = caller;
  const createVehicle = () => upsertVehicle(db, team.id, buildVehicle({name: privateText}, 'van'));
  const [vehicle, unusedVehicle] = await Promise.all([createVehicle(), createVehicle()]);

  function buildOrderWithRoute() {
    const stops = {pickup: buildStop(DEPOT), delivery: buildStop(COMPANIES.paintFactory)};
    const order = buildOrder({...stops, notes: privateText});
    return [
      order,
      buildRoute({orders: [order], vehicle, start: DEPOT, driverId: caller.user.id, plan: null}),
    ];
  }
  const [order, route] = buildOrderWithRoute();
  const [draftOrder, unsavedRoute] = buildOrderWithRoute();
  const [deliveredOrder, startedRoute] = buildOrderWithRoute();
  const photoIds = [randomUUID(), randomUUID()];
  const recordPod = buildRecordPod(startedRoute, deliveredOrder, {photoIds, signerName: privateText});
  await caller.applyMutations(
    ...[order, draftOrder, deliveredOrder].map(newOrder => buildSaveOrder(newOrder)),
    buildCreateRoute(route),
    buildCreateRoute(startedRoute),
    recordPod,
  );
  const [photo, pendingPhoto] = photoIds.map(photoId => ({podId: recordPod.podId, photoId}));
  await insertPhoto(db, team.id, photo, JPEG);

  const scan = await insertScan(db, team.id, {
    ...buildScan(),
    jpeg: JPEG,
    createdBy: caller.user.id,
    createdAt: clock.getNow(),
  });
  return {vehicle, unusedVehicle, order, draftOrder, route, unsavedRoute, photo, pendingPhoto, scan};
}

/** Creates a team whose member `caller` has `role`, and has created entities of each type unless `hasEntities` is false. */
export async function createTeamFixture(server, {role = 'owner', hasEntities = true} = {}) {
  const {dependencies, clock, mailer} = server;
  const privateText = randomUUID();
  const team = await createTeam(dependencies, privateText);
  // With a second owner, the caller can leave the team.
  const [caller, colleague] = await Promise.all(
    [role, 'driver', 'owner'].map(memberRole => createSyncMember(server, {role: memberRole, team})),
  );

  return {
    ...(hasEntities && (await createEntities(server, caller, privateText))),
    team,
    caller,
    colleague,
    clock,
    /** Occurs in the stored entities, so a response that contains it has disclosed one. */
    privateText,
    exchangeId: randomUUID(),
    inviteCode: await getInviteCode(dependencies.db, team.id),
    async createEmailCode(email) {
      await sendEmailCode(dependencies, {email, purpose: 'signUp', locale: 'en'}, '');
      return {email, code: /^\d[\d ]+$/m.exec(mailer.inbox[0].text)[0]};
    },
  };
}

/** Returns the team's row, and its rows in each table with a team_id. */
export async function listTeamRows({db}, {id: teamId}) {
  const tables = await db.queryRows(
    "SELECT table_name FROM information_schema.columns WHERE column_name = 'team_id'",
  );
  const sources = [
    'teams AS stored WHERE id = $1',
    ...tables.map(table => `${table.table_name} AS stored WHERE team_id = $1`),
  ];
  return db.queryRows(
    `${sources.map(source => `SELECT stored::text FROM ${source}`).join(' UNION ALL ')} ORDER BY 1`,
    [teamId],
  );
}
