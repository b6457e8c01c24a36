import { PhotoPermissionError } from '../../domain/errors';
import { PhotoSource } from '../../domain/photos';
import { ReminderPermission } from '../../domain/reminders';
import { createServices } from '../../services/createServices';

const forceReminderPermission =
  (permission) =>
  ({ reminders }) => ({
    reminders: {
      ...reminders,
      getPermission: async () => permission,
      requestPermission: async () => permission,
    },
  });

const denyReminders = forceReminderPermission(ReminderPermission.DENIED);

const muteReminders = forceReminderPermission(ReminderPermission.MUTED);

const failScheduling = ({ reminders }) => ({
  reminders: {
    ...reminders,
    schedule: () => Promise.reject(new Error('Cannot schedule: ?reminders=failing is set')),
  },
});

const failDatabaseOpen = () => ({
  openDatabase: () => Promise.reject(new Error('Cannot open database: ?failure=database is set')),
});

/** Replaces `methods` of the database at the first user input, so that the launch completes. */
const overrideDatabaseOnInput = (openDatabase, methods) => async () => {
  const database = await openDatabase();
  const overrideMethods = () => Object.assign(database, methods);
  window.addEventListener('pointerdown', overrideMethods, { capture: true, once: true });
  window.addEventListener('keydown', overrideMethods, { capture: true, once: true });
  return database;
};

const fillStorage = ({ openDatabase, backupFiles }) => ({
  openDatabase: overrideDatabaseOnInput(openDatabase, {
    runAsync: () => Promise.reject(new Error('database or disk is full')),
  }),
  backupFiles: { ...backupFiles, getAvailableBytes: async () => 0 },
});

const rejectQuery = () => Promise.reject(new Error('Cannot read rows: ?failure=query is set'));

const failQueries = ({ openDatabase }) => ({
  openDatabase: overrideDatabaseOnInput(openDatabase, {
    getAllAsync: rejectQuery,
    getFirstAsync: rejectQuery,
  }),
});

const failSectionQueries = ({ catchService, historyService, sessionService, statsService }) => {
  catchService.listCatches = rejectQuery;
  historyService.getLastSession = rejectQuery;
  sessionService.getSessionLog = rejectQuery;
  statsService.listTactics = rejectQuery;
};

const failNextPage = ({ historyService, catchService }) => {
  const { listCatches } = catchService;
  catchService.listCatches = (list, offset) =>
    offset > 0 ? rejectQuery() : listCatches(list, offset);
  const { listSessions } = historyService;
  historyService.listSessions = (request, page) =>
    page.offset > 0 ? rejectQuery() : listSessions(request, page);
};

const createPendingPromise = () => new Promise(() => {});

const stallReminders = ({ reminders }) => ({
  reminders: { ...reminders, cancelAll: createPendingPromise },
});

const stallQueries = ({ openDatabase }) => ({
  openDatabase: overrideDatabaseOnInput(openDatabase, { getAllAsync: createPendingPromise }),
});

const stallWrites = ({ openDatabase }) => ({
  openDatabase: overrideDatabaseOnInput(openDatabase, { runAsync: createPendingPromise }),
});

const stallTransfer = ({ photoStorage }) => ({
  photoStorage: {
    ...photoStorage,
    readPhoto: createPendingPromise,
    writePhoto: createPendingPromise,
  },
});

const failRendering = ({ photoStorage }) => ({
  photoStorage: {
    ...photoStorage,
    getPhotoUri() {
      throw new Error('Cannot render a photo: ?failure=render is set');
    },
  },
});

const denyPhotos = ({ photoPicker }) => ({
  photoPicker: {
    ...photoPicker,
    pickPhoto: (source) => Promise.reject(new PhotoPermissionError(source)),
  },
});

const denyLibrary = () => ({
  photoLibrary: { addPhoto: () => Promise.reject(new PhotoPermissionError(PhotoSource.LIBRARY)) },
});

/** `createOverrides` returns adapters that replace others. `changeServices` replaces operations. */
const FAILURES = [
  { parameter: 'reminders', value: 'denied', createOverrides: denyReminders },
  { parameter: 'reminders', value: 'failing', createOverrides: failScheduling },
  { parameter: 'reminders', value: 'muted', createOverrides: muteReminders },
  { parameter: 'reminders', value: 'stalled', createOverrides: stallReminders },
  { parameter: 'failure', value: 'database', createOverrides: failDatabaseOpen },
  { parameter: 'failure', value: 'storage-full', createOverrides: fillStorage },
  { parameter: 'failure', value: 'query', createOverrides: failQueries },
  { parameter: 'failure', value: 'section-query', changeServices: failSectionQueries },
  { parameter: 'failure', value: 'next-page', changeServices: failNextPage },
  { parameter: 'failure', value: 'stalled-query', createOverrides: stallQueries },
  { parameter: 'failure', value: 'stalled-write', createOverrides: stallWrites },
  { parameter: 'failure', value: 'stalled-transfer', createOverrides: stallTransfer },
  { parameter: 'failure', value: 'render', createOverrides: failRendering },
  { parameter: 'failure', value: 'photo-permission', createOverrides: denyPhotos },
  { parameter: 'failure', value: 'library-permission', createOverrides: denyLibrary },
];

/** Starts the services with the failures that `searchParams` selects, such as ?reminders=denied. */
export const startServicesWithFailures = async (adapters, searchParams) => {
  const failures = FAILURES.filter(({ parameter, value }) => searchParams.has(parameter, value));
  const overrides = failures.map(({ createOverrides }) => createOverrides?.(adapters));
  const services = await createServices(Object.assign({}, adapters, ...overrides));
  failures.forEach(({ changeServices }) => changeServices?.(services));
  return services;
};
