import {expect, it, vi} from 'vitest';
import {MAX_JSON_BYTE_COUNT} from '../../src/http/requestBody';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();

const postJsonText = text => server.createClient().post('/auth/sign-in').type('json').send(text);

it('returns not_found for an unknown path', async () => {
  expect(await server.createClient().get('/unknown')).toMatchObject({status: 404, body: {code: 'not_found'}});
});

it('returns malformed_request for invalid JSON', async () => {
  expect(await postJsonText('{"email":')).toMatchObject({status: 400, body: {code: 'malformed_request'}});
});

it('returns payload_too_large for a body above the limit', async () => {
  const response = await postJsonText(JSON.stringify({email: 'a'.repeat(MAX_JSON_BYTE_COUNT)}));

  expect(response).toMatchObject({status: 413, body: {code: 'payload_too_large'}});
});

it('logs an unexpected error without sending its message', async () => {
  const {client} = await server.createMember();
  vi.spyOn(server.dependencies.db, 'queryRows').mockRejectedValueOnce(new Error('internal detail'));

  const response = await client.get('/vehicles');

  expect(response.body).toEqual({code: 'internal_error', message: 'Unexpected server error'});
  expect(server.logLines.join('')).toContain('internal detail');
});
