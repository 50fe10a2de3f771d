import {createEmptyPage} from '@domain/sync/protocol';
import type {HttpMethod, PathFor, RequestInput, ResponseBody} from '@/shared/api/types';
import {buildStraightDirections} from '@test/factories/route';
import {buildScan} from '@test/factories/scan';
import {COMPANIES, DEPOT} from '../../server/dev/sample-region/landmarks';
import {SAMPLE_TILES_PATH} from '../../server/dev/sample-region/paths';
import {createTileStore} from '../../server/src/modules/tiles/tileStore';
import type {DevState} from '../simulator/devState';
import {ACCOUNTS, CHAT_TOPICS, createGeocodeResult, FUEL_SEARCH, TEAM, VEHICLE} from './cannedData';

interface FakeRequest<Body> {
  body: Body;
  token: string;
}

type UntypedHandlers = Partial<Record<string, (request: FakeRequest<unknown>) => unknown>>;

type ApiHandlers<Method extends HttpMethod> = {
  [Path in PathFor<Method> as `${Uppercase<Method>} ${Path}`]?: (
    request: FakeRequest<RequestInput<Method, Path>['body']>,
  ) => ResponseBody<Method, Path>;
};

export class RefusalError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

const CURSOR = 'canned';
const tileStore = createTileStore(SAMPLE_TILES_PATH);

function createUnsupportedError(subject: string): RefusalError {
  return new RefusalError(503, 'service_unavailable', `The fake server does not support ${subject}`);
}

function getAccount(token: string) {
  const account = ACCOUNTS.find(candidate => candidate.token === token);
  if (!account) throw new RefusalError(401, 'unauthorized', 'Bearer token is unknown');
  return account;
}

const API_HANDLERS: ApiHandlers<'get'> & ApiHandlers<'post'> & ApiHandlers<'put'> = {
  'POST /auth/sign-in': ({body}) => {
    const account = ACCOUNTS.find(
      ({user, password}) => user.email === body.email && password === body.password,
    );
    if (!account) throw new RefusalError(401, 'invalid_credentials', 'email or password is incorrect');
    return {token: account.token, user: account.user, team: TEAM};
  },
  'POST /auth/sign-out': () => undefined,
  'GET /auth/session': ({token}) => ({user: getAccount(token).user, team: TEAM}),
  'PUT /account/locale': ({body, token}) => Object.assign(getAccount(token).user, {locale: body.locale}),
  'GET /team/members': () => ({members: ACCOUNTS.map(({user}) => user)}),
  'GET /team/invite-code': () => ({inviteCode: 'FAKE2345'}),
  'GET /vehicles': () => ({vehicles: [VEHICLE], defaultVehicleId: VEHICLE.id}),
  'POST /sync': ({body, token}) => {
    // Nothing is stored. After this refusal, the app keeps its changes queued and visible.
    if (body.mutations.length > 0) throw createUnsupportedError('mutations');
    const page = {...createEmptyPage(CURSOR), results: []};
    return body.cursor === CURSOR ? page : {...page, changes: getAccount(token).changes, isReset: true};
  },
  'GET /geocode': () => ({results: Object.values(COMPANIES).map(createGeocodeResult)}),
  'GET /geocode/reverse': () => createGeocodeResult(DEPOT),
  'POST /route': ({body}) => ({...buildStraightDirections(body.stops), alternatives: [], timeSavedMin: null}),
  'GET /fuel': () => FUEL_SEARCH,
  'POST /scans': () => buildScan(),
  'POST /chat': () => 'This answer comes from the fake server.',
  'GET /chat/messages': () => ({messages: []}),
  'GET /chat/topics': () => ({topics: CHAT_TOPICS}),
  'GET /tiles/metadata': () => tileStore.getTileSet().metadata,
};

const DEV_HANDLERS = {
  'GET /dev/state': (): DevState => ({now: new Date().toISOString(), depot: DEPOT}),
  'GET /dev/mails': () => [],
};

/** Returns the response body for `endpoint`, such as `GET /vehicles`, or undefined for status 204. */
export function handleRequest(endpoint: string, request: FakeRequest<unknown>): unknown {
  const [, z, x, y] = /^GET \/tiles\/(\d+)\/(\d+)\/(\d+)$/.exec(endpoint) ?? [];
  if (z) return tileStore.getTileSet().findTile(Number(z), Number(x), Number(y)) ?? undefined;

  const handler = ({...API_HANDLERS, ...DEV_HANDLERS} as UntypedHandlers)[endpoint];
  if (!handler) throw createUnsupportedError(endpoint);
  return handler(request);
}
