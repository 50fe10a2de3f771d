import {createEmptyPage} from '@domain/sync/protocol';
import {ApiError} from '../../http/apiError';
import {defineOperation} from '../../http/operation';
import {pullChanges} from './pullChanges';
import {pushMutations} from './pushMutations';
import {syncRequestSchema, syncResponseSchema} from './schemas';

export const syncOperations = [
  defineOperation({
    operationId: 'synchronize',
    summary: 'Applies each mutation once, and returns its result and the changes since the cursor',
    method: 'post',
    path: '/sync',
    access: 'driver',
    // An expired team still reads through this operation. Each mutation is checked against the trial by itself.
    isAllowedAfterTrial: true,
    isAllowedAfterRemoval: true,
    body: syncRequestSchema,
    response: syncResponseSchema,
    async handleRequest(dependencies, {caller, body}) {
      if (caller.removedAt && body.mutations.length === 0)
        throw new ApiError(403, 'team_required', `The membership ended at removedAt ${caller.removedAt}`);
      const results = await pushMutations(dependencies, caller, body);
      if (caller.removedAt) return {results, ...createEmptyPage(body.cursor)};
      return {results, ...(await pullChanges(dependencies.db, caller.team.id, caller.user, body.cursor))};
    },
  }),
];
