import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/app/App';
import {createDeviceServices} from './src/device/createDeviceServices';

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
