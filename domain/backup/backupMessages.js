import { plural, t } from '@lingui/core/macro';
import { formatInteger } from '../numbers';
import { formatDateRange } from '../timeFormats';
import {
  BackupProblem,
  InvalidBackupError,
  MAX_BACKUP_BITE_COUNT,
  MAX_BACKUP_PHOTO_MEGABYTES,
  MAX_BACKUP_SESSION_COUNT,
} from './backupProblems';

// The content of a dialog is a `message` and, optionally, a table of `summaryRows`.

const getProblemMessages = () => {
  const maxSessionCount = formatInteger(MAX_BACKUP_SESSION_COUNT);
  const maxBiteCount = formatInteger(MAX_BACKUP_BITE_COUNT);
  const maxMegabytes = formatInteger(MAX_BACKUP_PHOTO_MEGABYTES);
  return {
    [BackupProblem.EMPTY]: t`That file is empty.`,
    [BackupProblem.DAMAGED]: t`That backup is incomplete or damaged. Try another copy of it.`,
    [BackupProblem.NOT_A_BACKUP]: t`That file isn’t a Rodwatch backup.`,
    [BackupProblem.NEWER_VERSION]: t`That backup is from a newer version of Rodwatch. Update the app to restore it.`,
    [BackupProblem.INVALID_ROW]: t`That backup holds a session, rod or bite that isn’t valid.`,
    [BackupProblem.FUTURE_SESSION]: t`That backup holds a session dated years from now.`,
    [BackupProblem.TOO_MANY_SESSIONS]: t`That backup holds more than ${maxSessionCount} sessions.`,
    [BackupProblem.TOO_MANY_BITES]: t`That backup holds more than ${maxBiteCount} bites.`,
    [BackupProblem.PHOTO_TOO_LARGE]: t`That backup holds a photo larger than ${maxMegabytes} MB.`,
  };
};

const joinSentences = (sentences) => sentences.filter(Boolean).join(' ');

const buildCountRow = (label, count) => ({ label, value: formatInteger(count) });

const buildShareRow = (label, count, totalCount) => {
  const share = formatInteger(count);
  const total = formatInteger(totalCount);
  return { label, value: count === totalCount ? total : t`${share} of ${total}` };
};

const describeDamagedPhotos = (photoCount) =>
  photoCount === 0
    ? null
    : plural(photoCount, {
        one: '# photo in the backup is damaged and is left out.',
        other: '# photos in the backup are damaged and are left out.',
      });

/** Returns why a restore refused a file, or null when `error` is not a refusal. */
export const describeBackupProblem = (error) =>
  error instanceof InvalidBackupError
    ? joinSentences([getProblemMessages()[error.reason], t`Your log hasn’t changed.`])
    : null;

/** Returns what to correct in the log before a backup, or null when `error` has another cause. */
export const describeLogProblem = (error) =>
  error?.reason === BackupProblem.FUTURE_SESSION
    ? t`A session is dated years from now. Correct its date and back up again.`
    : null;

export const describeBackupResult = (result) => {
  const { fileName, sessionCount, biteCount, photoCount, missingPhotoCount } = result;
  const summaryRows = [
    buildCountRow(t`Sessions`, sessionCount),
    buildCountRow(t`Bites`, biteCount),
    buildCountRow(t`Photos`, photoCount),
  ];
  if (missingPhotoCount > 0) {
    summaryRows.push(buildCountRow(t`Photos missing from this phone`, missingPhotoCount));
  }
  return { message: t`Keep a copy of ${fileName} somewhere other than this phone.`, summaryRows };
};

/** Returns the content of the question that precedes a restore. */
export const describeBackupContents = (summary) => {
  const { additions, totals, extendedSessionCount } = summary;
  const paragraphs = [
    t`It adds what this phone lacks and overwrites nothing.`,
    summary.addsRunningSession && t`A session that was still running arrives ended.`,
    extendedSessionCount > 0 &&
      plural(extendedSessionCount, {
        one: '# session on this phone gets longer, to include its restored bites.',
        other: '# sessions on this phone get longer, to include their restored bites.',
      }),
    describeDamagedPhotos(summary.damagedPhotoCount),
  ];
  return {
    message: paragraphs.filter(Boolean).join('\n\n'),
    summaryRows: [
      { label: t`Dates`, value: formatDateRange(summary.firstStart, summary.lastEnd) },
      buildShareRow(t`Sessions to add`, additions.sessionCount, totals.sessionCount),
      buildShareRow(t`Bites to add`, additions.biteCount, totals.biteCount),
      buildShareRow(t`Photos to add`, additions.photoCount, totals.photoCount),
    ],
  };
};

export const describeNothingToAdd = ({ damagedPhotoCount }) => ({
  message: joinSentences([
    t`This phone already has everything that the backup can restore.`,
    describeDamagedPhotos(damagedPhotoCount),
  ]),
});

export const describeRestoreResult = ({ additions, damagedPhotoCount }) => ({
  message:
    describeDamagedPhotos(damagedPhotoCount) ?? t`Everything in the backup is now on this phone.`,
  summaryRows: [
    buildCountRow(t`Sessions added`, additions.sessionCount),
    buildCountRow(t`Bites added`, additions.biteCount),
    buildCountRow(t`Photos added`, additions.photoCount),
  ],
});
