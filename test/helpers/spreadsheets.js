import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const EXPORT_OPTIONS = { style: 'comma', fromDate: null, toDate: null };

/** Exports from `app`, a result of `launchServices`, and returns the text of the file. */
export const exportText = async ({ exportService, adapters }, options) => {
  const { fileName } = await exportService.exportBites({ ...EXPORT_OPTIONS, ...options }, () => {});
  return adapters.backupFiles.readSavedText(fileName);
};

export const readSample = (fileName) => readFileSync(join(__dirname, '../samples', fileName));

export const buildCsv = (lines) => Buffer.from(lines.join('\n'));

/** Opens `bytes` as a picked file, and returns the state of the import. */
export const openCsv = ({ importService }, bytes) => importService.openFile(bytes);

/** Opens `bytes`, gives `answers`, and returns the plan of the preview. */
export const previewCsv = async ({ importService }, bytes, answers) => {
  await importService.openFile(bytes);
  importService.setAnswers(answers);
  const { plan } = await importService.openPreview();
  return plan;
};

/** Imports `bytes`, and returns the state of the import. */
export const importCsv = async (app, bytes, answers) => {
  await previewCsv(app, bytes, answers);
  return app.importService.importBites();
};

/** Returns every bite, in order. `time` is local: "2026-10-09 21:48", or the date when unknown. */
export const readBites = ({ database }) =>
  database.getAllAsync(
    `SELECT strftime(iif(has_time, '%F %H:%M', '%F'), local_caught_at / 1000, 'unixepoch') AS time,
            utc_offset_min AS utcOffsetMin, name AS sessionName, location, number AS rodNumber,
            species, weight_grams AS weightGrams, lost, comment, bites.bait, bites.hook,
            bites.distance_cm AS distanceCm, bites.spot, bites.swim
     FROM bites
     JOIN sessions ON sessions.id = bites.session_id
     JOIN rods ON rods.id = rod_id
     ORDER BY caught_at, bites.rowid`,
  );
