import {randomUUID} from 'node:crypto';
import {buffer as readBuffer} from 'node:stream/consumers';
import {strFromU8, unzipSync} from 'fflate';
import sharp from 'sharp';
import {describe, expect, it} from 'vitest';
import {TEAM_HEADER} from '@domain/accountRules';
import {DAY_MS, MINUTE_MS} from '@domain/time';
import {buildSaveOrder} from '../../../test/factories/mutation';
import {buildOrder} from '../../../test/factories/order';
import {buildRecordPod} from '../../../test/factories/pod';
import {TEST_NOW} from '../../../test/factories/time';
import {IMAGE_COLUMNS} from '../../src/modules/teams/export/archive';
import {listTeamTables} from '../../src/modules/teams/export/tables';
import {createSyncMember, createTeamWithRoute} from '../support/syncTeam';
import {setUpTestServer, TEST_PASSWORD} from '../support/testServer';

const PHOTO_ID = '00000000-0000-4000-8000-0000000000aa';
const PHOTO = await sharp({create: {width: 8, height: 8, channels: 3, background: 'red'}})
  .jpeg()
  .toBuffer();

const server = setUpTestServer();

const uploadPhoto = ({client}, {podId}) =>
  client.put(`/pods/${podId}/photos/${PHOTO_ID}`).attach('image', PHOTO, 'photo.jpg');
const fetchPods = async member => (await member.postSync()).changes.pods.updated;
const deleteAccount = ({client}, currentPassword = TEST_PASSWORD) =>
  client.post('/account/delete').send({currentPassword});
const queryNames = async sql => (await server.dependencies.db.queryRows(sql)).map(row => row.name);
const listTablesWithTeamId = () =>
  queryNames(`SELECT table_name AS name FROM information_schema.columns WHERE column_name = 'team_id'`);

async function createTeam() {
  const scenario = await createTeamWithRoute(server);
  const {team, route, order, driver} = scenario;
  driver.client.set(TEAM_HEADER, team.id);
  const podMutation = {...buildRecordPod(route, order, {photoIds: [PHOTO_ID]}), createdAt: TEST_NOW};
  return {...scenario, podMutation, owner: await createSyncMember(server, {team})};
}

async function createTeamWithPod() {
  const scenario = await createTeam();
  await scenario.driver.applyMutations(scenario.podMutation);
  await uploadPhoto(scenario.driver, scenario.podMutation).expect(204);
  return scenario;
}

describe('a removed member', () => {
  async function removeDriver() {
    const scenario = await createTeam();
    await scenario.owner.client.delete(`/team/members/${scenario.driver.user.id}`).expect(204);
    server.clock.advanceBy(MINUTE_MS);
    return scenario;
  }

  it("cannot read the team's vehicles", async () => {
    const {driver} = await removeDriver();

    expect((await driver.client.get('/vehicles')).body.code).toBe('team_required');
  });

  it('cannot poll for changes', async () => {
    const {driver} = await removeDriver();

    const response = await driver.client.post('/sync').send({deviceId: 'phone', cursor: null, mutations: []});

    expect(response.body.code).toBe('team_required');
  });

  it('leaves their open route unassigned', async () => {
    const {dispatcher, route} = await removeDriver();

    expect(await dispatcher.fetchRoute(route)).toMatchObject({driverId: null, status: 'draft'});
  });

  it('uploads a POD and its photo from before the removal, also from a new team', async () => {
    const {driver, dispatcher, podMutation} = await removeDriver();
    await driver.client.post('/team').send({name: 'New Haulage'}).expect(200);

    await driver.applyMutations(podMutation);
    await uploadPhoto(driver, podMutation);

    expect(await fetchPods(dispatcher)).toMatchObject([{id: podMutation.podId, pendingPhotoIds: []}]);
  });

  it("receives none of the team's data with an upload", async () => {
    const {driver, podMutation} = await removeDriver();

    const {changes} = await driver.applyMutations(podMutation);

    expect(Object.values(changes).flatMap(({updated}) => updated)).toEqual([]);
  });

  it('cannot upload a POD from after the removal', async () => {
    const {driver, route, order} = await removeDriver();

    expect(await driver.fetchErrorCode(buildRecordPod(route, order))).toBe('team_required');
  });

  it('cannot upload an edit from before the removal', async () => {
    const {driver} = await removeDriver();

    expect(await driver.fetchErrorCode({...buildSaveOrder(buildOrder()), createdAt: TEST_NOW})).toBe(
      'team_required',
    );
  });

  it('cannot upload after 30 days', async () => {
    const {driver, podMutation} = await removeDriver();
    server.clock.advanceBy(30 * DAY_MS);

    await expect(driver.synchronize(podMutation)).rejects.toThrow('403');
  });
});

describe('POST /account/delete', () => {
  it('deletes the user', async () => {
    const {driver} = await createTeam();

    await deleteAccount(driver).expect(204);

    expect(await server.dependencies.db.execute('SELECT FROM users WHERE id = $1', [driver.user.id])).toBe(0);
  });

  it("keeps the user's POD and its photo with the team", async () => {
    const {driver, dispatcher} = await createTeamWithPod();

    await deleteAccount(driver).expect(204);

    expect(await fetchPods(dispatcher)).toMatchObject([{capturedBy: null, pendingPhotoIds: []}]);
  });

  it("unassigns the user's open route", async () => {
    const {driver, dispatcher, route} = await createTeam();

    await deleteAccount(driver);

    expect((await dispatcher.fetchRoute(route)).driverId).toBeNull();
  });

  it('deletes a user without a team', async () => {
    expect((await deleteAccount(await server.createMember({team: null}))).status).toBe(204);
  });

  it('requires the password', async () => {
    expect((await deleteAccount(await server.createMember({team: null}), 'x')).body.code).toBe(
      'wrong_password',
    );
  });

  it('refuses the last owner', async () => {
    expect((await deleteAccount(await server.createMember())).body.code).toBe('last_owner');
  });
});

