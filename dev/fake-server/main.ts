import {startPreview} from '../launcher/startPreview';
import {startFakeServer} from './fakeServer';

const {url} = await startFakeServer();
console.log(`Fake API: ${url}`);
await startPreview(url);
