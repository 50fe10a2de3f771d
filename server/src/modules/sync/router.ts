import {z} from 'zod';
import {createEmptyPage} from '@domain/sync/protocol';
import {ApiError} from '../../http/apiError';
import {defineOperation} from '../../http/operation';
import {createTextSchema} from '../../http/schemas';
import {MAX_RESTORED_ROUTE_COUNT, restoreMatchingRoutes} from './archive';
import {markBacklogUploaded} from './backlog';
import {pullChanges} from './pullChanges';
import {pushMutations} from './pushMutations';
import {syncRequestSchema, syncResponseSchema} from './schemas';

const MAX_QUERY_LENGTH = 200;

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

      const page = await pullChanges(dependencies.db, caller.team.id, caller.user, body.cursor);
      // A phone also sends no mutations while it downloads further pages, but those advance the cursor.
      const isQueueEmpty = body.mutations.length === 0 && page.cursor === body.cursor;
      if (isQueueEmpty && caller.team.subscriptionState === 'expired')
        await markBacklogUploaded(dependencies.db, caller, body.deviceId);
      return {results, ...page};
    },
  }),

  defineOperation({
    operationId: 'restoreArchivedRoutes',
    summary: `Returns to the sync the latest ${MAX_RESTORED_ROUTE_COUNT} archived routes on which an order matches the query`,
    method: 'post',
    path: '/sync/restore',
    access: 'driver',
    isAllowedAfterTrial: true,
    body: z.object({query: createTextSchema(MAX_QUERY_LENGTH)}),
    response: z.object({routeCount: z.int()}),
    handleRequest: async (dependencies, {caller, body}) => ({
      routeCount: await restoreMatchingRoutes(dependencies, caller, body.query),
    }),
  }),
];
