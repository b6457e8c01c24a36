import { isStorageFullError, StorageFullError } from '../../domain/errors';
import { buildRod, buildSession } from '../helpers/factories';
import {
  advanceMinutes,
  installFakeClock,
  launchWithActiveSession,
  launchWithSessions,
} from '../helpers/launchServices';
import { seedSession } from '../helpers/seedSession';

/** Launches with a rod in each timer state, and a bite, a draft and an old session with photos. */
const launchWithEveryRecord = async () => {
  const app = await launchWithActiveSession({
    rods: [{ id: 'idle' }, { id: 'running' }, { id: 'paused' }],
    bites: [{ photoFileName: 'bite.jpg' }],
  });
  const { timerService, biteService, photoService, session, rods } = app;
  await seedSession(app.adapters, { id: 'completed', bites: [{ photoFileName: 'old.jpg' }] });
  await timerService.startRod('paused');
  await timerService.pauseRod('paused');
  await timerService.startRod('running');
  const { uri: pickedPhotoUri } = await photoService.pickPhoto('camera');
  await biteService.saveDraft({
    ...biteService.buildUnsavedBite(session, rods[0]),
    pickedPhotoUri,
  });
  advanceMinutes(1);
  await timerService.startRod('running');
  return {
    ...app,
    fireAt: app.store.getState().rods[1].endsAt,
    pickedPhotoUri,
    draft: app.store.getState().drafts[0],
    newBite: {
      ...biteService.buildUnsavedBite(session, rods[1]),
      weightGrams: 9000,
      pickedPhotoUri,
    },
  };
};

const readPhoneState = async ({ database, store, adapters }) => ({
  sessions: await database.getAllAsync('SELECT * FROM sessions'),
  rods: await database.getAllAsync('SELECT * FROM rods'),
  casts: await database.getAllAsync('SELECT * FROM casts'),
  bites: await database.getAllAsync('SELECT * FROM bites'),
  drafts: await database.getAllAsync('SELECT * FROM bite_drafts'),
  store: store.getState(),
  storedPhotos: await adapters.photoStorage.listPhotos(),
  pickedPhotos: adapters.photoPicker.listCachedUris(),
  reminders: adapters.reminders.listPending(),
});

/** Fails each COMMIT, the latest point of a write, after all of its statements have run. */
const failCommits = (database) => {
  const { execAsync } = database;
  jest
    .spyOn(database, 'execAsync')
    .mockImplementation((sql) =>
      sql === 'COMMIT' ? Promise.reject(new Error('database or disk is full')) : execAsync(sql),
    );
};

const PHOTO_WRITES = [
  ['saving a new bite', (app) => app.biteService.saveBite(app.newBite)],
  [
    'replacing a photo',
    ({ biteService, bites, pickedPhotoUri }) =>
      biteService.saveBite({ ...bites[0], pickedPhotoUri }),
  ],
  ['saving a draft', (app) => app.biteService.saveDraft(app.newBite)],
  ['postponing a bite', (app) => app.biteService.postponeBite(app.newBite)],
];

const WRITES = [
  ...PHOTO_WRITES,
  ['finishing a draft', (app) => app.biteService.saveBite({ ...app.draft, lost: true })],
  ['discarding a draft', (app) => app.biteService.discardDraft(app.draft)],
  ['deleting a bite', (app) => app.biteService.removeBite(app.bites[0])],
  ['editing a session', (app) => app.sessionService.editSession(app.session.id, { name: 'Dawn' })],
  ['ending a session', (app) => app.sessionEndService.endSession()],
  ['deleting a session', (app) => app.sessionService.removeSession('completed')],
  ['adding a rod', (app) => app.rodService.addRod(app.session.id, buildRod())],
  ['editing a rod', (app) => app.rodService.editRod('running', { bait: 'Maize' })],
  ['deleting a rod', (app) => app.rodService.removeRod('running')],
  ['starting a rod', (app) => app.timerService.startRod('idle')],
  ['recasting a rod', (app) => app.timerService.startRod('running')],
  ['undoing a recast', (app) => app.timerService.undoRecast('running')],
  ['the reminder action', (app) => app.timerService.recastFromReminder('running', app.fireAt)],
  ['extending a rod', (app) => app.timerService.extendRods(['running'], 5)],
  ['leaving a rod out', (app) => app.timerService.leaveRodsOut(['paused'], '09:00')],
  ['reeling in a rod', (app) => app.timerService.reelInRods(['running'])],
  ['pausing a rod', (app) => app.timerService.pauseRod('running')],
  ['resuming a rod', (app) => app.timerService.resumeRod('paused')],
  ['pausing all rods', (app) => app.timerService.pauseAllRods()],
  ['resuming all rods', (app) => app.timerService.resumeAllRods()],
];

