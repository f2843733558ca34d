import { registerRootComponent } from 'expo';
import { startApplication } from './src/bootstrap/startApplication.js';
import { createDeviceServices } from './src/platform/createDeviceServices.js';

const { services, store } = startApplication(createDeviceServices());

registerRootComponent(function Tapglot() {
  // A process that the keyboard or the bubble starts does not wait for the screens to load.
  const { App } = require('./App.js');
  return <App services={services} store={store} />;
});
