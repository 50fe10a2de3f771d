import axios, {type AxiosAdapter, type AxiosRequestConfig} from 'axios';
import {TEAM_HEADER} from '@domain/accountRules';
import {convertHttpError, hasErrorCode} from './apiError';
import type {HttpMethod, PathFor, RequestInput, ResponseBody} from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

type TransferOptions = Pick<
  AxiosRequestConfig,
  'headers' | 'signal' | 'timeout' | 'responseType' | 'onUploadProgress' | 'onDownloadProgress'
>;

interface UntypedRequest extends TransferOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

type RequestArguments<Input> = object extends Input
  ? [request?: Input & TransferOptions]
  : [request: Input & TransferOptions];

/** One method per HTTP verb, typed by the server's OpenAPI file. Each rejects with an `ApiError`. */
export type ApiClient = {
  [Method in HttpMethod]: <Path extends PathFor<Method>>(
    pathTemplate: Path,
    ...request: RequestArguments<RequestInput<Method, Path>>
  ) => Promise<ResponseBody<Method, Path>>;
};

/** Fixed for the life of a client, so that pending work is never sent as another user or to another team. */
interface Identity {
  token?: string;
  teamId?: string;
}

interface ApiClientOptions extends Identity {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  onUnauthorized?: () => void;
}

export function createRequestHeaders({token, teamId}: Identity): Record<string, string> {
  return {...(token && {Authorization: `Bearer ${token}`}), ...(teamId && {[TEAM_HEADER]: teamId})};
}

export function createApiClient({
  apiUrl,
  httpAdapter,
  token,
  teamId,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: createRequestHeaders({token, teamId}),
  });

  function createMethod(method: HttpMethod) {
    return async (pathTemplate: string, {path = {}, query, body, ...options}: UntypedRequest = {}) => {
      const url = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
        encodeURIComponent(String(path[name])),
      );
      try {
        return (await http.request<unknown>({...options, method, url, params: query, data: body})).data;
      } catch (httpError) {
        const error = convertHttpError(httpError);
        if (hasErrorCode(error, 'unauthorized')) onUnauthorized?.();
        throw error;
      }
    };
  }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  } as ApiClient;
}