beforeEach(installFakeClock);

describe.each([
  ['database or disk is full', failCommits],
  [
    'attempt to write a readonly database',
    (database) => database.execAsync('PRAGMA query_only = ON'),
  ],
])('a database write that fails with "%s"', (message, injectFault) => {
  it.each(WRITES)('rejects and changes nothing when %s fails', async (_, runWrite) => {
    const app = await launchWithEveryRecord();
    const previousState = await readPhoneState(app);
    await injectFault(app.database);

    await expect(runWrite(app)).rejects.toThrow(message);

    expect(await readPhoneState(app)).toEqual(previousState);
  });

  it('rejects and changes nothing when starting a session fails', async () => {
    const app = await launchWithSessions([]);
    const previousState = await readPhoneState(app);
    await injectFault(app.database);

    await expect(app.sessionService.startSession(buildSession(), [buildRod()])).rejects.toThrow(
      message,
    );

    expect(await readPhoneState(app)).toEqual(previousState);
  });
});

describe.each([new StorageFullError('No space left'), new Error('Access denied')])(
  'a photo copy that fails with %p',
  (error) => {
    it.each(PHOTO_WRITES)(
      'rejects and leaves no partial file when %s fails',
      async (_, runWrite) => {
        const app = await launchWithEveryRecord();
        const previousState = await readPhoneState(app);
        const { photoStorage } = app.adapters;
        jest.spyOn(photoStorage, 'copyPhoto').mockImplementation(async (sourceUri, fileName) => {
          await photoStorage.writePhoto(fileName, Uint8Array.of(0xff));
          throw error;
        });

        await expect(runWrite(app)).rejects.toBe(error);

        expect(await readPhoneState(app)).toEqual(previousState);
      },
    );
  },
);

describe('a write beyond max_page_count', () => {
  // An id that is longer than a page makes the insert need new pages.
  const launchWithFullDatabase = async () => {
    const app = await launchWithEveryRecord();
    await app.database.execAsync('VACUUM; PRAGMA max_page_count = 1');
    return { ...app, largeBite: { ...app.newBite, id: 'x'.repeat(20_000) } };
  };

  it('reports full storage when SQLite raises SQLITE_FULL', async () => {
    const { biteService, largeBite } = await launchWithFullDatabase();

    const error = await biteService.saveBite(largeBite).catch((rejection) => rejection);

    expect(isStorageFullError(error)).toBe(true);
  });

  it('changes nothing when SQLite raises SQLITE_FULL', async () => {
    const app = await launchWithFullDatabase();
    const previousState = await readPhoneState(app);

    await expect(app.biteService.saveBite(app.largeBite)).rejects.toThrow('disk is full');

    expect(await readPhoneState(app)).toEqual(previousState);
  });

  it('succeeds when it is repeated after space has been freed', async () => {
    const { biteService, database, largeBite } = await launchWithFullDatabase();
    await expect(biteService.saveBite(largeBite)).rejects.toThrow('database or disk is full');
    await database.execAsync('PRAGMA max_page_count = 1000');

    await biteService.saveBite(largeBite);

    expect(await biteService.getBite(largeBite.id)).toMatchObject({ weightGrams: 9000 });
  });
});
