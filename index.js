import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { deviceAdapters } from './adapters/deviceAdapters';
import App from './App';

const DeviceRoot = () => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App adapters={deviceAdapters} />
  </SafeAreaProvider>
);

registerRootComponent(DeviceRoot);
