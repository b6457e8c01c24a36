import { Platform } from 'react-native';
import AndroidDateTimePicker from './AndroidDateTimePicker';
import { backupFiles } from './backupFiles';
import { createDatabaseOpener } from './createDatabaseOpener';
import { createId } from './createId';
import { createLogFiles } from './createLogFiles';
import IosDateTimePicker from './IosDateTimePicker';
import { photoLibrary } from './photoLibrary';
import { photoPicker } from './photoPicker';
import { photoStorage } from './photoStorage';
import { preferenceStorage } from './preferenceStorage';
import { reminders } from './reminders';
import { system } from './system';

const databaseOpener = createDatabaseOpener('rodwatch.db');

/** Everything that the app needs from the phone. The entry point passes it to `<App>`. */
export const deviceAdapters = {
  openDatabase: databaseOpener.openDatabase,
  logFiles: createLogFiles(databaseOpener),
  createId,
  reminders,
  photoLibrary,
  photoPicker,
  photoStorage,
  preferenceStorage,
  backupFiles,
  system,
  DateTimePicker: Platform.select({ android: AndroidDateTimePicker, ios: IosDateTimePicker }),
};
