import {beforeAll} from 'vitest';
import {buildRouteRequest} from '../support/routeRequest';

/** Calls POST /route on `server` as a driver. */
export function setUpRouteClient(server) {
  let client;
  beforeAll(async () => {
    ({client} = await server.createMember({role: 'driver'}));
  });

  const postRoute = (stops, overrides) => client.post('/route').send(buildRouteRequest(stops, overrides));
  return {
    postRoute,
    getRoute: async (stops, overrides) => (await postRoute(stops, overrides).expect(200)).body,
  };
}
