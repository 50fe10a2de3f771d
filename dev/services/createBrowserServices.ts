import type {Services} from '@/shared/services/services';
import {simulateDrive} from '../simulator/drive/simulateDrive';
import {BarcodeCamera} from './camera/BarcodeCamera';
import {imagePicker} from './camera/imagePicker';
import {PhotoCamera} from './camera/PhotoCamera';
import {DateTimePicker} from './DateTimePicker';
import {files} from './files';
import {links} from './links';
import {MapView} from './MapView';
import {connectivity, httpAdapter} from './network';
import {permissions} from './permissions';
import {power} from './power';
import {SafeAreaProvider} from './SafeAreaProvider';
import {sharing} from './sharing';
import {speechRecognition} from './speechRecognition';
import {speechSynthesis} from './speechSynthesis';
import {storage} from './storage';
import {system} from './system';

// Vite proxies this path to the server.
const API_URL = '/api';

export async function createBrowserServices(): Promise<Services> {
  return {
    ...(await simulateDrive(API_URL, storage)),
    apiUrl: API_URL,
    httpAdapter,
    connectivity,
    files,
    imagePicker,
    links,
    permissions,
    power,
    secureStorage: storage,
    sharing,
    speechRecognition,
    speechSynthesis,
    system,
    BarcodeCamera,
    DateTimePicker,
    MapView,
    PhotoCamera,
    SafeAreaProvider,
  };
}
