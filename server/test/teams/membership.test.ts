import {describe, expect, it} from 'vitest';
import {DAY_MS} from '@domain/time';
import {setTeamSubscription} from '../../src/modules/teams/activation';
import {runBeforeNextTransaction} from '../support/runBeforeNextTransaction';
import {setUpTestServer} from '../support/testServer';

const FUEL_PRICES = {diesel: 1.659, petrol: 1.7, electric: 0.39, lng: 1.2};

const server = setUpTestServer();

const createGuest = () => server.createMember({role: 'driver', team: null});
const fetchSession = async ({client}) => (await client.get('/auth/session')).body;
const fetchInviteCode = async ({client}) => (await client.get('/team/invite-code')).body.inviteCode;
const joinTeam = ({client}, inviteCode) => client.post('/team/join').send({inviteCode});

async function createOwnerAndDriver() {
  const owner = await server.createMember();
  return {owner, driver: await server.createMember({role: 'driver', team: owner.team})};
}

describe('creating and joining', () => {
  it('makes the creator the owner of a team with a 30-day trial', async () => {
    const guest = await createGuest();

    await guest.client.post('/team').send({name: ' Nowak Trans '});

    expect(await fetchSession(guest)).toMatchObject({
      user: {role: 'owner'},
      team: {name: 'Nowak Trans', subscriptionState: 'trial', trialEndsAt: '2027-02-11T07:00:00.000Z'},
    });
  });

  it('refuses a second team', async () => {
    const {client} = await server.createMember();

    expect((await client.post('/team').send({name: 'Second'})).body.code).toBe('already_member');
  });

  it('accepts an invite code in lower case with a space', async () => {
    const owner = await server.createMember();
    const inviteCode = (await fetchInviteCode(owner)).toLowerCase();

    const {body} = await joinTeam(await createGuest(), `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`);

    expect(body.team.id).toBe(owner.team.id);
  });

  it('makes the owner of a deleted team a driver in the team that they join', async () => {
    const formerOwner = await server.createMember();
    await formerOwner.client.post('/team/delete').send({name: formerOwner.team.name});

    await joinTeam(formerOwner, await fetchInviteCode(await server.createMember())).expect(200);

    expect((await fetchSession(formerOwner)).user.role).toBe('driver');
  });

  it('refuses a rotated invite code', async () => {
    const owner = await server.createMember();
    const inviteCode = await fetchInviteCode(owner);
    await owner.client.post('/team/invite-code');

    expect((await joinTeam(await createGuest(), inviteCode)).body.code).toBe('invalid_invite_code');
  });

  it('refuses an invite code that is rotated during the request', async () => {
    const owner = await server.createMember();
    const inviteCode = await fetchInviteCode(owner);
    runBeforeNextTransaction(server, () => owner.client.post('/team/invite-code'));

    expect((await joinTeam(await createGuest(), inviteCode)).body.code).toBe('invalid_invite_code');
  });

  it("keeps the invite code out of a shared phone's HTTP cache", async () => {
    const {client} = await server.createMember();

    await client.get('/team/invite-code').expect('Cache-Control', 'no-store');
  });

  it('returns 429 after 10 wrong invite codes', async () => {
    const guest = await createGuest();
    for (let index = 0; index < 10; index++) await joinTeam(guest, 'WRONG234');

    expect((await joinTeam(guest, await fetchInviteCode(await server.createMember()))).status).toBe(429);
  });
});

describe('roles', () => {
  it("applies a new role to the member's next request", async () => {
    const {owner, driver} = await createOwnerAndDriver();
    await driver.client.put('/team/fuel-prices').send(FUEL_PRICES).expect(403);

    await owner.client.put(`/team/members/${driver.user.id}/role`).send({role: 'dispatcher'});

    expect((await driver.client.put('/team/fuel-prices').send(FUEL_PRICES)).status).toBe(200);
  });

  it('makes the previous owner a dispatcher after a transfer', async () => {
    const {owner, driver} = await createOwnerAndDriver();

    await owner.client.put('/team/owner').send({userId: driver.user.id});

    expect((await fetchSession(owner)).user.role).toBe('dispatcher');
    expect((await fetchSession(driver)).user.role).toBe('owner');
  });

  it('applies only one of two concurrent transfers', async () => {
    const {owner, driver} = await createOwnerAndDriver();
    const otherDriver = await server.createMember({role: 'driver', team: owner.team});

    const responses = await Promise.all(
      [driver, otherDriver].map(({user}) => owner.client.put('/team/owner').send({userId: user.id})),
    );

    expect(responses.map(response => response.status).sort()).toEqual([204, 403]);
  });

  it.each([
    ['leaving', ({client}) => client.delete('/team/membership')],
    ['removal', ({client, user}) => client.delete(`/team/members/${user.id}`)],
    ['demotion', ({client, user}) => client.put(`/team/members/${user.id}/role`).send({role: 'driver'})],
  ])('refuses the %s of the last owner', async (_name, sendRequest) => {
    expect((await sendRequest(await server.createMember())).body.code).toBe('last_owner');
  });

  it("refuses a transfer to another team's member", async () => {
    const [owner, stranger] = [await server.createMember(), await server.createMember()];

    expect((await owner.client.put('/team/owner').send({userId: stranger.user.id})).status).toBe(404);
  });

  it('keeps a removed member from rejoining with the known invite code', async () => {
    const {owner, driver} = await createOwnerAndDriver();
    const inviteCode = await fetchInviteCode(owner);

    await owner.client.delete(`/team/members/${driver.user.id}`);

    expect((await joinTeam(driver, inviteCode)).body.code).toBe('invalid_invite_code');
  });
});

describe('fuel prices', () => {
  it('apply to the whole team', async () => {
    const {owner, driver} = await createOwnerAndDriver();

    await owner.client.put('/team/fuel-prices').send(FUEL_PRICES);

    expect((await fetchSession(driver)).team.fuelPrices).toEqual(FUEL_PRICES);
  });

  it('are refused when given in cents', async () => {
    const {client} = await server.createMember();

    const {body} = await client.put('/team/fuel-prices').send({...FUEL_PRICES, diesel: 165.9});

    expect(body.details.issues).toMatchObject([{path: ['diesel'], code: 'range'}]);
  });
});

describe('after the trial', () => {
  async function createExpiredOwner() {
    const owner = await server.createMember();
    server.clock.advanceBy(31 * DAY_MS);
    return owner;
  }

  it('refuses a write with 403', async () => {
    const {client} = await createExpiredOwner();

    expect(await client.put('/team/fuel-prices').send(FUEL_PRICES)).toMatchObject({
      status: 403,
      body: {code: 'trial_expired'},
    });
  });

  it('refuses a new member', async () => {
    const inviteCode = await fetchInviteCode(await createExpiredOwner());

    expect((await joinTeam(await createGuest(), inviteCode)).body.code).toBe('trial_expired');
  });

  it('stores a change of language', async () => {
    const owner = await createExpiredOwner();

    await owner.client.put('/account/locale').send({locale: 'pl'});

    expect((await fetchSession(owner)).user.locale).toBe('pl');
  });

  it('accepts writes again once the operator has activated the team', async () => {
    const {client, user} = await createExpiredOwner();

    await setTeamSubscription(server.dependencies, user.email.toUpperCase(), true);

    expect((await client.put('/team/fuel-prices').send(FUEL_PRICES)).status).toBe(200);
  });
});
