import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { deviceAdapters } from '../../adapters/deviceAdapters';
import App from '../../App';
import { createServices } from '../../services/createServices';
import { createRecoveryService } from '../../services/recovery/recoveryService';
import { expoGoReminders } from './expoGoReminders';

const adapters = { ...deviceAdapters, reminders: expoGoReminders };
const startServices = () => createServices(adapters);
const recoveryService = createRecoveryService(adapters);

const ExpoGoRoot = () => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App startServices={startServices} recoveryService={recoveryService} />
  </SafeAreaProvider>
);

registerRootComponent(ExpoGoRoot);
