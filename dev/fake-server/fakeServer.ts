import {once} from 'node:events';
import http from 'node:http';
import type {AddressInfo} from 'node:net';
import {json as readJson} from 'node:stream/consumers';
import {handleRequest, type RefusalError} from './handlers';

async function getResponseBody(request: http.IncomingMessage): Promise<unknown> {
  const {method, url = '', headers} = request;
  return handleRequest(`${method} ${url.split('?')[0]}`, {
    body: headers['content-type'] === 'application/json' ? await readJson(request) : undefined,
    token: headers.authorization?.replace('Bearer ', '') ?? '',
  });
}

/** A string is a chat answer, and bytes are a compressed tile. */
function sendResponse(response: http.ServerResponse, status: number, body: unknown): void {
  if (body === undefined) response.writeHead(204).end();
  else if (typeof body === 'string') response.writeHead(status, {'Content-Type': 'text/plain'}).end(body);
  else if (body instanceof Uint8Array) response.writeHead(status, {'Content-Encoding': 'gzip'}).end(body);
  else response.writeHead(status, {'Content-Type': 'application/json'}).end(JSON.stringify(body));
}

/** Serves canned responses on a free loopback port. */
export async function startFakeServer(): Promise<{url: string; stop(): void}> {
  const server = http.createServer((request, response) => {
    getResponseBody(request).then(
      body => sendResponse(response, 200, body),
      ({status = 400, code = 'malformed_request', message}: Partial<RefusalError>) =>
        sendResponse(response, status, {code, message}),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
