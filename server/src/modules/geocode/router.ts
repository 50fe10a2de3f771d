import {defineOperation} from '../../http/operation';
import {latLonQuerySchema} from '../../http/schemas';
import {geocodeQuerySchema, geocodeResultSchema, geocodeResultsSchema} from './schemas';

export const geocodeOperations = [
  defineOperation({
    operationId: 'searchAddresses',
    summary: 'Finds addresses, companies and settlements by text; results near `lat` and `lon` rank first',
    method: 'get',
    path: '/geocode',
    access: 'driver',
    query: geocodeQuerySchema,
    response: geocodeResultsSchema,
    async handleRequest({geocoder}, {query: {q, lat, lon}}) {
      const origin = lat === undefined || lon === undefined ? null : {lat, lon};
      return {results: await geocoder.searchAddresses(q, origin)};
    },
  }),

  defineOperation({
    operationId: 'reverseGeocode',
    summary: 'Names a point by the nearest address, street or settlement, and keeps its coordinates',
    method: 'get',
    path: '/geocode/reverse',
    access: 'driver',
    query: latLonQuerySchema,
    response: geocodeResultSchema,
    handleRequest: ({geocoder}, {query}) => geocoder.describePoint(query),
  }),
];
