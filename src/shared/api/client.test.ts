import {AxiosError} from 'axios';
import {createFakeNetwork} from '@test/fakes/network';
import {createApiClient} from './client';

const createClient = httpAdapter =>
  createApiClient({apiUrl: 'http://localhost', httpAdapter, token: 'secret'});

it('sends the bearer token with a timeout of 15 s', async () => {
  const network = createFakeNetwork();
  network.setResponse('GET /vehicles', {});

  await createClient(network.httpAdapter).get('/vehicles');

  expect(network.getRequests('GET /vehicles')[0].config).toMatchObject({
    timeout: 15_000,
    headers: {Authorization: 'Bearer secret'},
  });
});

it('reports a timeout as needs_connection', async () => {
  const api = createClient(() => Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED)));

  await expect(api.get('/vehicles')).rejects.toMatchObject({code: 'needs_connection', status: null});
});

it("reports a proxy's HTML error page as service_unavailable", async () => {
  const response = {status: 502, data: '<html>Bad Gateway</html>'};
  const api = createClient(config =>
    Promise.reject(new AxiosError('failed', AxiosError.ERR_BAD_RESPONSE, config, null, response)),
  );

  await expect(api.get('/vehicles')).rejects.toMatchObject({code: 'service_unavailable', status: 502});
});
