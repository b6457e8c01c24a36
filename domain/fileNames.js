import { lightFormat } from 'date-fns/lightFormat';

export const getBackupFileName = (now) => `rodwatch-backup-${lightFormat(now, 'yyyy-MM-dd')}.db`;

export const getExportFileName = (now) => `rodwatch-bites-${lightFormat(now, 'yyyy-MM-dd')}.csv`;

/** Returns the first of "name.db", "name-2.db", "name-3.db", ... that is not in `usedFileNames`. */
export const getUnusedFileName = (preferredFileName, usedFileNames) => {
  let fileName = preferredFileName;
  for (let suffix = 2; usedFileNames.includes(fileName); suffix += 1) {
    fileName = preferredFileName.replace(/\.\w+$/, (extension) => `-${suffix}${extension}`);
  }
  return fileName;
};
