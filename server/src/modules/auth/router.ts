import {defineOperation} from '../../http/operation';
import {credentialsSchema, newSessionSchema, sessionSchema} from './schemas';
import {signIn} from './service';
import {revokeSession} from './sessions';

export const authOperations = [
  defineOperation({
    operationId: 'signIn',
    summary: 'Exchanges an e-mail address and a password for a bearer token',
    method: 'post',
    path: '/auth/sign-in',
    access: 'public',
    body: credentialsSchema,
    response: newSessionSchema,
    handleRequest: (dependencies, {body, request}) => signIn(dependencies, body, request.ip ?? ''),
  }),

  defineOperation({
    operationId: 'signOut',
    summary: 'Revokes the bearer token',
    method: 'post',
    path: '/auth/sign-out',
    access: 'account',
    handleRequest: (dependencies, {caller}) => revokeSession(dependencies, caller.token),
  }),

  defineOperation({
    operationId: 'getSession',
    summary: 'Returns the signed-in user and their team',
    method: 'get',
    path: '/auth/session',
    access: 'account',
    response: sessionSchema,
    handleRequest: (_dependencies, {caller}) => Promise.resolve({user: caller.user, team: caller.team}),
  }),
];
