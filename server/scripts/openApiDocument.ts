import {OpenApiGeneratorV31, type RouteConfig} from '@asteasolutions/zod-to-openapi';
import {z} from 'zod';
import type {Operation} from '../src/http/operation';
import {MAX_JSON_BYTE_COUNT} from '../src/http/requestBody';
import {errorSchema} from '../src/http/schemas';

type RequestBody = NonNullable<RouteConfig['request']>['body'];

function describeRequestBody({body, upload}: Operation): RequestBody {
  if (body) return {required: true, content: {'application/json': {schema: body}}};
  if (!upload) return undefined;
  const fileSchema = z.string().meta({format: 'binary', maxLength: upload.maxByteCount});
  return {
    required: true,
    content: {'multipart/form-data': {schema: z.object({[upload.fieldName]: fileSchema})}},
  };
}

function describeSuccessResponse({response}: Operation): RouteConfig['responses'] {
  if (!response) return {204: {description: 'Success'}};
  const content =
    response instanceof z.ZodType
      ? {'application/json': {schema: response}}
      : {[response.contentType]: {schema: z.string()}};
  return {200: {description: 'Success', content}};
}

function describeOperation(operation: Operation): RouteConfig {
  const {operationId, summary, method, path, access, params, query} = operation;
  return {
    operationId,
    summary,
    description: `Access: ${access}.`,
    method,
    path,
    security: access === 'public' ? [] : [{bearerToken: []}],
    request: {params, query, body: describeRequestBody(operation)},
    responses: {
      ...describeSuccessResponse(operation),
      default: {description: 'Error', content: {'application/json': {schema: errorSchema}}},
    },
  };
}

export function createOpenApiDocument(operations: readonly Operation[]): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerToken',
      component: {type: 'http', scheme: 'bearer'},
    },
    ...operations.map(operation => ({type: 'route' as const, route: describeOperation(operation)})),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Gabarit API',
      version: '1.0.0',
      description: `A JSON body has at most ${MAX_JSON_BYTE_COUNT} bytes.`,
    },
  });
}
