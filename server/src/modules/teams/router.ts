import {pipeline} from 'node:stream/promises';
import {defineOperation} from '../../http/operation';
import {sessionSchema} from '../auth/schemas';
import {nameBodySchema} from '../users/schemas';
import {createTeamArchive} from './export/archive';
import {createOwnTeam} from './joining';
import {memberOperations} from './memberRouter';
import {deleteTeam} from './membership';
import {fuelPricesBodySchema, teamSchema} from './schemas';
import {updateTeam} from './service';

export const teamOperations = [
  defineOperation({
    operationId: 'createTeam',
    summary: 'Creates a team that the caller owns, and starts its trial',
    method: 'post',
    path: '/team',
    access: 'account',
    body: nameBodySchema,
    response: sessionSchema,
    handleRequest: (dependencies, {caller, body}) => createOwnTeam(dependencies, caller.user, body.name),
  }),

  defineOperation({
    operationId: 'renameTeam',
    summary: 'Renames the team',
    method: 'put',
    path: '/team/name',
    access: 'owner',
    body: nameBodySchema,
    response: teamSchema,
    handleRequest: (dependencies, {caller, body}) =>
      updateTeam(dependencies, caller.team.id, {name: body.name}),
  }),

  defineOperation({
    operationId: 'setFuelPrices',
    summary: 'Sets the prices that apply to a route without a live fuel price',
    method: 'put',
    path: '/team/fuel-prices',
    access: 'dispatcher',
    body: fuelPricesBodySchema,
    response: teamSchema,
    handleRequest: (dependencies, {caller, body}) =>
      updateTeam(dependencies, caller.team.id, {fuelPrices: body}),
  }),

  defineOperation({
    operationId: 'exportTeam',
    summary: "Streams the team's data as a ZIP archive of JSON files and images",
    method: 'get',
    path: '/team/export',
    access: 'owner',
    response: {contentType: 'application/zip'},
    handleRequest: ({db}, {caller, response}) =>
      pipeline(createTeamArchive(db, caller.team), response.attachment('gabarit-export.zip')),
  }),

  defineOperation({
    operationId: 'deleteTeam',
    summary: "Deletes the team and all its data. The body repeats the team's name",
    method: 'post',
    path: '/team/delete',
    access: 'owner',
    isAllowedAfterTrial: true,
    body: nameBodySchema,
    handleRequest: (dependencies, {caller, body}) => deleteTeam(dependencies, caller, body.name),
  }),

  ...memberOperations,
];
