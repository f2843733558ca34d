import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { startApplication } from './src/bootstrap/startApplication.js';
import { createDeviceServices } from './src/platform/createDeviceServices.js';

const { services, store } = startApplication(createDeviceServices());

registerRootComponent(function Tapglot() {
  return <App services={services} store={store} />;
});
