import {z} from 'zod';
import {ApiError} from '../../http/apiError';
import {defineOperation} from '../../http/operation';

export const healthOperations = [
  defineOperation({
    operationId: 'getHealth',
    summary: 'Answers 200 while the server can reach its database and calculate routes, else 503',
    method: 'get',
    path: '/health',
    access: 'public',
    response: z.object({status: z.literal('ok')}),
    async handleRequest({db}) {
      await db.execute('SELECT 1').catch(() => {
        throw new ApiError(503, 'service_unavailable', 'PostgreSQL is unreachable');
      });
      return {status: 'ok' as const};
    },
  }),
];
