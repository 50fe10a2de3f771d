import type {Role} from '@domain/account';
import {createEmptyPage} from '@domain/sync/protocol';
import type {HttpMethod, PathFor, RequestInput, ResponseBody, Schemas} from '@/shared/api/types';
import {buildStraightDirections} from '@test/factories/route';
import {buildScan} from '@test/factories/scan';
import {COMPANIES, DEPOT} from '../../server/dev/sample-region/landmarks';
import {SAMPLE_TILES_PATH} from '../../server/dev/sample-region/paths';
import {createTileStore} from '../../server/src/modules/tiles/tileStore';
import type {DevState} from '../simulator/devState';
import {
  CHAT_ANSWER,
  CHAT_TOPICS,
  createChanges,
  createGeocodeResult,
  createPlanPreview,
  createUser,
  FUEL_SEARCH,
  TEAM,
  TEST_USERS,
  VEHICLE,
} from './cannedData';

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
const usersByEmail = new Map(TEST_USERS.map(user => [user.email, user]));
const tileStore = createTileStore(SAMPLE_TILES_PATH);

function createUnsupportedError(subject: string): RefusalError {
  return new RefusalError(503, 'service_unavailable', `The fake server does not support ${subject}`);
}

function getUser(email: string, errorCode = 'unauthorized'): Schemas['User'] {
  const user = usersByEmail.get(email);
  if (!user) throw new RefusalError(401, errorCode, `No user has the email ${email}`);
  return user;
}

function createSession(user: Schemas['User']): Schemas['NewSession'] {
  return {token: user.email, user, team: user.teamId ? TEAM : null};
}

function joinTeam(email: string, role: Role): Schemas['Session'] {
  return createSession(Object.assign(getUser(email), {teamId: TEAM.id, role}));
}

// Every password and code is accepted, and a user's token is their e-mail address.
const API_HANDLERS: ApiHandlers<'get'> & ApiHandlers<'post'> & ApiHandlers<'put'> & ApiHandlers<'delete'> = {
  'POST /auth/sign-in': ({body}) => createSession(getUser(body.email, 'invalid_credentials')),
  'POST /auth/email-code': () => undefined,
  'POST /auth/email-code/verify': ({body}) => ({isRegistered: usersByEmail.has(body.email)}),
  'POST /auth/sign-up': ({body: {email, name, locale}}) => {
    usersByEmail.set(email, {...createUser(email, name, 'driver'), locale, teamId: null});
    return createSession(getUser(email));
  },
  'POST /auth/password-reset': ({body}) => createSession(getUser(body.email)),
  'POST /auth/sign-out': () => undefined,
  'GET /auth/session': ({token}) => createSession(getUser(token)),
  'PUT /account/locale': ({body, token}) => Object.assign(getUser(token), {locale: body.locale}),
  'POST /team': ({token}) => joinTeam(token, 'owner'),
  'POST /team/join': ({token}) => joinTeam(token, 'driver'),
  'GET /team/members': () => ({members: [...usersByEmail.values()].filter(user => user.teamId)}),
  'GET /team/invite-code': () => ({inviteCode: 'FAKE2345'}),
  'GET /vehicles': () => ({vehicles: [VEHICLE], defaultVehicleId: VEHICLE.id}),
  'POST /sync': ({body, token}) => {
    // Nothing is stored. After this refusal, the app keeps its changes queued and visible.
    if (body.mutations.length > 0) throw createUnsupportedError('mutations');
    const page = {...createEmptyPage(CURSOR), results: []};
    return body.cursor === CURSOR
      ? page
      : {...page, changes: createChanges(getUser(token).id), isReset: true};
  },
  'GET /geocode': () => ({results: Object.values(COMPANIES).map(createGeocodeResult)}),
  'GET /geocode/reverse': () => createGeocodeResult(DEPOT),
  'POST /route': ({body}) => {
    const directions = buildStraightDirections(body.stops);
    return {...directions, alternatives: [{...directions, preferences: ['fastest']}], timeSavedMin: null};
  },
  'POST /plans/preview': ({body}) => createPlanPreview(body),
  'GET /fuel': () => FUEL_SEARCH,
  'POST /scans': () => buildScan(),
  'POST /chat': () => CHAT_ANSWER,
  'GET /chat/messages': () => ({messages: []}),
  'DELETE /chat/messages': () => undefined,
  'GET /chat/topics': () => ({topics: CHAT_TOPICS}),
  'GET /tiles/metadata': () => tileStore.getTileSet().metadata,
};

const DEV_HANDLERS = {
  'GET /dev/state': (): DevState => ({now: new Date().toISOString(), depot: DEPOT}),
  'GET /dev/mails': () => [
    {to: 'any address', subject: 'The fake server accepts every code', text: '1234 5678'},
  ],
};

/** Returns the response body for `endpoint`, such as `GET /vehicles`, or undefined for status 204. */
export function handleRequest(endpoint: string, request: FakeRequest<unknown>): unknown {
  const [, z, x, y] = /^GET \/tiles\/(\d+)\/(\d+)\/(\d+)$/.exec(endpoint) ?? [];
  if (z) return tileStore.getTileSet().findTile(Number(z), Number(x), Number(y)) ?? undefined;

  const handler = ({...API_HANDLERS, ...DEV_HANDLERS} as UntypedHandlers)[endpoint];
  if (!handler) throw createUnsupportedError(endpoint);
  return handler(request);
}
