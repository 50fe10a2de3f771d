import {beforeEach} from 'vitest';
import {validateImage} from '../../src/modules/scans/ocr/validateImage';
import {layOutPage} from '../scans/layOutPage';
import {setUpTestServer} from '../support/testServer';

const ocrEngine = {
  async recognizeImage(image) {
    await validateImage(image);
    return {page: layOutPage('Gross weight: 1200 kg'), jpeg: image};
  },
  close: async () => undefined,
};

const encodeParameter = value => encodeURIComponent(String(value).toWellFormed());

export function setUpApiServer() {
  const server = setUpTestServer({region: 'sample', overrides: {ocrEngine}});
  const resetRateLimits = () => server.dependencies.db.execute('DELETE FROM rate_limits');
  beforeEach(async () => void (await resetRateLimits()));

  function createRequest({method, path}, token, {params, query = {}, body, files = {}}) {
    const url = path.replace(/\{(\w+)\}/g, (_match, name) => encodeParameter(params[name]));
    const request = server.createClient(token)[method](url).buffer();
    for (const [name, value] of Object.entries(query)) request.query(`${name}=${encodeParameter(value)}`);
    for (const [name, file] of Object.entries(files)) request.attach(name, file, 'image.jpg');
    return body === undefined ? request : request.type('json').send(JSON.stringify(body));
  }

  return Object.assign(server, {createRequest, resetRateLimits});
}

/** Returns 'success', or the status and the code of the refusal, also that of a mutation inside POST /sync. */
export function getOutcome({ok, status, body}) {
  const error = ok ? body.results?.find(result => result.error)?.error : {status, code: body.code};
  return error ? `${error.status} ${error.code}` : 'success';
}
