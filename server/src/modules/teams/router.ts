import {z} from 'zod';
import {defineOperation} from '../../http/operation';
import {listTeamMembers} from './members';
import {teamMemberSchema} from './schemas';

export const teamOperations = [
  defineOperation({
    operationId: 'listTeamMembers',
    summary: "Returns the members of the caller's team by name",
    method: 'get',
    path: '/team/members',
    access: 'driver',
    response: z.object({members: z.array(teamMemberSchema)}),
    handleRequest: async ({db}, {caller}) => ({members: await listTeamMembers(db, caller.team.id)}),
  }),
];
