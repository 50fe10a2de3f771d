import {buildMapPage} from './buildMapPage';

await buildMapPage();
