import { PhotoPermissionError } from '../../domain/errors';
import { ReminderPermission } from '../../domain/reminders';

const denyReminders = ({ reminders }) => ({
  reminders: {
    ...reminders,
    getPermission: async () => ReminderPermission.DENIED,
    requestPermission: async () => ReminderPermission.DENIED,
  },
});

const failScheduling = ({ reminders }) => ({
  reminders: {
    ...reminders,
    schedule: () => Promise.reject(new Error('Cannot schedule: ?reminders=failing is set')),
  },
});

const failDatabaseOpen = () => ({
  openDatabase: () => Promise.reject(new Error('Cannot open database: ?failure=database is set')),
});

// Writes succeed until the first user input, so that the launch completes.
const failDatabaseWrites = ({ openDatabase }) => ({
  async openDatabase() {
    const database = await openDatabase();
    const rejectWrites = () => {
      database.runAsync = () => Promise.reject(new Error('database or disk is full'));
    };
    window.addEventListener('pointerdown', rejectWrites, { capture: true, once: true });
    window.addEventListener('keydown', rejectWrites, { capture: true, once: true });
    return database;
  },
});

const denyPhotos = ({ photoPicker }) => ({
  photoPicker: {
    ...photoPicker,
    pickPhoto: (source) => Promise.reject(new PhotoPermissionError(source)),
  },
});

const FAILURES = [
  { parameter: 'reminders', value: 'denied', createOverrides: denyReminders },
  { parameter: 'reminders', value: 'failing', createOverrides: failScheduling },
  { parameter: 'failure', value: 'database', createOverrides: failDatabaseOpen },
  { parameter: 'failure', value: 'storage-full', createOverrides: failDatabaseWrites },
  { parameter: 'failure', value: 'photo-permission', createOverrides: denyPhotos },
];

/** Returns `adapters` with the failures that `searchParams` selects, such as ?reminders=denied. */
export const injectFailures = (adapters, searchParams) => {
  const failures = FAILURES.filter(({ parameter, value }) => searchParams.has(parameter, value));
  const overrides = failures.map(({ createOverrides }) => createOverrides(adapters));
  return Object.assign({}, adapters, ...overrides);
};
