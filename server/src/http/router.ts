import {Router, type Request, type RequestHandler, type Response} from 'express';
import {z} from 'zod';
import type {Dependencies} from '../dependencies';
import {authorizeRequest, type Account} from './authentication';
import {createValidationError} from './errorHandler';
import type {Operation} from './operation';
import {readJsonBody, readUploadedFile} from './requestBody';
import {createUserLimiter, type UserLimiter} from './userLimiter';

function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}

function createRequestHandler(
  dependencies: Dependencies,
  userLimiter: UserLimiter,
  operation: Operation,
): RequestHandler {
  async function runOperation(caller: Account | null, request: Request, response: Response): Promise<void> {
    // The client has disconnected while the request was waiting.
    if (request.socket.destroyed) return;
    const result = await operation.handleRequest(dependencies, {
      caller,
      params: operation.params ? parseInput(operation.params, request.params) : {},
      query: operation.query ? parseInput(operation.query, request.query) : {},
      body: operation.body && parseInput(operation.body, await readJsonBody(request, response)),
      file: operation.upload && (await readUploadedFile(operation.upload, request, response)),
      request,
      response,
    });

    // Parsing removes undeclared properties, so a response never holds more than openapi.json states.
    if (operation.response instanceof z.ZodType) response.json(operation.response.parse(result));
    else if (!operation.response) response.status(204).end();
  }

  return async (request, response) => {
    // Authorization and the limiter come first, so that the body of a refused or waiting request is not read.
    const caller = await authorizeRequest(dependencies, operation, request);
    if (caller) await userLimiter.runRequest(caller.user.id, () => runOperation(caller, request, response));
    else await runOperation(null, request, response);
  };
}

export function createRouter(dependencies: Dependencies, operations: readonly Operation[]): Router {
  const router = Router();
  const userLimiter = createUserLimiter(dependencies);
  for (const operation of operations) {
    const expressPath = operation.path.replace(/\{(\w+)\}/g, ':$1');
    router[operation.method](expressPath, createRequestHandler(dependencies, userLimiter, operation));
  }
  return router;
}
