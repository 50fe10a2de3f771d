import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import type {PermissionName} from './permissions';
import {useServices} from './services';

export type PermissionStatus = 'pending' | 'granted' | 'denied';

/** Requests the permission on mount, and checks it again when the user returns from the system settings. */
export function usePermission(name: PermissionName): PermissionStatus {
  const {permissions} = useServices();
  const [status, setStatus] = useState<PermissionStatus>('pending');

  useEffect(() => {
    const storeResult = (isGranted: boolean) => setStatus(isGranted ? 'granted' : 'denied');
    void permissions.request(name).then(storeResult);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') void permissions.isGranted(name).then(storeResult);
    });
    return () => subscription.remove();
  }, [name, permissions]);

  return status;
}
