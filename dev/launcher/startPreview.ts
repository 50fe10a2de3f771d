import {createServer, type ViteDevServer} from 'vite';
import {createPreviewConfig} from './previewConfig';

export async function startPreview(apiUrl: string): Promise<ViteDevServer> {
  const preview = await createServer(createPreviewConfig(apiUrl, 'development'));
  await preview.listen();
  console.log(`Preview: ${preview.resolvedUrls?.local[0]}`);
  return preview;
}
