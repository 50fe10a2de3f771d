import {useStore} from 'zustand';
import type {Services} from '@/shared/services/services';
import {simulatorStore} from '../simulator/simulatorStore';
import {BarcodeSection} from './BarcodeSection';
import {DeviceSection} from './DeviceSection';
import {DriveSection} from './DriveSection';
import {InboxSection} from './InboxSection';
import {SignInSection} from './SignInSection';
import {TrafficSection} from './TrafficSection';

export function SimulatorPanel({services}: {services: Services}) {
  const isScannerOpen = useStore(simulatorStore, state => state.isScannerOpen);
  return (
    <>
      <h1>Simulator</h1>
      {isScannerOpen && <BarcodeSection storage={services.storage} />}
      <SignInSection services={services} />
      <InboxSection apiUrl={services.apiUrl} />
      <DriveSection />
      <TrafficSection apiUrl={services.apiUrl} />
      <DeviceSection />
    </>
  );
}
