import {z} from 'zod';
import {defineOperation} from '../../http/operation';
import {idSchema} from '../../http/schemas';
import {sessionSchema} from '../auth/schemas';
import {codeSchema} from '../users/schemas';
import {joinTeam} from './joining';
import {listTeamMembers} from './members';
import {leaveTeam, removeMember, setMemberRole, transferOwnership} from './membership';
import {inviteSchema, teamMemberSchema} from './schemas';
import {getInviteCode, rotateInviteCode} from './service';

const userIdSchema = z.object({userId: idSchema});

export const memberOperations = [
  defineOperation({
    operationId: 'listTeamMembers',
    summary: "Returns the members of the caller's team by name",
    method: 'get',
    path: '/team/members',
    access: 'driver',
    response: z.object({members: z.array(teamMemberSchema)}),
    handleRequest: async ({db}, {caller}) => ({members: await listTeamMembers(db, caller.team.id)}),
  }),

  defineOperation({
    operationId: 'getInviteCode',
    summary: "Returns the team's invite code",
    method: 'get',
    path: '/team/invite-code',
    access: 'owner',
    response: inviteSchema,
    handleRequest: async ({db}, {caller}) => ({inviteCode: await getInviteCode(db, caller.team.id)}),
  }),

  defineOperation({
    operationId: 'rotateInviteCode',
    summary: "Replaces the team's invite code",
    method: 'post',
    path: '/team/invite-code',
    access: 'owner',
    response: inviteSchema,
    handleRequest: async ({db}, {caller}) => ({inviteCode: await rotateInviteCode(db, caller.team.id)}),
  }),

  defineOperation({
    operationId: 'joinTeam',
    summary: 'Makes the caller a driver in the team that has the invite code',
    method: 'post',
    path: '/team/join',
    access: 'account',
    body: z.object({inviteCode: codeSchema}),
    response: sessionSchema,
    handleRequest: (dependencies, {caller, body, request}) =>
      joinTeam(dependencies, caller.user, body.inviteCode, request.ip ?? ''),
  }),

  defineOperation({
    operationId: 'leaveTeam',
    summary: "Deletes the caller's membership and unassigns their live routes",
    method: 'delete',
    path: '/team/membership',
    access: 'driver',
    isAllowedAfterTrial: true,
    handleRequest: (dependencies, {caller}) => leaveTeam(dependencies, caller),
  }),

  defineOperation({
    operationId: 'setMemberRole',
    summary: 'Makes a member a driver or a dispatcher',
    method: 'put',
    path: '/team/members/{userId}/role',
    access: 'owner',
    params: userIdSchema,
    body: z.object({role: z.enum(['driver', 'dispatcher'])}),
    handleRequest: (dependencies, {caller, params, body}) =>
      setMemberRole(dependencies, caller, params.userId, body.role),
  }),

  defineOperation({
    operationId: 'transferOwnership',
    summary: 'Makes a member the owner, and the caller a dispatcher',
    method: 'put',
    path: '/team/owner',
    access: 'owner',
    body: userIdSchema,
    handleRequest: (dependencies, {caller, body}) => transferOwnership(dependencies, caller, body.userId),
  }),

  defineOperation({
    operationId: 'removeMember',
    summary: 'Removes a member, unassigns their live routes and replaces the invite code',
    method: 'delete',
    path: '/team/members/{userId}',
    access: 'owner',
    params: userIdSchema,
    handleRequest: (dependencies, {caller, params}) => removeMember(dependencies, caller, params.userId),
  }),
];
