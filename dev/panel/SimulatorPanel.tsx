import type {Services} from '@/shared/services/services';
import {DeviceSection} from './DeviceSection';
import {DriveSection} from './DriveSection';
import {SignInSection} from './SignInSection';
import {TrafficSection} from './TrafficSection';

export function SimulatorPanel({services}: {services: Services}) {
  return (
    <>
      <h1>Simulator</h1>
      <SignInSection services={services} />
      <DriveSection />
      <TrafficSection apiUrl={services.apiUrl} />
      <DeviceSection />
    </>
  );
}
