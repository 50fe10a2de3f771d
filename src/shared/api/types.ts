import type {components, paths} from './schema.generated';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathFor<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

type RequestBody<Operation> = Operation extends {requestBody: {content: infer Content}}
  ? {body: Content extends {'application/json': infer Body} ? Body : FormData}
  : {body?: never};

/** The `path`, `query` and `body` that an operation takes. */
export type RequestInput<Method extends HttpMethod, Path extends keyof paths> = RequestBody<
  paths[Path][Method]
> &
  (paths[Path][Method] extends {parameters: infer Parameters} ? Parameters : never);

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method] extends {
  responses: {200: {content: infer Content}};
}
  ? Content extends {'application/json': infer Body}
    ? Body
    : Content extends {'text/plain': string}
      ? string
      : ArrayBuffer
  : void;
