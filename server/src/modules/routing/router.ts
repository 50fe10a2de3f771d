import {defineOperation} from '../../http/operation';
import {calculateRoute} from './calculateRoute';
import {recordDriverRequest} from './driverActivity';
import {routeRequestSchema, routeResponseSchema} from './schemas';

export const routingOperations = [
  defineOperation({
    operationId: 'calculateRoute',
    summary:
      'Returns a legal route with its tolls and hazards. Refuses with 422 no_legal_route, ' +
      'stop_outside_region or too_many_stops, and details.stopIndex',
    method: 'post',
    path: '/route',
    access: 'driver',
    isAllowedAfterTrial: true,
    body: routeRequestSchema,
    response: routeResponseSchema,
    handleRequest(dependencies, {body}) {
      recordDriverRequest();
      return calculateRoute(dependencies, body);
    },
  }),
];
