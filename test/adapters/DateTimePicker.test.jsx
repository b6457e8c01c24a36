import './native/asyncStorage';
import './native/dateTimePicker';
import './native/images';
import './native/notifications';
import './native/sqlite';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, NativeModules, Platform, Text, View } from 'react-native';
import { deviceAdapters } from '../../adapters/deviceAdapters';

const { DateTimePicker } = deviceAdapters;
const { RNCDatePicker: dateDialog, RNCTimePicker: timeDialog } = NativeModules;

const INITIAL_TIME = Date.parse('2026-10-09T16:20');

const onConfirm = jest.fn();
const onCancel = jest.fn();

const TestDialog = (props) => (
  <View>
    <Text>{props.title}</Text>
    {props.children}
    <Button title="Done" onPress={props.onConfirm} />
    <Button title="Cancel" onPress={props.onCancel} />
  </View>
);

const buildPicker = (mode) => (
  <DateTimePicker
    mode={mode}
    title="Start"
    value={INITIAL_TIME}
    clockFormat="24h"
    colorScheme="dark"
    Dialog={TestDialog}
    onConfirm={(time) => onConfirm(time)}
    onCancel={() => onCancel()}
  />
);

const renderPicker = async (mode) => {
  render(buildPicker(mode));
  // Flushes the promises of the Android dialogs.
  await act(async () => {});
};

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'android') {
  describe('DateTimePicker on Android', () => {
    const PICKED_DATE = { action: 'dateSetAction', timestamp: Date.parse('2026-10-07T16:20') };
    const PICKED_TIME = { action: 'timeSetAction', timestamp: Date.parse('2026-10-07T05:45') };

    it('confirms after the date dialog in date mode', async () => {
      dateDialog.open.mockResolvedValueOnce(PICKED_DATE);

      await renderPicker('date');

      expect(onConfirm.mock.calls).toEqual([[PICKED_DATE.timestamp]]);
    });

    it('opens the time dialog with the value and clock format in time mode', async () => {
      await renderPicker('time');

      expect(timeDialog.open).toHaveBeenCalledWith(
        expect.objectContaining({ value: INITIAL_TIME, is24Hour: true }),
      );
    });

    it('opens the time dialog on the picked date in datetime mode', async () => {
      dateDialog.open.mockResolvedValueOnce(PICKED_DATE);

      await renderPicker('datetime');

      expect(timeDialog.open).toHaveBeenCalledWith(
        expect.objectContaining({ value: PICKED_DATE.timestamp }),
      );
    });

    it('confirms once, after both dialogs, in datetime mode', async () => {
      dateDialog.open.mockResolvedValueOnce(PICKED_DATE);
      timeDialog.open.mockResolvedValueOnce(PICKED_TIME);

      await renderPicker('datetime');

      expect(onConfirm.mock.calls).toEqual([[PICKED_TIME.timestamp]]);
    });

    it('cancels when the second dialog is dismissed', async () => {
      dateDialog.open.mockResolvedValueOnce(PICKED_DATE);
      timeDialog.open.mockResolvedValueOnce({ action: 'dismissedAction' });

      await renderPicker('datetime');

      expect(onCancel).toHaveBeenCalledTimes(1);
    });

    it('cancels when the dialog cannot open', async () => {
      dateDialog.open.mockRejectedValueOnce(new Error('Not attached to an Activity'));

      await renderPicker('date');

      expect(onCancel).toHaveBeenCalledTimes(1);
    });

    it('does not reopen the dialog when the callbacks change', async () => {
      await renderPicker('date');

      screen.rerender(buildPicker('date'));

      expect(dateDialog.open).toHaveBeenCalledTimes(1);
    });

    it('closes the dialog on unmount', async () => {
      await renderPicker('datetime');

      screen.unmount();

      expect(dateDialog.dismiss).toHaveBeenCalledTimes(1);
    });
  });
}

if (Platform.OS === 'ios') {
  describe('DateTimePicker on iOS', () => {
    const getNativePicker = () => screen.UNSAFE_getByType('RNDateTimePicker');

    it('shows the wheels with the value and color scheme', async () => {
      await renderPicker('datetime');

      expect(getNativePicker().props).toMatchObject({
        mode: 'datetime',
        displayIOS: 'spinner',
        date: INITIAL_TIME,
        themeVariant: 'dark',
      });
    });

    it('shows the title in the dialog', async () => {
      await renderPicker('datetime');

      expect(screen.getByText('Start')).toBeOnTheScreen();
    });

    it.each([
      ['date', '2026-10-07T16:20'],
      ['time', '2026-10-09T05:45'],
      ['datetime', '2026-10-07T05:45'],
    ])('confirms the picked %s as %s', async (mode, expectedTime) => {
      await renderPicker(mode);
      const timestamp = Date.parse('2026-10-07T05:45');

      fireEvent(getNativePicker(), 'change', { nativeEvent: { timestamp } });
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));

      expect(onConfirm.mock.calls).toEqual([[Date.parse(expectedTime)]]);
    });

    it('cancels when the dialog is closed', async () => {
      await renderPicker('datetime');

      fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

      expect(onCancel).toHaveBeenCalledTimes(1);
    });
  });
}
