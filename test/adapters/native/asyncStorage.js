// Registers a mock of the native module of AsyncStorage. Import it before the adapter.
import { NativeModules } from 'react-native';

NativeModules.RNCAsyncStorage = { multiGet: jest.fn(), multiSet: jest.fn() };
