import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Platform} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import {requestNotifications} from 'react-native-permissions';
import type {PowerService} from '@/shared/services/power';
import {LIGHT_PALETTE} from '@/shared/theme/palette';

/** React Native runs timers in the background only while a headless task is pending. */
const runUntilStopped = () => new Promise<void>(() => undefined);

async function startForegroundService(title: string, message: string): Promise<void> {
  await BackgroundService.start(runUntilStopped, {
    taskName: 'guidance',
    taskTitle: title,
    taskDesc: message,
    taskIcon: {name: 'logo_foreground', type: 'drawable'},
    color: LIGHT_PALETTE.brand,
    foregroundServiceType: ['location'],
  });
  // The service also runs without this permission, but Android 13 then hides its notification.
  await requestNotifications();
}

export function createPowerService(): PowerService {
  // A stop that overtook its start would leave the service running.
  let lastOperation = Promise.resolve();
  function enqueueOperation(operation: () => Promise<void>): void {
    lastOperation = lastOperation
      .then(operation)
      .catch((error: unknown) => console.warn('The foreground service failed', error));
  }

  return {
    keepScreenAwake() {
      activateKeepAwake();
      return deactivateKeepAwake;
    },

    runInBackground({title, message}) {
      // On iOS the location background mode keeps the app running while it watches fixes.
      if (Platform.OS === 'ios') return () => undefined;
      enqueueOperation(() => startForegroundService(title, message));
      return () => enqueueOperation(() => BackgroundService.stop());
    },
  };
}
