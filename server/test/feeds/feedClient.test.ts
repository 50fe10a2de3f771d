import {once} from 'node:events';
import {gzipSync} from 'node:zlib';
import express from 'express';
import {afterAll, expect, it} from 'vitest';
import {createFeedClient} from '../../src/feeds/feedClient';

const MAX_BYTE_COUNT = 1000;
const LARGE_BODY = 'x'.repeat(MAX_BYTE_COUNT + 1);

const publisher = express()
  .get('/file.gz', (_request, response) => response.send(gzipSync('content')))
  .get('/encoded', (_request, response) => response.set('Content-Encoding', 'gzip').send(gzipSync('content')))
  .get('/authorization', (request, response) => response.send(request.get('Authorization')))
  .get('/large', (_request, response) => response.send(LARGE_BODY))
  .get('/large.gz', (_request, response) => response.send(gzipSync(LARGE_BODY)))
  .get('/incomplete', (_request, response) => response.write('content'));
const server = publisher.listen(0, '127.0.0.1');
await once(server, 'listening');
const baseUrl = `http://127.0.0.1:${server.address().port}`;
const client = createFeedClient({maxByteCount: MAX_BYTE_COUNT});
const urlWithCredentials = baseUrl.replace('//', '//user:p%40ss@');

afterAll(() => server.close().closeAllConnections());

it.each(['/file.gz', '/encoded'])('decompresses %s', async path => {
  expect(String(await client.fetchFeed(baseUrl + path))).toBe('content');
});

it.each(['/large', '/large.gz'])('rejects %s, which exceeds maxByteCount', async path => {
  await expect(client.fetchFeed(baseUrl + path)).rejects.toThrow('larger than 1000 bytes');
});

it('times out on an incomplete body', async () => {
  await expect(createFeedClient({timeoutMs: 20}).fetchFeed(`${baseUrl}/incomplete`)).rejects.toThrow(
    'timeout',
  );
});

it('sends the credentials of the URL as Basic authentication', async () => {
  expect(String(await client.fetchFeed(`${urlWithCredentials}/authorization`))).toBe(
    `Basic ${btoa('user:p@ss')}`,
  );
});

it('reports an error status without credentials or query', async () => {
  await expect(client.fetchFeed(`${urlWithCredentials}/missing?key=secret`)).rejects.toThrow(
    `Expected HTTP status 200 from ${baseUrl}/missing, got 404`,
  );
});
