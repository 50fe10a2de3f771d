import {describe, expect, it} from 'vitest';
import {DAY_MS, MINUTE_MS} from '@domain/time';
import {runBeforeNextTransaction} from '../support/runBeforeNextTransaction';
import {setUpTestServer, TEST_PASSWORD} from '../support/testServer';

const server = setUpTestServer();

const postCredentials = (email, password) =>
  server.createClient().post('/auth/sign-in').send({email, password});

async function failSignIn(email, attemptCount) {
  for (let index = 0; index < attemptCount; index++) await postCredentials(email, 'wrong password');
}

describe('POST /auth/sign-in', () => {
  it('returns a token that authenticates the user', async () => {
    const {user} = await server.createMember();

    const {body} = await postCredentials(user.email, TEST_PASSWORD);

    const response = await server.createClient(body.token).get('/auth/session');
    expect(response.body.user).toEqual(user);
  });

  it('refuses a password that is changed during the request', async () => {
    const {user, client} = await server.createMember();
    const change = {currentPassword: TEST_PASSWORD, password: 'another long password'};
    runBeforeNextTransaction(server, () => client.put('/account/password').send(change));

    await postCredentials(user.email, TEST_PASSWORD).expect(401);
  });

  it('ignores letter case and surrounding whitespace in email', async () => {
    const {user} = await server.createMember();

    const response = await postCredentials(` ${user.email.toUpperCase()} `, TEST_PASSWORD);

    expect(response.status).toBe(200);
  });

  it('returns the same 401 for a wrong password and an unregistered email', async () => {
    const {user} = await server.createMember();

    const wrongPassword = await postCredentials(user.email, 'wrong password');
    const unregistered = await postCredentials('nobody@example.com', TEST_PASSWORD);

    expect([wrongPassword.status, unregistered.status]).toEqual([401, 401]);
    expect(unregistered.body).toEqual(wrongPassword.body);
  });

  it('returns 429 after 10 failures for one email', async () => {
    const {user} = await server.createMember();
    await failSignIn(user.email, 10);

    const response = await postCredentials(user.email, TEST_PASSWORD);

    expect(response).toMatchObject({status: 429, body: {code: 'rate_limited'}});
  });

  it('accepts the password again after the rate limit window', async () => {
    const {user} = await server.createMember();
    await failSignIn(user.email, 11);
    server.clock.advanceBy(15 * MINUTE_MS);

    expect((await postCredentials(user.email, TEST_PASSWORD)).status).toBe(200);
  });

  it('does not count successful sign-ins against the rate limit', async () => {
    const {user} = await server.createMember();
    for (let index = 0; index < 10; index++) await postCredentials(user.email, TEST_PASSWORD);

    expect((await postCredentials(user.email, TEST_PASSWORD)).status).toBe(200);
  });

  it('accepts more parallel sign-ins than the limit of failures', async () => {
    const {user} = await server.createMember();

    const responses = await Promise.all(
      Array.from({length: 16}, () => postCredentials(user.email, TEST_PASSWORD)),
    );

    expect(responses.map(response => response.status)).not.toContain(429);
  });

  it('logs neither the password nor the token', async () => {
    const {user} = await server.createMember();

    const {body} = await postCredentials(user.email, TEST_PASSWORD);
    await server.createClient(body.token).get('/auth/session');

    const log = server.logLines.join('');
    expect(log).toContain('/auth/sign-in');
    expect(log).not.toContain(TEST_PASSWORD);
    expect(log).not.toContain(body.token);
  });
});

describe('session tokens', () => {
  it('are stored as SHA-256 hashes', async () => {
    const {user, token} = await server.createMember();

    const row = await server.dependencies.db.queryRow(
      `SELECT user_id FROM sessions WHERE token_hash = sha256(convert_to($1, 'UTF8'))`,
      [token],
    );

    expect(row.user_id).toBe(user.id);
  });

  it('are revoked by POST /auth/sign-out', async () => {
    const {client} = await server.createMember();

    await client.post('/auth/sign-out');

    expect((await client.get('/auth/session')).status).toBe(401);
  });

  it('expire after 90 days without a request', async () => {
    const {client} = await server.createMember();
    server.clock.advanceBy(91 * DAY_MS);

    expect((await client.get('/auth/session')).status).toBe(401);
  });

  it('are extended by a request', async () => {
    const {client} = await server.createMember();
    server.clock.advanceBy(60 * DAY_MS);
    await client.get('/auth/session');
    server.clock.advanceBy(60 * DAY_MS);

    expect((await client.get('/auth/session')).status).toBe(200);
  });
});
