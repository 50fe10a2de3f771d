import {View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {TEST_NOW} from '../factories/time';
import {createFakeCameraServices} from './camera';
import {createFakeFiles} from './files';
import {createFakeMotionSensors, createFakePower, createFakeSpeechSynthesis} from './guidanceServices';
import {createFakeLinks} from './links';
import {createFakeMap} from './map';
import {createFakeNetwork} from './network';
import {createFakeSpeechRecognition} from './speechRecognition';
import {createFakeStorage} from './storage';

const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 44, bottom: 34, left: 0, right: 0},
};

function createFakeLocation() {
  const listeners = new Set();
  const location = {
    listeners,
    currentFix: null,
    getCurrentFix: async () => location.currentFix,
    watchFixes(onFix) {
      listeners.add(onFix);
      return () => void listeners.delete(onFix);
    },
    emitFix(fix) {
      location.currentFix = fix;
      listeners.forEach(listener => listener(fix));
    },
  };
  return location;
}

function createFakePermissions() {
  const deniedNames = new Set();
  const isGranted = async name => !deniedNames.has(name);
  return {deniedNames, isGranted, request: isGranted, openSettings: jest.fn(async () => undefined)};
}

/** Returns fakes of all `Services`, with `network` and `map`, which control the connection and `MapView`. */
export function createFakeServices() {
  const network = createFakeNetwork();
  const map = createFakeMap();
  return {
    ...createFakeCameraServices(),
    network,
    map,
    apiUrl: 'http://localhost',
    httpAdapter: network.httpAdapter,
    clock: {getNow: () => new Date(TEST_NOW)},
    connectivity: network.connectivity,
    files: createFakeFiles(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    motionSensors: createFakeMotionSensors(),
    permissions: createFakePermissions(),
    power: createFakePower(),
    secureStorage: createFakeStorage(),
    sharing: {
      shareText: jest.fn(async () => undefined),
      shareFile: jest.fn(async () => undefined),
      downloadFile: jest.fn(),
    },
    speechRecognition: createFakeSpeechRecognition(),
    speechSynthesis: createFakeSpeechSynthesis(),
    storage: createFakeStorage(),
    system: {
      appVersion: '1.0.0',
      getDeviceId: async () => 'test-device',
      getLanguageTags: () => ['en-GB'],
      getTimeZone: () => 'Europe/Berlin',
      interceptBackButton: () => () => undefined,
      openUrl: jest.fn(async () => undefined),
    },
    // A test picks a date with fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date).
    DateTimePicker: props => <View testID="date-time-picker" {...props} />,
    MapView: map.MapView,
    SafeAreaProvider: props => <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS} {...props} />,
  };
}
