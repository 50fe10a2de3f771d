import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it, onTestFinished, vi} from 'vitest';
import {parseEmailCodeLink} from '@domain/emailCode';
import {MINUTE_MS} from '@domain/time';
import {setUpTestServer, TEST_PASSWORD} from '../support/testServer';

const NEW_PASSWORD = 'a different password';

const server = setUpTestServer();

beforeEach(() => server.dependencies.db.execute('DELETE FROM rate_limits'));

const postJson = (path, body) => server.createClient().post(path).send(body);
const generateEmail = () => `${randomUUID()}@example.com`;
const requestCode = (email, purpose = 'signUp') =>
  postJson('/auth/email-code', {email, purpose, locale: 'en'});
const postSignUp = fields =>
  postJson('/auth/sign-up', {name: 'Ola Nowak', password: NEW_PASSWORD, locale: 'pl', ...fields});
const postPasswordReset = fields => postJson('/auth/password-reset', {password: NEW_PASSWORD, ...fields});

async function receiveCode(email = generateEmail()) {
  await requestCode(email).expect(204);
  return parseEmailCodeLink(/gabarit:\S+/.exec(server.mailer.inbox[0].text)[0]);
}

describe('POST /auth/email-code', () => {
  it.each(['signUp', 'passwordReset'])(
    'answers and mails alike for a registered and a new address (%s)',
    async purpose => {
      const {user} = await server.createMember();

      const registered = await requestCode(user.email, purpose);
      const unregistered = await requestCode(generateEmail(), purpose);

      const [secondMail, firstMail] = server.mailer.inbox;
      expect([registered.status, unregistered.status]).toEqual([204, 204]);
      expect(firstMail).toMatchObject({to: user.email, subject: secondMail.subject});
    },
  );

  it.each(['a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com', 'anna'])(
    'refuses the address %j',
    async email => {
      expect((await requestCode(email)).status).toBe(400);
    },
  );

  it('returns 429 for the sixth mail to one address within an hour', async () => {
    const email = generateEmail();
    for (let index = 0; index < 5; index++) await requestCode(email).expect(204);

    expect((await requestCode(email)).status).toBe(429);
  });

  it('returns mail_unavailable when the mail server refuses', async () => {
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));

    expect((await requestCode(generateEmail())).body.code).toBe('mail_unavailable');
  });
});

it('mails a web link that opens the app when PUBLIC_URL is set', async () => {
  const {config} = server.dependencies;
  config.PUBLIC_URL = server.url;
  onTestFinished(() => void delete config.PUBLIC_URL);
  await requestCode("o'brien+truck@example.com");

  const response = await fetch(/http:\S+/.exec(server.mailer.inbox[0].text)[0]);

  const emailCode = parseEmailCodeLink(response.headers.get('Refresh').replace('0; url=', ''));
  expect((await postSignUp(emailCode)).status).toBe(200);
});

describe('POST /auth/email-code/verify', () => {
  it('tells the holder of the code that the address is registered', async () => {
    const {user} = await server.createMember();

    const response = await postJson('/auth/email-code/verify', await receiveCode(user.email));

    expect(response.body).toEqual({isRegistered: true});
  });

  it('refuses a wrong code alike for a registered and a new address', async () => {
    const {user} = await server.createMember();

    const registered = await postJson('/auth/email-code/verify', {email: user.email, code: '1'});
    const unregistered = await postJson('/auth/email-code/verify', {email: generateEmail(), code: '1'});

    expect(registered).toMatchObject({status: 422, body: unregistered.body});
  });
});

describe('POST /auth/sign-up', () => {
  it('creates a signed-in user without a team', async () => {
    const {body} = await postSignUp(await receiveCode());

    const response = await server.createClient(body.token).get('/auth/session');
    expect(response.body).toMatchObject({user: {displayName: 'Ola Nowak', locale: 'pl'}, team: null});
  });

  it('accepts the code as the mail prints it', async () => {
    const {email} = await receiveCode();
    const [code] = /^\d{4} \d{4}$/m.exec(server.mailer.inbox[0].text);

    expect((await postSignUp({email, code})).status).toBe(200);
  });

  it('accepts an earlier code after a second mail', async () => {
    const firstCode = await receiveCode();
    await receiveCode(firstCode.email);

    expect((await postSignUp(firstCode)).status).toBe(200);
  });

  it("refuses another address's code", async () => {
    const {code} = await receiveCode();
    const {email} = await receiveCode();

    expect((await postSignUp({email, code})).body.code).toBe('invalid_code');
  });

  it('refuses a code after 30 minutes', async () => {
    const emailCode = await receiveCode();
    server.clock.advanceBy(30 * MINUTE_MS);

    expect((await postSignUp(emailCode)).body.code).toBe('invalid_code');
  });

  it('redeems a code once under concurrent requests', async () => {
    const emailCode = await receiveCode();

    const responses = await Promise.all([postSignUp(emailCode), postSignUp(emailCode)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 422]);
  });

  it('returns 429 for the correct code after five wrong ones', async () => {
    const {email, code} = await receiveCode();
    for (let index = 0; index < 5; index++) await postSignUp({email, code: '1'});

    expect((await postSignUp({email, code})).status).toBe(429);
  });

  it('refuses a password of seven characters', async () => {
    const response = await postSignUp({...(await receiveCode()), password: '1234567'});

    expect(response.body.details.issues).toEqual([{path: ['password'], code: 'too_short', params: {min: 8}}]);
  });

  it('does not replace an existing account', async () => {
    const {user} = await server.createMember();

    expect((await postSignUp(await receiveCode(user.email))).body.code).toBe('already_registered');
  });
});

describe('POST /auth/password-reset', () => {
  it('replaces the password', async () => {
    const {email} = (await server.createMember()).user;

    await postPasswordReset(await receiveCode(email));

    expect((await postJson('/auth/sign-in', {email, password: TEST_PASSWORD})).status).toBe(401);
    expect((await postJson('/auth/sign-in', {email, password: NEW_PASSWORD})).status).toBe(200);
  });

  it('leaves only the new token valid', async () => {
    const {user, client} = await server.createMember();

    const {body} = await postPasswordReset(await receiveCode(user.email));

    expect((await client.get('/auth/session')).status).toBe(401);
    expect((await server.createClient(body.token).get('/auth/session')).status).toBe(200);
  });

  it('refuses a code that a sign-up has used', async () => {
    const emailCode = await receiveCode();
    await postSignUp(emailCode);

    expect((await postPasswordReset(emailCode)).body.code).toBe('invalid_code');
  });
});

describe('PUT /account/password', () => {
  it("revokes the user's other tokens and keeps the caller's", async () => {
    const {user, client} = await server.createMember();
    const {body} = await postJson('/auth/sign-in', {email: user.email, password: TEST_PASSWORD});

    await client.put('/account/password').send({currentPassword: TEST_PASSWORD, password: NEW_PASSWORD});

    expect((await server.createClient(body.token).get('/auth/session')).status).toBe(401);
    expect((await client.get('/auth/session')).status).toBe(200);
  });

  it('requires the current password', async () => {
    const {client} = await server.createMember();

    const response = await client
      .put('/account/password')
      .send({currentPassword: 'x', password: NEW_PASSWORD});

    expect(response.body.code).toBe('wrong_password');
  });
});
