import { t } from '@lingui/core/macro';
import { mixed, string } from 'yup';
import { MAX_LINE_LENGTH } from '../limits';
import { collapseWhitespace, countCodePoints, normalizeText } from '../text';

/** Returns the schema of trimmed text with at most `maxLength` code points. */
export const createTextSchema = (maxLength) =>
  string()
    .transform(normalizeText)
    .test(
      'max-length',
      t`Use ${maxLength} characters or fewer`,
      (text) => countCodePoints(text) <= maxLength,
    );

/** Returns the schema of one line of text, such as a location, bait, hook or species. */
export const createLineSchema = (maxLength = MAX_LINE_LENGTH) =>
  createTextSchema(maxLength).transform(collapseWhitespace);

/**
 * Returns the schema of a log time. `findError(values)` receives the values of the whole form, and
 * returns a message or null.
 */
export const createTimeSchema = (findError) =>
  mixed().test('valid-time', (_, { parent, createError }) => {
    const message = findError(parent);
    return message === null || createError({ message });
  });
