import {z} from 'zod';
import {validatePassword} from '@domain/accountRules';
import {createRefinement} from '@domain/validation';
import {defineOperation} from '../../http/operation';
import {idSchema} from '../../http/schemas';
import {isUserDeleted, updateDisplayName, updateLocale} from '../users/repository';
import {localeSchema, nameBodySchema, passwordSchema, userSchema} from '../users/schemas';
import {changePassword, deleteAccount, requirePassword} from './service';

const currentPasswordSchema = z.object({currentPassword: passwordSchema});

export const accountOperations = [
  defineOperation({
    operationId: 'renameUser',
    summary: "Sets the caller's display name",
    method: 'put',
    path: '/account/name',
    access: 'driver',
    body: nameBodySchema,
    response: userSchema,
    async handleRequest({db}, {caller, body}) {
      await updateDisplayName(db, caller.user.id, body.name);
      return {...caller.user, displayName: body.name};
    },
  }),

  defineOperation({
    operationId: 'setLocale',
    summary: "Sets the caller's language",
    method: 'put',
    path: '/account/locale',
    access: 'account',
    body: z.object({locale: localeSchema}),
    response: userSchema,
    async handleRequest({db}, {caller, body}) {
      await updateLocale(db, caller.user.id, body.locale);
      return {...caller.user, locale: body.locale};
    },
  }),

  defineOperation({
    operationId: 'changePassword',
    summary: "Sets the caller's password, and revokes their other tokens",
    method: 'put',
    path: '/account/password',
    access: 'account',
    body: currentPasswordSchema
      .extend({password: passwordSchema})
      .superRefine(createRefinement(validatePassword)),
    async handleRequest(dependencies, {caller, body, request}) {
      await requirePassword(dependencies, caller, body.currentPassword, request.ip ?? '');
      await changePassword(dependencies, caller, body.password);
    },
  }),

  defineOperation({
    operationId: 'deleteAccount',
    summary: "Deletes the caller's account and personal data. Their proofs of delivery stay with the team",
    method: 'post',
    path: '/account/delete',
    access: 'account',
    body: currentPasswordSchema,
    async handleRequest(dependencies, {caller, body, request}) {
      await requirePassword(dependencies, caller, body.currentPassword, request.ip ?? '');
      await deleteAccount(dependencies, caller);
    },
  }),

  defineOperation({
    operationId: 'getAccountDeletion',
    summary: 'Tells a phone whether to erase the data that it holds for a user who is not signed in',
    method: 'get',
    path: '/account/deletion',
    access: 'public',
    query: z.object({userId: idSchema}),
    response: z.object({isDeleted: z.boolean().describe('False for an unknown userId')}),
    handleRequest: async ({db}, {query}) => ({isDeleted: await isUserDeleted(db, query.userId)}),
  }),
];
