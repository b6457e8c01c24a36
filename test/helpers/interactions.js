import { fireEvent, screen, within } from '@testing-library/react-native';
import { parseTime } from './factories';
import { flushUpdates } from './flushUpdates';

const CONTROL_ROLES = /^(button|checkbox|radio|switch|tab)$/;

/** Returns queries for what the user can reach: the top dialog, or else the whole app. */
const getTopLayer = () => {
  const dialog = screen.UNSAFE_queryAllByType('Modal').at(-1);
  return dialog ? within(dialog) : screen;
};

/** Returns the button, checkbox, radio button, switch or tab with this accessible name. */
export const getControl = (name) => getTopLayer().getByRole(CONTROL_ROLES, { name });

/** Like `getControl`, but returns null when there is none. */
export const queryControl = (name) => getTopLayer().queryByRole(CONTROL_ROLES, { name });

export const tapControl = async (name) => {
  fireEvent.press(getControl(name));
  await flushUpdates();
};

/** Replaces the text of the input with this label. */
export const typeText = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
};

/** Opens the picker of the field with this label and confirms a time like "2026-10-09 16:20". */
export const pickTime = async (label, timeText) => {
  await tapControl(label);
  fireEvent(screen.getByLabelText(`${label} picker`), 'confirm', parseTime(timeText));
  await flushUpdates();
};

/** Returns queries within the card of a rod. */
export const getRodCard = (rodNumber) => within(screen.getByLabelText(`Rod ${rodNumber} card`));
