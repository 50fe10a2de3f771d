import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {createLocationService} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

function emitPosition({speed = 20, heading = 90} = {}) {
  const [onPosition] = Geolocation.watchPosition.mock.lastCall;
  const coords = {latitude: 52.5, longitude: 13.4, accuracy: 5, speed, heading};
  onPosition({coords, timestamp: Date.now()});
}

function emitNetworkPosition() {
  const [onPosition] = Geolocation.getCurrentPosition.mock.lastCall;
  const coords = {latitude: 52.5, longitude: 13.4, accuracy: 40, speed: 0, heading: 0};
  onPosition({coords, timestamp: Date.now()});
}

function emitError() {
  const [, onError] = Geolocation.watchPosition.mock.lastCall;
  onError({code: 2, message: 'No location provider available.'});
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('answers getCurrentFix from the running watch, and leaves that watch running', async () => {
  const location = createLocationService();
  location.watchFixes(jest.fn());

  const currentFix = location.getCurrentFix();
  emitPosition();

  expect(await currentFix).toMatchObject({lat: 52.5, lon: 13.4});
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
});

it('clears the native watch when the last listener unsubscribes', () => {
  const location = createLocationService();
  const unsubscribeFirst = location.watchFixes(jest.fn());
  const unsubscribeSecond = location.watchFixes(jest.fn());

  unsubscribeFirst();
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();

  unsubscribeSecond();
  expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('answers getCurrentFix from the network when GPS has no fix', async () => {
    const currentFix = createLocationService().getCurrentFix();

    jest.advanceTimersToNextTimer();
    emitNetworkPosition();

    expect(await currentFix).toMatchObject({accuracyM: 40, speedMps: null});
  });

  it('does not report a network position to a watch', () => {
    const location = createLocationService();
    const onFix = jest.fn();
    location.watchFixes(onFix);
    void location.getCurrentFix();

    jest.advanceTimersToNextTimer();
    emitNetworkPosition();

    expect(onFix).not.toHaveBeenCalled();
  });

  it('reports no heading at a standstill', async () => {
    const currentFix = createLocationService().getCurrentFix();

    emitPosition({speed: 0, heading: 0});

    expect((await currentFix).headingDeg).toBeNull();
  });

  it('restarts a watch that has failed', () => {
    createLocationService().watchFixes(jest.fn());

    emitError();
    jest.runOnlyPendingTimers();

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  it('does not restart a failed watch after its listener has unsubscribed', () => {
    const unsubscribe = createLocationService().watchFixes(jest.fn());

    emitError();
    unsubscribe();
    jest.runOnlyPendingTimers();

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });
});
