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
    body: syncRequestSchema,
    response: syncResponseSchema,
    async handleRequest(dependencies, {caller, body}) {
      const results = await pushMutations(dependencies, caller, body);
      return {results, ...(await pullChanges(dependencies.db, caller.team.id, caller.user, body.cursor))};
    },
  }),
];
