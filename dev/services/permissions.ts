import type {PermissionName, Permissions} from '@/shared/services/permissions';
import {simulatorStore} from '../simulator/simulatorStore';

function isGranted(name: PermissionName): Promise<boolean> {
  return Promise.resolve(!simulatorStore.getState().deniedPermissions.includes(name));
}

// On a phone a permission changes while the app is in the background. This event makes AppState report a return.
simulatorStore.subscribe((state, previousState) => {
  if (state.deniedPermissions !== previousState.deniedPermissions)
    document.dispatchEvent(new Event('visibilitychange'));
});

export const permissions: Permissions = {
  isGranted,
  request: isGranted,
  openSettings() {
    simulatorStore.setState({deniedPermissions: []});
    return Promise.resolve();
  },
};
