import type {Request, Response} from 'express';
import type {z} from 'zod';
import type {Role} from '@domain/account';
import type {Dependencies} from '../dependencies';
import type {Account, Member} from './authentication';

/** `account` is any signed-in user, with or without a team. A role also admits the roles above it. */
export type Access = 'public' | 'account' | Role;

type Caller<OperationAccess extends Access> = OperationAccess extends 'public'
  ? null
  : OperationAccess extends 'account'
    ? Account
    : Member;

/** A response that is not JSON. The handler writes it to `input.response`. */
export interface RawResponse {
  contentType: string;
}

/** A multipart request with one file. */
export interface Upload {
  fieldName: string;
  maxByteCount: number;
}

type ResponseBody<Schema> = Schema extends z.ZodType ? z.input<Schema> : void;

/** One endpoint. The router, the access checks, validation and `openapi.json` all derive from it. */
export interface Operation<
  OperationAccess extends Access = Access,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  OperationUpload extends Upload | undefined = Upload | undefined,
  ResponseSchema extends z.ZodType | RawResponse | undefined = z.ZodType | RawResponse | undefined,
> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/vehicles/{vehicleId}`. */
  path: string;
  access: OperationAccess;
  /** After the trial has expired, an operation other than GET is refused unless this is true. */
  isAllowedAfterTrial?: boolean;
  /** Also admits a former member, with `caller.removedAt` set. The handler must return none of the team's data. */
  isAllowedAfterRemoval?: boolean;
  params?: Params;
  query?: Query;
  body?: Body;
  upload?: OperationUpload;
  /** Omitted for status 204. */
  response?: ResponseSchema;
  handleRequest(
    dependencies: Dependencies,
    input: {
      caller: Caller<OperationAccess>;
      params: z.output<Params>;
      query: z.output<Query>;
      body: z.output<Body>;
      file: OperationUpload extends Upload ? Buffer : undefined;
      request: Request;
      response: Response;
    },
  ): Promise<ResponseBody<ResponseSchema>>;
}

/** Infers the handler's input and result types from the schemas. */
export function defineOperation<
  OperationAccess extends Access,
  Params extends z.ZodObject = never,
  Query extends z.ZodObject = never,
  Body extends z.ZodType = never,
  OperationUpload extends Upload | undefined = undefined,
  ResponseSchema extends z.ZodType | RawResponse | undefined = undefined,
>(operation: Operation<OperationAccess, Params, Query, Body, OperationUpload, ResponseSchema>): Operation {
  return operation;
}
