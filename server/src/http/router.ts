import {Router, type RequestHandler} from 'express';
import {z} from 'zod';
import type {Dependencies} from '../dependencies';
import {authorizeRequest} from './authentication';
import {createValidationError} from './errorHandler';
import type {Operation} from './operation';
import {readJsonBody, readUploadedFile} from './requestBody';

function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}

function createRequestHandler(dependencies: Dependencies, operation: Operation): RequestHandler {
  return async (request, response) => {
    // Authorization comes first, so that the body of a refused request is never read.
    const caller = await authorizeRequest(dependencies, operation, request);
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
  };
}

export function createRouter(dependencies: Dependencies, operations: readonly Operation[]): Router {
  const router = Router();
  for (const operation of operations) {
    const expressPath = operation.path.replace(/\{(\w+)\}/g, ':$1');
    router[operation.method](expressPath, createRequestHandler(dependencies, operation));
  }
  return router;
}
