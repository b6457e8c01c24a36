import { insertBatch } from '../../database/batches';
import { deleteImportedRows } from '../../database/csv/importedRows';
import { readStoredLog } from '../../database/csv/storedLog';
import { checkFileSize } from '../../domain/csv/fileProblems';
import { getDayRange } from '../../domain/csv/localDays';
import { parseBites } from '../../domain/csv/parseBites';
import { parseTable } from '../../domain/csv/parseTable';
import { planImport } from '../../domain/csv/planImport';
import { profileRows } from '../../domain/csv/profileRows';
import { startProgress } from '../progress';
import { stagePlan } from './stagePlan';

const EMPTY_LOG = { sessions: [], bites: [] };

/** The steps of an import, without its state. Each `scheduler` is from `createScheduler`. */
export const createImportTasks = ({
  database,
  store,
  preemptibleWriter,
  backupFiles,
  workspaceService,
  preferenceService,
  createId,
}) => {
  const { commitRows, readCommitted } = preemptibleWriter;

  const addProfile = async (table, scheduler) => ({
    ...table,
    profile: await profileRows(table, scheduler),
  });

  /** Returns the result of `parseTable`, with the `fileName` and a `profile`. */
  const readTable = async (pickedFile, scheduler) => {
    const { fileName, byteCount } = backupFiles.getFileInfo(pickedFile);
    checkFileSize(byteCount);
    const bytes = await workspaceService.runInWorkspace(async (workspace) => {
      // The size of a streamed file is known only after it is copied.
      checkFileSize(await workspace.importFile(pickedFile, 'import.csv'));
      return workspace.readBytes('import.csv');
    });
    return addProfile({ ...(await parseTable(bytes, scheduler)), fileName }, scheduler);
  };

  /** Returns the result of `planImport`, with the `revision` that it is valid for. */
  const createPlan = async ({ table, answers }, scheduler) => {
    const now = Date.now();
    const parsedRows = await parseBites({ table, answers, now }, scheduler);
    const { revision } = store.getState();
    const storedLog =
      parsedRows.bites.length === 0
        ? EMPTY_LOG
        : await readCommitted(() => readStoredLog(database, getDayRange(parsedRows.bites), now));
    return { ...(await planImport(parsedRows, storedLog, scheduler)), revision };
  };

  /** Resolves to false, and inserts nothing, when the log is no longer at `revision`. */
  const commitBatches = ({ batches, revision }, scheduler, onProgress) =>
    commitRows(async (throwIfPreempted) => {
      if (revision !== store.getState().revision) {
        return false;
      }
      const progress = startProgress(onProgress);
      progress.setStepCount(batches.length);
      for (const { selection, json } of batches) {
        throwIfPreempted();
        await insertBatch(database, selection, json);
        progress.completeStep();
        scheduler.throwIfAborted();
      }
      return true;
    });

  /**
   * Adds the rows of `plan` in one transaction, after planning again if the log has changed.
   * Returns the `plan` that was written and its `importId`.
   */
  const writePlan = async ({ table, answers, plan }, scheduler, onProgress) => {
    const importId = createId();
    // Staging and inserting each fill half of the progress.
    const reportStaging = (percent) => onProgress(Math.floor(percent / 2));
    const reportInserting = (percent) => onProgress(50 + Math.floor(percent / 2));
    const { revision } = plan;
    if (revision === store.getState().revision) {
      const batches = await stagePlan({ plan, importId }, scheduler, reportStaging);
      if (await commitBatches({ batches, revision }, scheduler, reportInserting)) {
        return { plan, importId };
      }
    }
    const currentPlan = await createPlan({ table, answers }, scheduler);
    return writePlan({ table, answers, plan: currentPlan }, scheduler, onProgress);
  };

  const deleteImport = async (importId) => {
    await commitRows((throwIfPreempted) =>
      deleteImportedRows(database, importId, throwIfPreempted),
    );
    await preferenceService.pruneLocationFilter();
  };

  return { readTable, addProfile, createPlan, writePlan, deleteImport };
};
