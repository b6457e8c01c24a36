// A spreadsheet evaluates text that starts with one of these characters, unless an apostrophe
// precedes it. Text that already starts with apostrophes gets one more, so that it can be restored.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export const escapeFormula = (text) => (FORMULA_PATTERN.test(text) ? `'${text}` : text);

/** The inverse of `escapeFormula`. */
export const unescapeFormula = (text) =>
  text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
