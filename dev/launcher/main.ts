import {createServer} from 'vite';
import {startApiProcess} from '../../server/dev/apiProcess';
import {createPreviewConfig} from './previewConfig';

// The server prints its own reason when it cannot start.
const api = await startApiProcess().catch(() => process.exit(1));
process.on('exit', () => void api.stop());

const preview = await createServer(createPreviewConfig(api.url, 'development'));
await preview.listen();
console.log(`Preview: ${preview.resolvedUrls?.local[0]}`);

await api.exited;
await preview.close();
