import AsyncStorage from '@react-native-async-storage/async-storage';
import { runDiskWrite } from './diskSpace';

export const preferenceStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => runDiskWrite(() => AsyncStorage.setItem(key, value)),
};
