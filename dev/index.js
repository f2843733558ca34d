import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../App.js';
import { startApplication } from '../src/bootstrap/startApplication.js';
import { createUniversalAdapters } from '../src/platform/createUniversalAdapters.js';
import { createSimulatedServices } from './fakes/createSimulatedServices.js';
import { createSimulator } from './simulator/createSimulator.js';
import { SimulatorShell } from './simulator/SimulatorShell.js';

const simulator = createSimulator({ storage: window.localStorage });
const { services, store } = startApplication(
  createSimulatedServices({ simulator, universalAdapters: createUniversalAdapters() }),
);

// For the browser console and the end-to-end tests.
window.tapglot = { services, simulator, store };

registerRootComponent(function SimulatedTapglot() {
  return (
    <SimulatorShell simulator={simulator} services={services}>
      <App services={services} store={store} />
    </SimulatorShell>
  );
});
