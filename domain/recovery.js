import { plural, t } from '@lingui/core/macro';
import { lightFormat } from 'date-fns/lightFormat';

export const getDamagedLogFileName = (now) =>
  `rodwatch-damaged-${lightFormat(now, 'yyyy-MM-dd')}.db`;

/** The seconds make the name unique in the directory that the user picks. */
export const getRecoveryDirectoryName = (now) =>
  `rodwatch-${lightFormat(now, 'yyyy-MM-dd-HHmmss')}`;

export const describeDamagedLog = (photoCount) =>
  photoCount === 0
    ? t`Rodwatch can’t read it. Whatever you choose, the damaged log stays on this phone.`
    : plural(photoCount, {
        one: 'Rodwatch can’t read it. Whatever you choose, the damaged log and its photo stay on this phone.',
        other:
          'Rodwatch can’t read it. Whatever you choose, the damaged log and its # photos stay on this phone.',
      });

/** Returns text such as "1 damaged log · 134 photos". */
export const formatSetAsideCounts = ({ logCount, photoCount }) =>
  [
    logCount > 0 && plural(logCount, { one: '# damaged log', other: '# damaged logs' }),
    photoCount > 0 && plural(photoCount, { one: '# photo', other: '# photos' }),
  ]
    .filter(Boolean)
    .join(' · ');

/** Returns the content of the dialog that follows saving photos or set-aside files. */
export const describeSavedFiles = ({ directoryName, savedCount, failedCount }) => ({
  message:
    failedCount === 0
      ? t`The originals are still in Rodwatch.`
      : plural(failedCount, {
          one: '# file could not be copied. It’s still in Rodwatch.',
          other: '# files could not be copied. They’re still in Rodwatch.',
        }),
  summaryRows: [
    { label: t`Folder`, value: directoryName },
    { label: t`Copied`, value: plural(savedCount, { one: '# file', other: '# files' }) },
  ],
});
