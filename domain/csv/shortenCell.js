import { collapseWhitespace } from '../text';

const MAX_DISPLAYED_LENGTH = 40;
const START_PATTERN = new RegExp(`^.{0,${MAX_DISPLAYED_LENGTH}}`, 'u');

/** Returns the start of `cell` on one line, for display. A cell can be as long as its file. */
export const shortenCell = (cell) => {
  const text = collapseWhitespace(cell);
  const [start] = START_PATTERN.exec(text);
  return start === text ? text : `${start}…`;
};
