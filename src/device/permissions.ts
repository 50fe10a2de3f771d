import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {PermissionName, Permissions} from '@/shared/services/permissions';

const {ANDROID, IOS} = PERMISSIONS;

const NATIVE_PERMISSIONS: Record<PermissionName, Permission[]> =
  Platform.OS === 'ios'
    ? {
        location: [IOS.LOCATION_WHEN_IN_USE],
        camera: [IOS.CAMERA],
        microphone: [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION],
      }
    : {
        // Android 12 ignores a request for fine location that omits coarse location.
        location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
        camera: [ANDROID.CAMERA],
        microphone: [ANDROID.RECORD_AUDIO],
      };

function areAllGranted(statuses: Record<string, PermissionStatus>): boolean {
  return Object.values(statuses).every(status => status === RESULTS.GRANTED);
}

export const permissions: Permissions = {
  isGranted: async name => areAllGranted(await checkMultiple(NATIVE_PERMISSIONS[name])),
  request: async name => areAllGranted(await requestMultiple(NATIVE_PERMISSIONS[name])),
  openSettings: () => openSettings('application'),
};
