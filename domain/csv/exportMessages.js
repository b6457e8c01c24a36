import { plural } from '@lingui/core/macro';

/** Returns the content of the dialog that follows an export. */
export const describeExportResult = ({ fileName, biteCount }) => ({
  message: plural(biteCount, {
    one: `Saved # bite to ${fileName}.`,
    other: `Saved # bites to ${fileName}.`,
  }),
});
