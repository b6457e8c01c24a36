import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

// `require` evaluates only one entry: each imports modules that the other platform cannot load.
if (Platform.OS === 'web') {
  require('./browser/index');
} else if (isRunningInExpoGo()) {
  require('./expoGo/index');
} else {
  require('../index');
}
