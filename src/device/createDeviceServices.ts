// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getAdapter} from 'axios';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {systemClock} from '@domain/time';
import type {Services} from '@/shared/services/services';
import {getApiUrl} from './apiUrl';
import {BarcodeCamera} from './camera/BarcodeCamera';
import {imagePicker} from './camera/imagePicker';
import {PhotoCamera} from './camera/PhotoCamera';
import {createConnectivity} from './connectivity';
import {DateTimePicker} from './DateTimePicker';
import {createFiles} from './files';
import {createLinkService} from './links';
import {createLocationService} from './location';
import {MapView} from './MapView';
import {motionSensors} from './motionSensors';
import {permissions} from './permissions';
import {createPowerService} from './power';
import {secureStorage} from './secureStorage';
import {createSharing} from './sharing';
import {speechRecognition} from './speechRecognition';
import {speechSynthesis} from './speechSynthesis';
import {system} from './system';

export function createDeviceServices(): Services {
  const files = createFiles();
  return {
    apiUrl: getApiUrl(),
    httpAdapter: getAdapter('xhr'),
    clock: systemClock,
    connectivity: createConnectivity(),
    files,
    imagePicker,
    links: createLinkService(),
    location: createLocationService(),
    motionSensors,
    permissions,
    power: createPowerService(),
    secureStorage,
    sharing: createSharing(files.cache),
    speechRecognition,
    speechSynthesis,
    storage: createAsyncStorage('gabarit'),
    system,
    BarcodeCamera,
    DateTimePicker,
    MapView,
    PhotoCamera,
    SafeAreaProvider,
  };
}
