import {z} from 'zod';
import {ApiError} from '../../http/apiError';
import {defineOperation} from '../../http/operation';
import {listRoadPoints} from '../../region/repository';
import {probeEngine} from '../routing/engine/probeEngine';
import {getActiveRegion} from '../routing/routingContext';

export const healthOperations = [
  defineOperation({
    operationId: 'getHealth',
    summary: 'Answers 200 while the server can reach its database and calculate routes, else 503',
    method: 'get',
    path: '/health',
    access: 'public',
    response: z.object({status: z.literal('ok')}),
    async handleRequest({db, routingEngine}) {
      const region = await getActiveRegion(db);
      if (!(await probeEngine(routingEngine, region, await listRoadPoints(db, region.version))))
        throw new ApiError(503, 'service_unavailable', `Valhalla does not have graph ${region.graphId}`);
      return {status: 'ok' as const};
    },
  }),
];
