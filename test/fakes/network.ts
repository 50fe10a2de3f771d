import {AxiosError} from 'axios';
import {createStore} from 'zustand';

class ErrorResponse {
  constructor(status, data) {
    Object.assign(this, {status, data});
  }
}

export function createErrorResponse(status, code, details) {
  return new ErrorResponse(status, {code, message: code, details});
}

/** Fakes the HTTP adapter and the connectivity service. A request without a response fails as a network error. */
export function createFakeNetwork() {
  const onlineStore = createStore(() => true);
  const responses = [];
  const requests = [];

  const matchesPattern = (pattern, request) =>
    new RegExp(`^${pattern.replace(/\{\w+\}/g, '[^/]+')}$`).test(`${request.method} ${request.url}`);

  return {
    connectivity: {isOnline: onlineStore.getState, subscribe: onlineStore.subscribe},
    setOnline: isOnline => onlineStore.setState(isOnline),

    /** `pattern` is such as `PUT /vehicles/{vehicleId}`. `response` is a body, an error response or a function of the request. */
    setResponse: (pattern, response) => void responses.unshift({pattern, response}),
    getRequests: pattern => requests.filter(request => matchesPattern(pattern, request)),

    async httpAdapter(config) {
      const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      if (!onlineStore.getState()) throw networkError;

      const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      const request = {
        method: config.method.toUpperCase(),
        url: config.url,
        query: config.params,
        body,
        config,
      };
      requests.push(request);
      const match = responses.find(({pattern}) => matchesPattern(pattern, request));
      if (!match) throw networkError;

      const result = typeof match.response === 'function' ? await match.response(request) : match.response;
      if (result instanceof ErrorResponse)
        throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, result);
      return {status: 200, data: result, headers: {}, config};
    },
  };
}