describe('GET /account/deletion', () => {
  const fetchDeletion = async userId =>
    (await server.createClient().get('/account/deletion').query({userId})).body;

  it('confirms the deletion of an account', async () => {
    const member = await server.createMember({team: null});

    await deleteAccount(member);

    expect(await fetchDeletion(member.user.id)).toEqual({isDeleted: true});
  });

  it('does not report an unknown user as deleted', async () => {
    expect(await fetchDeletion(randomUUID())).toEqual({isDeleted: false});
  });
});

describe('POST /team/delete', () => {
  it('leaves no row of the team in any table', async () => {
    const {owner, team} = await createTeamWithPod();

    await owner.client.post('/team/delete').send({name: team.name.toLowerCase()}).expect(204);

    for (const table of await listTablesWithTeamId())
      expect(
        await server.dependencies.db.execute(`SELECT FROM ${table} WHERE team_id = $1`, [team.id]),
        table,
      ).toBe(0);
  });

  it("requires the team's name", async () => {
    const {client} = await server.createMember();

    expect((await client.post('/team/delete').send({name: 'Other'})).body.code).toBe('team_name_mismatch');
  });
});

describe('GET /team/export', () => {
  async function downloadExport({token}) {
    const response = await fetch(`${server.url}/team/export`, {headers: {authorization: `Bearer ${token}`}});
    const files = unzipSync(await readBuffer(response.body));
    return {files, readJson: name => JSON.parse(strFromU8(files[`${name}.json`]))};
  }

  it("holds the team's orders, routes and PODs, and no other team's", async () => {
    await createTeamWithPod();
    const {owner, order, route, podMutation} = await createTeamWithPod();

    const {readJson} = await downloadExport(owner);

    expect(readJson('orders')).toMatchObject([{id: order.id, record: {customer: order.customer}}]);
    expect(readJson('routes')).toMatchObject([{id: route.id}]);
    expect(readJson('pods')).toMatchObject([{id: podMutation.podId, record: {signerName: 'K. Brandt'}}]);
  });

  it('holds each photo as a JPEG file', async () => {
    const {owner, podMutation} = await createTeamWithPod();

    const {files} = await downloadExport(owner);

    const photo = files[`pod_photos/${podMutation.podId}_${PHOTO_ID}.jpg`];
    expect(await sharp(photo).metadata()).toMatchObject({format: 'jpeg', width: 8});
  });

  it('holds each row once when a table spans several pages', async () => {
    const owner = await createSyncMember(server);
    const orders = Array.from({length: 60}, () => buildOrder());
    await owner.applyMutations(...orders.map(order => buildSaveOrder(order)));

    const {readJson} = await downloadExport(owner);

    expect(readJson('orders').map(row => row.id)).toEqual(orders.map(order => order.id).sort());
  });

  it('holds no password hash', async () => {
    const {files} = await downloadExport(await server.createMember());

    expect(
      Object.values(files)
        .map(file => strFromU8(file))
        .join(),
    ).not.toContain('$argon2');
  });
});

describe('the schema', () => {
  it('gives a team_id to every table that references team data, so that it is exported', async () => {
    const referencingTables = await queryNames(
      `SELECT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'teams'::regclass
         OR confrelid IN (SELECT attrelid FROM pg_attribute WHERE attname = 'team_id' AND attrelid <> 'users'::regclass)`,
    );

    expect(await listTablesWithTeamId()).toEqual(expect.arrayContaining(referencingTables));
  });

  it('cascades the deletion of a team to every table with a team_id', async () => {
    const cascadingTables = await queryNames(
      `WITH RECURSIVE cascading(id) AS (SELECT 'teams'::regclass::oid
         UNION SELECT conrelid FROM pg_constraint JOIN cascading ON confrelid = id AND confdeltype = 'c')
       SELECT id::regclass::text AS name FROM cascading`,
    );

    expect((await listTablesWithTeamId()).filter(table => !cascadingTables.includes(table))).toEqual([
      'users',
    ]);
  });

  it('has no foreign key that blocks the deletion of a user', async () => {
    expect(
      await queryNames(
        `SELECT conname AS name FROM pg_constraint WHERE confrelid = 'users'::regclass AND confdeltype NOT IN ('c', 'n')`,
      ),
    ).toEqual([]);
  });

  it('gives every exported table a primary key to page by', async () => {
    const tables = await listTeamTables(server.dependencies.db);

    expect(tables.filter(table => table.keyColumns.length === 0)).toEqual([]);
  });

  it('lists every binary column of team data in IMAGE_COLUMNS, except hashes', async () => {
    const columns = await server.dependencies.db.queryRows(
      `SELECT table_name, column_name FROM information_schema.columns
       WHERE data_type = 'bytea' AND table_name = ANY($1) AND column_name NOT LIKE '%hash'`,
      [await listTablesWithTeamId()],
    );

    expect(columns.map(Object.values).sort()).toEqual(Object.entries(IMAGE_COLUMNS).sort());
  });
});
