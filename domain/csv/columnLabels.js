import { t } from '@lingui/core/macro';
import { Field } from './fields';
import { shortenCell } from './shortenCell';

const FIELD_LABELS = {
  [Field.DATE]: () => t`Date`,
  [Field.TIME]: () => t`Time`,
  [Field.LOCATION]: () => t`Location`,
  [Field.SWIM]: () => t`Swim`,
  [Field.SPECIES]: () => t`Species`,
  [Field.WEIGHT]: () => t`Weight`,
  [Field.OUNCES]: () => t`Ounces`,
  [Field.LOST]: () => t`Lost`,
  [Field.BAIT]: () => t`Bait`,
  [Field.HOOK]: () => t`Hook`,
  [Field.DISTANCE]: () => t`Distance`,
  [Field.SPOT]: () => t`Spot`,
  [Field.ROD]: () => t`Rod`,
  [Field.COMMENT]: () => t`Comment`,
  [Field.SESSION_NAME]: () => t`Session name`,
  [Field.QUANTITY]: () => t`Quantity`,
  [Field.SWIM_AND_LOCATION]: () => t`Swim (location)`,
  [Field.UTC_OFFSET]: () => t`UTC offset`,
};

/** `field` is a Field value, or null for a column that is left out. */
export const getFieldLabel = (field) => (field === null ? t`Leave out` : FIELD_LABELS[field]());

export const getColumnTitle = ({ header, index }) => {
  const columnNumber = index + 1;
  return shortenCell(header) || t`Column ${columnNumber}`;
};

/** Formats as "Willow Mere, Lock Cut", or as "12,4 · 7,05" when a value has a comma itself. */
export const formatSamples = ({ samples }) => {
  const separator = samples.some((sample) => sample.includes(',')) ? ' · ' : ', ';
  return samples.map(shortenCell).join(separator) || t({ message: 'Empty', context: 'column' });
};

export const describeMissingField = (field) =>
  field === Field.DATE
    ? t`Choose the column that holds the date.`
    : t`Choose the column that holds the weight.`;
