import { mixed, string } from 'yup';
import { collapseWhitespace, countCodePoints, normalizeText } from '../text';
import { getEpochMinute } from '../time';
import { getLocalDate } from '../zonedTime';

const MAX_LINE_LENGTH = 80;
// Every time that a form accepts must lie within the range that a restore accepts.
const MIN_YEAR = 1900;

/** Returns the schema of trimmed text with at most `maxLength` code points. */
export const createTextSchema = (maxLength) =>
  string()
    .transform(normalizeText)
    .test(
      'max-length',
      `Use ${maxLength} characters or fewer`,
      (text) => countCodePoints(text) <= maxLength,
    );

/** Returns the schema of one line of text, such as a location, bait, hook or species. */
export const createLineSchema = (maxLength = MAX_LINE_LENGTH) =>
  createTextSchema(maxLength).transform(collapseWhitespace);

/** Returns the schema of a zoned time that is not in the future. `label` starts its error message. */
export const createPastTimeSchema = (label) =>
  mixed()
    .test(
      'min-year',
      `${label} can’t be before ${MIN_YEAR}`,
      (zonedTime) => getLocalDate(zonedTime).getFullYear() >= MIN_YEAR,
    )
    .test(
      'not-future',
      `${label} can’t be in the future`,
      ({ time }) => getEpochMinute(time) <= getEpochMinute(Date.now()),
    );
