import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { deviceAdapters } from './adapters/deviceAdapters';
import App from './App';
import { createServices } from './services/createServices';

const startServices = () => createServices(deviceAdapters);

const DeviceRoot = () => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App startServices={startServices} />
  </SafeAreaProvider>
);

registerRootComponent(DeviceRoot);
