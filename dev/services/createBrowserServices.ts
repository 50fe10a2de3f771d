import type {Services} from '@/shared/services/services';
import {fetchDevState} from '../simulator/devState';
import {createSimulatedLocation} from '../simulator/simulatedLocation';
import {simulatorStore} from '../simulator/simulatorStore';
import {DateTimePicker} from './DateTimePicker';
import {files} from './files';
import {MapView} from './MapView';
import {connectivity, httpAdapter} from './network';
import {permissions} from './permissions';
import {power} from './power';
import {SafeAreaProvider} from './SafeAreaProvider';
import {speechSynthesis} from './speechSynthesis';
import {storage} from './storage';
import {system} from './system';

// Vite proxies this path to the server.
const API_URL = '/api';

export async function createBrowserServices(): Promise<Services> {
  const {now, depot} = await fetchDevState(API_URL);
  simulatorStore.setState({position: depot});
  // End-to-end tests move the server's clock to a fixed date, and the app follows it.
  const clockOffsetMs = Date.parse(now) - Date.now();
  const clock = {getNow: () => new Date(Date.now() + clockOffsetMs)};

  return {
    apiUrl: API_URL,
    httpAdapter,
    clock,
    connectivity,
    files,
    location: createSimulatedLocation(clock),
    motionSensors: {watchSamples: () => () => undefined},
    permissions,
    power,
    secureStorage: storage,
    speechSynthesis,
    storage,
    system,
    DateTimePicker,
    MapView,
    SafeAreaProvider,
  };
}
