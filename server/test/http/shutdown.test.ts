import {EventEmitter, once} from 'node:events';
import {expect, it} from 'vitest';
import {startHttpServer} from '../../src/server';

it('completes a request that is in progress when the server stops', async () => {
  const events = new EventEmitter();
  const server = await startHttpServer(
    (_request, response) => events.emit('request', response),
    '127.0.0.1',
    0,
  );
  const pendingResponse = fetch(server.url);
  const [serverResponse] = await once(events, 'request');

  const stopped = server.stop();
  serverResponse.end('complete');

  expect(await (await pendingResponse).text()).toBe('complete');
  await stopped;
});
