import {build, preview} from 'vite';
import {createPreviewConfig} from '../../dev/launcher/previewConfig';
import {startTemporaryApi} from '../../server/dev/temporaryApi';

/** Starts the real server on a temporary database, and serves a production build of the preview. */
export default async function startServers() {
  const api = await startTemporaryApi();

  const previewConfig = createPreviewConfig(api.url, 'production');
  await build(previewConfig);
  const previewServer = await preview({...previewConfig, preview: {port: 0}});
  process.env.PLAYWRIGHT_TEST_BASE_URL = previewServer.resolvedUrls?.local[0];

  return async () => {
    await previewServer.close();
    await api.stop();
  };
}
