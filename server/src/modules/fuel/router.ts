import {defineOperation} from '../../http/operation';
import {getVisibleRoute} from '../routes/service';
import {fuelQuerySchema, fuelSearchSchema} from './schemas';
import {searchStationsAhead} from './service';

export const fuelOperations = [
  defineOperation({
    operationId: 'searchFuelStations',
    summary:
      'Lists the stations within 5 km of the rest of a route; `lat` and `lon` locate the vehicle on it',
    method: 'get',
    path: '/fuel',
    access: 'driver',
    query: fuelQuerySchema,
    response: fuelSearchSchema,
    async handleRequest(dependencies, {caller, query: {routeId, lat, lon, headingDeg}}) {
      const route = await getVisibleRoute(dependencies.db, caller, routeId);
      const position = lat === undefined || lon === undefined ? null : {lat, lon, headingDeg};
      return searchStationsAhead(dependencies, route, position);
    },
  }),
];
