// The limits that forms and the import share. Lengths are in code points.

export const MAX_LINE_LENGTH = 80;
export const MAX_COMMENT_LENGTH = 280;
// A default name is an 80-character location followed by a date.
export const MAX_NAME_LENGTH = 100;

export const MIN_WEIGHT_GRAMS = 10;
export const MAX_WEIGHT_GRAMS = 60_000;

// Every time that the app accepts must lie within the range that a restore accepts.
export const MIN_YEAR = 1900;
