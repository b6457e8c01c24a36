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

const failMatchingQueries = (openDatabase, isMatch) => ({
  async openDatabase() {
    const database = await openDatabase();
    const selectRows = database.getAllAsync.bind(database);
    database.getAllAsync = (sql, parameters = []) =>
      isMatch(sql, parameters) ? rejectQuery() : selectRows(sql, parameters);
    return database;
  },
});

// Matches the queries of the last session, a session's bite log and "What worked".
const SECTION_QUERY_PATTERN = /coverPhotoFileName|FROM bites WHERE session_id = \?|GROUP BY key/;

const failSectionQueries = ({ openDatabase }) =>
  failMatchingQueries(openDatabase, (sql) => SECTION_QUERY_PATTERN.test(sql));

const isNextPageQuery = (sql, parameters) => sql.endsWith('OFFSET ?') && parameters.at(-1) > 0;

const failNextPage = ({ openDatabase }) => failMatchingQueries(openDatabase, isNextPageQuery);

const createPendingPromise = () => new Promise(() => {});

const stallQueries = ({ openDatabase }) => ({
  openDatabase: overrideDatabaseOnInput(openDatabase, { getAllAsync: createPendingPromise }),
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

const FAILURES = [
  { parameter: 'reminders', value: 'denied', createOverrides: denyReminders },
  { parameter: 'reminders', value: 'failing', createOverrides: failScheduling },
  { parameter: 'failure', value: 'database', createOverrides: failDatabaseOpen },
  { parameter: 'failure', value: 'storage-full', createOverrides: fillStorage },
  { parameter: 'failure', value: 'query', createOverrides: failQueries },
  { parameter: 'failure', value: 'section-query', createOverrides: failSectionQueries },
  { parameter: 'failure', value: 'next-page', createOverrides: failNextPage },
  { parameter: 'failure', value: 'stalled-query', createOverrides: stallQueries },
  { parameter: 'failure', value: 'stalled-transfer', createOverrides: stallTransfer },
  { parameter: 'failure', value: 'render', createOverrides: failRendering },
  { parameter: 'failure', value: 'photo-permission', createOverrides: denyPhotos },
];

/** Returns `adapters` with the failures that `searchParams` selects, such as ?reminders=denied. */
export const injectFailures = (adapters, searchParams) => {
  const failures = FAILURES.filter(({ parameter, value }) => searchParams.has(parameter, value));
  const overrides = failures.map(({ createOverrides }) => createOverrides(adapters));
  return Object.assign({}, adapters, ...overrides);
};
