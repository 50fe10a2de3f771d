import {build, preview} from 'vite';
import {startApiProcess} from '../../server/dev/apiProcess';
import {createPreviewConfig} from '../../dev/launcher/previewConfig';
import {dropDatabase, generateTemporaryDatabaseUrl} from '../../server/dev/databaseAdmin';
import {readDevEnvironment} from '../../server/dev/environment';

/** Starts the real server on a temporary database, and serves a production build of the preview. */
export default async function startServers() {
  const databaseUrl = generateTemporaryDatabaseUrl(readDevEnvironment().DATABASE_URL);
  const api = await startApiProcess({DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0'});

  const previewConfig = createPreviewConfig(api.url, 'production');
  await build(previewConfig);
  const previewServer = await preview({...previewConfig, preview: {port: 0}});
  process.env.PLAYWRIGHT_TEST_BASE_URL = previewServer.resolvedUrls?.local[0];

  return async () => {
    await previewServer.close();
    await api.stop();
    await dropDatabase(databaseUrl);
  };
}
