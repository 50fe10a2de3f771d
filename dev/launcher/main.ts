import {startApiProcess} from '../../server/dev/apiProcess';
import {startPreview} from './startPreview';

// The server prints its own reason when it cannot start.
const api = await startApiProcess().catch(() => process.exit(1));
process.on('exit', () => void api.stop());

const preview = await startPreview(api.url);

await api.exited;
await preview.close();
