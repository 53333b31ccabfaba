import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';

/** Registers the root component. Each entry point calls this once, with its own `services`. */
export function registerApp(services: Services): void {
  const routeContext = require.context('./app');
  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  });
}
