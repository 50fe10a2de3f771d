import {once} from 'node:events';
import http from 'node:http';
import {json} from 'node:stream/consumers';
import {afterAll, beforeEach} from 'vitest';

export const createEvent = data => `data: ${JSON.stringify(data)}\n\n`;
export const createDelta = (delta, finishReason = null) =>
  createEvent({choices: [{index: 0, delta, finish_reason: finishReason}]});
export const DONE_EVENT = 'data: [DONE]\n\n';
export const STOP_EVENTS = createDelta({}, 'stop') + DONE_EVENT;

/** Starts a loopback stand-in for a model server. A test replaces `respond`. */
export async function startModelServer() {
  const modelServer = {
    requests: [],
    respond: undefined,
    setEvents(...events) {
      modelServer.respond = response => response.end(events.join(''));
    },
  };
  const httpServer = http.createServer(async (request, response) => {
    const {url, headers} = request;
    modelServer.requests.push({
      url,
      headers,
      response,
      closed: once(response, 'close'),
      body: await json(request),
    });
    await modelServer.respond(response.setHeader('Content-Type', 'text/event-stream'));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  modelServer.baseUrl = `http://127.0.0.1:${httpServer.address().port}/v1`;
  beforeEach(() => void (modelServer.requests.length = 0));
  afterAll(() => httpServer.close().closeAllConnections());
  return modelServer;
}
