import {useStore} from 'zustand';
import type {PermissionName} from '@/shared/services/permissions';
import {spokenTextStore} from '../services/speechRecognition';
import {simulatorStore} from '../simulator/simulatorStore';

const PERMISSION_NAMES: PermissionName[] = ['location', 'camera', 'microphone'];

function togglePermission(name: PermissionName): void {
  simulatorStore.setState(({deniedPermissions}) => ({
    deniedPermissions: deniedPermissions.includes(name)
      ? deniedPermissions.filter(other => other !== name)
      : [...deniedPermissions, name],
  }));
}

export function DeviceSection() {
  const {isOffline, isGpsLost, deniedPermissions} = useStore(simulatorStore);
  return (
    <section>
      <h2>Phone</h2>
      <button aria-pressed={isOffline} onClick={() => simulatorStore.setState({isOffline: !isOffline})}>
        Go offline
      </button>
      <button aria-pressed={isGpsLost} onClick={() => simulatorStore.setState({isGpsLost: !isGpsLost})}>
        Lose GPS
      </button>
      {PERMISSION_NAMES.map(name => (
        <button
          key={name}
          aria-pressed={deniedPermissions.includes(name)}
          onClick={() => togglePermission(name)}>
          Deny {name}
        </button>
      ))}
      <label>
        What the microphone hears
        <input
          defaultValue={spokenTextStore.getState()}
          onChange={event => spokenTextStore.setState(event.target.value)}
        />
      </label>
    </section>
  );
}
