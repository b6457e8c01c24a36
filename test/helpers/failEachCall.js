import { readLog } from './backups';
import { DATABASE_METHODS } from './databaseMethods';

const PHOTO_METHODS = ['getPhotoSize', 'readPhoto', 'writePhoto'];
const BACKUP_FILE_METHODS = ['getAvailableBytes', 'copyDatabase', 'createWorkspace'];

/** For a method that returns an object, the methods of that object which can also fail. */
const RESULT_METHODS = {
  createWorkspace: ['openDatabase', 'appendText', 'importFile', 'saveFile'],
  openDatabase: DATABASE_METHODS,
};

/**
 * Runs `operation` repeatedly on `app`. The first run fails its first database or file call with
 * `injectedError`, the second run its second call, and so on, until a run has no call left to fail.
 * Returns `{ error, log, workspaceCount, savedFiles }` as they were after each failed run.
 */
export const failEachCall = async (app, injectedError, operation) => {
  const { backupFiles, photoStorage } = app.adapters;
  const outcomes = [];
  let callCount = 0;

  const interceptMethods = (target, methodNames) => {
    for (const methodName of methodNames) {
      const method = target[methodName];
      target[methodName] = async (...parameters) => {
        callCount += 1;
        if (callCount === outcomes.length + 1) {
          throw injectedError;
        }
        return interceptMethods(await method(...parameters), RESULT_METHODS[methodName] ?? []);
      };
    }
    return target;
  };
  const unaffectedApp = { ...app, database: { ...app.database } };
  interceptMethods(app.database, DATABASE_METHODS);
  interceptMethods(photoStorage, PHOTO_METHODS);
  interceptMethods(backupFiles, BACKUP_FILE_METHODS);

  while (true) {
    callCount = 0;
    const [result] = await Promise.allSettled([operation()]);
    if (callCount <= outcomes.length) {
      return outcomes;
    }
    outcomes.push({
      error: result.reason,
      log: await readLog(unaffectedApp),
      workspaceCount: backupFiles.countWorkspaces(),
      savedFiles: backupFiles.listSavedFiles(),
    });
  }
};
