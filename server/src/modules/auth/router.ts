import {z} from 'zod';
import {formatEmailCodeLink} from '@domain/emailCode';
import {defineOperation} from '../../http/operation';
import {composeEmailCodeMail} from '../../mail/emailCodeMail';
import {sendEmailCode} from './emailCodes';
import {
  credentialsSchema,
  emailCodeRequestSchema,
  emailCodeSchema,
  emailLinkQuerySchema,
  newSessionSchema,
  passwordResetSchema,
  sessionSchema,
  signUpSchema,
} from './schemas';
import {getRegistrationStatus, resetPassword, signIn, signUp} from './service';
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
    operationId: 'sendEmailCode',
    summary: 'Mails a one-time code and a link, whether or not the address is registered',
    method: 'post',
    path: '/auth/email-code',
    access: 'public',
    body: emailCodeRequestSchema,
    handleRequest: (dependencies, {body, request}) => sendEmailCode(dependencies, body, request.ip ?? ''),
  }),

  defineOperation({
    operationId: 'openEmailLink',
    summary: 'Returns the mail as a page that opens the app. It neither checks nor uses the code',
    method: 'get',
    path: '/auth/email-link',
    access: 'public',
    query: emailLinkQuerySchema,
    response: {contentType: 'text/html'},
    handleRequest(_dependencies, {query, response}) {
      const appLink = formatEmailCodeLink(query);
      response.set('Refresh', `0; url=${appLink}`);
      response.send(composeEmailCodeMail(query, query.locale, appLink).html);
      return Promise.resolve();
    },
  }),

  defineOperation({
    operationId: 'verifyEmailCode',
    summary: 'Checks a one-time code without using it up',
    method: 'post',
    path: '/auth/email-code/verify',
    access: 'public',
    body: emailCodeSchema,
    response: z.object({isRegistered: z.boolean()}),
    handleRequest: (dependencies, {body, request}) =>
      getRegistrationStatus(dependencies, body, request.ip ?? ''),
  }),

  defineOperation({
    operationId: 'signUp',
    summary: 'Exchanges a one-time code for a new account without a team',
    method: 'post',
    path: '/auth/sign-up',
    access: 'public',
    body: signUpSchema,
    response: newSessionSchema,
    handleRequest: (dependencies, {body, request}) => signUp(dependencies, body, request.ip ?? ''),
  }),

  defineOperation({
    operationId: 'resetPassword',
    summary: 'Exchanges a one-time code for a new password, and revokes all earlier tokens',
    method: 'post',
    path: '/auth/password-reset',
    access: 'public',
    body: passwordResetSchema,
    response: newSessionSchema,
    handleRequest: (dependencies, {body, request}) => resetPassword(dependencies, body, request.ip ?? ''),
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
