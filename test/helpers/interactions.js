import {
  act,
  fireEvent,
  getDefaultNormalizer,
  screen,
  within,
} from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { parseTime } from './factories';
import { flushUpdates } from './flushUpdates';

const CONTROL_ROLES = /^(button|checkbox|radio|switch|tab)$/;

let tapCount = 0;

/**
 * Returns the button, checkbox, radio button, switch or tab with this accessible name. While a
 * dialog is open, only its controls are searched.
 */
export const getControl = (name) => {
  const dialog = screen.UNSAFE_queryAllByType('Modal').at(-1);
  // On a phone a dialog has its own window, so a hidden ancestor does not hide it.
  return dialog
    ? within(dialog).getByLabelText(name, { includeHiddenElements: true })
    : screen.getByRole(CONTROL_ROLES, { name });
};

/** Returns the visible control with this accessible name, or null when there is none. */
export const queryControl = (name) => screen.queryByRole(CONTROL_ROLES, { name });

/** Returns the view that takes a tap on a control. For a switch that is its label. */
const getTouchTarget = (name) => {
  const control = getControl(name);
  return control.props.accessibilityRole === 'switch'
    ? screen.getAllByText(name, { includeHiddenElements: true }).at(-1)
    : control;
};

const pressControl = (control) => {
  tapCount += 1;
  fireEvent.press(control);
};

export const tapControl = async (name) => {
  pressControl(getTouchTarget(name));
  await flushUpdates();
};

/** Taps the controls with these names, one after the other. */
export const tapControls = async (names) => {
  for (const name of names) {
    await tapControl(name);
  }
};

/** Taps a control again before the command of the first tap has completed. */
export const doubleTapControl = async (name) => {
  const control = getTouchTarget(name);
  pressControl(control);
  pressControl(control);
  await flushUpdates();
};

/** Taps `reminder`, an entry of the fake `reminders`: its body ("open") or its "recast" button. */
export const tapReminder = async (reminders, reminder, action) => {
  tapCount += 1;
  await act(async () => reminders.emitResponse(reminder, action));
  await flushUpdates();
};

/** Returns how many taps `performTask` makes through the functions of this module. */
export const countTaps = async (performTask) => {
  tapCount = 0;
  await performTask();
  return tapCount;
};

/** Returns the label of the input that last received the focus, or null when none has. */
export const getFocusedLabel = () =>
  TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'] ?? null;

/** Replaces the text of the input with this label. Focusing it, when necessary, counts as a tap. */
export const typeText = async (label, text) => {
  const input = screen.getByLabelText(label);
  if (getFocusedLabel() !== label && !input.props.autoFocus) {
    tapCount += 1;
    input.parent.instance.focus();
  }
  fireEvent.changeText(input, text);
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

const getTextContent = (node) =>
  typeof node === 'string' ? node : node.children.map(getTextContent).join('');

/** Returns the visible texts that match `pattern`, from top to bottom, with plain spaces. */
export const listTexts = (pattern) =>
  screen.queryAllByText(pattern).map(getTextContent).map(getDefaultNormalizer());
