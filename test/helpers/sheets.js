import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { flushUpdates } from './flushUpdates';

const SWIPE_DOWN_EVENTS = [{ translationY: 0 }, { translationY: 600, velocityY: 2000 }];
const SWIPE_UP_EVENTS = [{ translationY: 0 }, { translationY: -20, velocityY: -200 }];

const querySheet = () =>
  screen.UNSAFE_queryAllByType('View').find((view) => view.props.role === 'dialog');

/** Sends `events` to the nearest pan gesture at or above `node`, if there is one. */
const sendGesture = (node, events) => {
  if (node.props.gesture?.handlerName === 'PanGestureHandler') {
    fireGestureHandler(node.props.gesture, events);
  } else if (node.parent) {
    sendGesture(node.parent, events);
  }
};

const performGesture = async (node, events) => {
  await act(async () => sendGesture(node, events));
  await flushUpdates();
};

/** Returns the title of the open sheet, or null when none is open. */
export const getSheetTitle = () => querySheet()?.props['aria-label'] ?? null;

export const tapBackdrop = async () => {
  fireEvent.press(screen.getByLabelText('Close sheet'));
  await flushUpdates();
};

export const swipeSheetDown = () => performGesture(querySheet(), SWIPE_DOWN_EVENTS);

export const swipeSheetUp = () => performGesture(querySheet(), SWIPE_UP_EVENTS);
