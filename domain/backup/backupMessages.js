import { formatInteger } from '../numbers';
import { formatCount } from '../text';
import { formatDateRange } from '../timeFormats';
import { getPhoneTime } from '../zonedTime';
import {
  BackupProblem,
  InvalidBackupError,
  MAX_BACKUP_BITE_COUNT,
  MAX_BACKUP_PHOTO_MEGABYTES,
  MAX_BACKUP_SESSION_COUNT,
} from './backupProblems';

// Each function returns the content of a backup, restore or export dialog: a `message`, and
// optionally a `title` and a table of `summaryRows`.

const PROBLEM_MESSAGES = {
  [BackupProblem.EMPTY]: 'That file is empty.',
  [BackupProblem.TRUNCATED]: 'That backup is incomplete or damaged. Try another copy of it.',
  [BackupProblem.NOT_A_BACKUP]: 'That file isn’t a Rodwatch backup.',
  [BackupProblem.NEWER_VERSION]:
    'That backup is from a newer version of Rodwatch. Update the app to restore it.',
  [BackupProblem.INVALID_ROW]: 'That backup holds a session, rod or bite that isn’t valid.',
  [BackupProblem.TOO_MANY_SESSIONS]: `That backup holds more than ${formatInteger(MAX_BACKUP_SESSION_COUNT)} sessions.`,
  [BackupProblem.TOO_MANY_BITES]: `That backup holds more than ${formatInteger(MAX_BACKUP_BITE_COUNT)} bites.`,
  [BackupProblem.PHOTO_TOO_LARGE]: `That backup holds a photo larger than ${MAX_BACKUP_PHOTO_MEGABYTES} MB.`,
};

const buildCountRow = (label, count) => ({ label, value: formatInteger(count) });

const buildContentRows = ({ sessionCount, biteCount, photoCount }) => [
  buildCountRow('Sessions', sessionCount),
  buildCountRow('Bites', biteCount),
  buildCountRow('Photos', photoCount),
];

/** Returns why a file was refused, or null when `error` is not a refusal. */
export const describeBackupProblem = (error) =>
  error instanceof InvalidBackupError
    ? `${PROBLEM_MESSAGES[error.reason]} Your log hasn’t changed.`
    : null;

export const describeBackupResult = (result) => {
  const summaryRows = buildContentRows(result);
  if (result.missingPhotoCount > 0) {
    summaryRows.push(buildCountRow('Photos missing from this phone', result.missingPhotoCount));
  }
  return {
    message: `Keep a copy of ${result.fileName} somewhere other than this phone.`,
    summaryRows,
  };
};

export const describeBackupContents = (summary) => {
  const { sessionCount, newSessionCount, firstStartAt, lastEndAt } = summary;
  const summaryRows = buildContentRows(summary);
  if (sessionCount > 0) {
    summaryRows.push({
      label: 'Dates',
      value: formatDateRange(getPhoneTime(firstStartAt), getPhoneTime(lastEndAt)),
    });
  }
  const effect =
    newSessionCount === 0
      ? 'It has no new sessions.'
      : `It adds ${formatCount(newSessionCount, 'session')}.`;
  return { message: `${effect} Sessions already on this phone stay as they are.`, summaryRows };
};

export const describeRestoreResult = ({ addedCount, skippedCount, sessionsWithMoreBites }) => {
  const notes = sessionsWithMoreBites.map(
    ({ name, backupBiteCount, storedBiteCount }) =>
      `“${name}” was skipped. It has ${formatCount(backupBiteCount, 'bite')} in the backup and ${storedBiteCount} on this phone.`,
  );
  const outcome =
    addedCount > 0
      ? 'The added sessions are in History.'
      : 'This phone already has every session in the backup.';
  return {
    message: [outcome, ...notes].join('\n\n'),
    summaryRows: [
      buildCountRow('Sessions added', addedCount),
      buildCountRow('Sessions skipped', skippedCount),
    ],
  };
};
