// The phone app with a simulated vehicle, for driving the sample region from a desk.
import {Suspense, use} from 'react';
import {AppRegistry, DevSettings} from 'react-native';
import {name as appName} from '../app.json';
import {App} from '../src/app/App';
import {createDeviceServices} from '../src/device/createDeviceServices';
import {simulateDrive} from './simulator/drive/simulateDrive';
import {simulatorStore} from './simulator/simulatorStore';

const SPEED_FACTORS = [1, 5, 20];
const TOGGLE_TITLES = {
  isPaused: 'Stop or start the vehicle',
  isOffRoute: 'Leave or rejoin the route',
  isGpsLost: 'Lose or regain GPS',
};

for (const speedFactor of SPEED_FACTORS)
  DevSettings.addMenuItem(`Drive at ${speedFactor}×`, () => simulatorStore.setState({speedFactor}));
for (const [key, title] of Object.entries(TOGGLE_TITLES))
  DevSettings.addMenuItem(title, () => simulatorStore.setState(state => ({[key]: !state[key]})));

async function createServices() {
  const deviceServices = createDeviceServices();
  return {...deviceServices, ...(await simulateDrive(deviceServices.apiUrl, deviceServices.storage))};
}

const servicesPromise = createServices();

function SimulatedApp() {
  return <App services={use(servicesPromise)} />;
}

function Root() {
  return (
    <Suspense>
      <SimulatedApp />
    </Suspense>
  );
}

AppRegistry.registerComponent(appName, () => Root);
