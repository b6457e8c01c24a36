import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { flushUpdates } from '../helpers/flushUpdates';
import { getControl, getRodCard, tapControl, tapControls } from '../helpers/interactions';
import { moveClock, renderWithActiveSession } from '../helpers/renderApp';
import { getSheetTitle } from '../helpers/sheets';

const POINT = { pageX: 100, pageY: 500 };

const touchView = async (view, point = POINT) => {
  fireEvent.press(view, { nativeEvent: point, currentTarget: view });
  await flushUpdates();
};

const touchControl = (name, point) => touchView(getControl(name), point);

const isTouchable = (view) =>
  view === null ||
  (StyleSheet.flatten(view.props.style)?.pointerEvents !== 'none' && isTouchable(view.parent));

let testIndex = 0;

beforeEach(async () => {
  // The guard remembers the last tap of the previous test.
  testIndex += 1;
  moveClock({ minutes: testIndex });
  await renderWithActiveSession();
});

describe('a tap after one that closed a dialog', () => {
  beforeEach(async () => {
    await tapControl('End session');
    await touchControl('Keep fishing');
  });

  it('is ignored when it follows at once at the same point', async () => {
    await touchControl('Start rod 1');

    expect(getRodCard(1).getByText('Idle')).toBeOnTheScreen();
  });

  it('counts when it follows after half a second', async () => {
    moveClock({ seconds: 0.5 });

    await touchControl('Start rod 1');

    expect(getControl('Recast rod 1')).toBeOnTheScreen();
  });

  it('counts when it follows at once at another point', async () => {
    await touchControl('Start rod 1', { pageX: 100, pageY: 300 });

    expect(getControl('Recast rod 1')).toBeOnTheScreen();
  });
});

describe('the second tap of a double tap', () => {
  it('is ignored when the first tap turned Pause into Resume', async () => {
    await tapControl('Start rod 1');
    await touchControl('Pause rod 1');

    await touchControl('Resume rod 1');

    expect(getRodCard(1).getByText('Paused')).toBeOnTheScreen();
  });

  it('is ignored when it reaches the backdrop of a sheet', async () => {
    await tapControls(['Edit rod 1', 'Delete rod']);
    await touchControl('Keep rod');

    await touchView(screen.getByLabelText('Close sheet'));

    expect(getSheetTitle()).toBe('Rod 1');
  });

  it('does not reach a text input', async () => {
    await tapControls(['Edit rod 1', 'Delete rod']);

    await touchControl('Keep rod');

    expect(isTouchable(screen.getByLabelText('Hook'))).toBe(false);
  });

  it('leaves a text input touchable once the interval has passed', async () => {
    await tapControls(['Edit rod 1', 'Delete rod']);
    await touchControl('Keep rod');

    await flushUpdates();

    expect(isTouchable(screen.getByLabelText('Hook'))).toBe(true);
  });

  it('is ignored when it reaches a switch', async () => {
    await touchControl('Log bite on rod 1');

    fireEvent(getControl('Fish lost'), 'valueChange', true);

    expect(getControl('Fish lost')).not.toBeChecked();
  });
});
