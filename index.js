import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { deviceAdapters } from './adapters/deviceAdapters';
import App from './App';
import { createServices } from './services/createServices';
import { createRecoveryService } from './services/recovery/recoveryService';

const startServices = () => createServices(deviceAdapters);
const recoveryService = createRecoveryService(deviceAdapters);

const DeviceRoot = () => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App startServices={startServices} recoveryService={recoveryService} />
  </SafeAreaProvider>
);

registerRootComponent(DeviceRoot);
