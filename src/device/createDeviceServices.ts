// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getAdapter} from 'axios';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {systemClock} from '@domain/time';
import type {Services} from '@/shared/services/services';
import {getApiUrl} from './apiUrl';
import {createConnectivity} from './connectivity';
import {DateTimePicker} from './DateTimePicker';
import {createFiles} from './files';
import {createLocationService} from './location';
import {MapView} from './MapView';
import {motionSensors} from './motionSensors';
import {permissions} from './permissions';
import {createPowerService} from './power';
import {secureStorage} from './secureStorage';
import {speechSynthesis} from './speechSynthesis';
import {system} from './system';

export function createDeviceServices(): Services {
  return {
    apiUrl: getApiUrl(),
    httpAdapter: getAdapter('xhr'),
    clock: systemClock,
    connectivity: createConnectivity(),
    files: createFiles(),
    location: createLocationService(),
    motionSensors,
    permissions,
    power: createPowerService(),
    secureStorage,
    speechSynthesis,
    storage: createAsyncStorage('gabarit'),
    system,
    DateTimePicker,
    MapView,
    SafeAreaProvider,
  };
}
