import { countBatches } from '../../database/batches';
import { countExportedBites, forEachExportBatch } from '../../database/csv/biteExport';
import { getDatabaseSize } from '../../database/log';
import { formatCsvBites, formatCsvHeader } from '../../domain/csv/biteCsv';
import { getExportFileName } from '../../domain/fileNames';
import { startProgress } from '../progress';

const TEMPORARY_FILE_NAME = 'bites.csv';

// The snapshot, its sorted bites, the temporary file and the saved file each hold the log.
const LOG_COPY_COUNT = 4;

/** Writes bites, in the user's units, to a CSV file in a directory that the user picks. */
export const createExportService = ({ database, store, backupFiles, workspaceService }) => {
  const writeCsv = async (workspace, { directory, style, dateRange }, progress) => {
    const { weightUnit, distanceUnit } = store.getState().preferences;
    const format = { weightUnit, distanceUnit, style };
    const snapshot = await workspaceService.createSnapshot(workspace);
    const biteCount = await countExportedBites(snapshot, dateRange);
    progress.setStepCount(countBatches(biteCount));

    await workspace.appendText(TEMPORARY_FILE_NAME, formatCsvHeader(format));
    await forEachExportBatch(snapshot, dateRange, async (bites) => {
      await workspace.appendText(TEMPORARY_FILE_NAME, formatCsvBites(bites, format));
      progress.completeStep();
    });

    const preferredFileName = getExportFileName(Date.now());
    const fileName = await workspace.saveFile(TEMPORARY_FILE_NAME, directory, preferredFileName);
    return { fileName, biteCount };
  };

  return {
    countBites: (dateRange) => countExportedBites(database, dateRange),

    /**
     * Returns `{ fileName, biteCount }`, or null when the user cancels the picker.
     * @param {{style: string, fromDate: ?string, toDate: ?string}} options - From the export form.
     */
    async exportBites({ style, ...dateRange }, onProgress) {
      const directory = await backupFiles.pickDirectory();
      if (directory === null) {
        return null;
      }
      const progress = startProgress(onProgress);
      await workspaceService.checkFreeSpace(LOG_COPY_COUNT * (await getDatabaseSize(database)));
      return workspaceService.runInWorkspace((workspace) =>
        writeCsv(workspace, { directory, style, dateRange }, progress),
      );
    },
  };
};
