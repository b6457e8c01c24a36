import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../config/theme';
import { formatMinutes } from '../../domain/timeFormats';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import AppButton from '../common/AppButton';

const EXTENSION_MINUTES = [5, 15, 30, 60];
const MIN_BUTTON_WIDTH = 66;

/**
 * Displays the buttons that add minutes to a timer.
 * @param {boolean} disabled
 * @param {function} onExtend - Receives the minutes.
 */
const ExtensionButtons = ({ disabled, onExtend }) => {
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();

  return (
    <View style={styles.row}>
      {EXTENSION_MINUTES.map((minutes) => (
        <AppButton
          key={minutes}
          title={`+${formatMinutes(minutes)}`}
          variant="tonal"
          size={isNarrow ? 'compact' : 'large'}
          disabled={disabled}
          style={[styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}
          onPress={() => onExtend(minutes)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: 0 },
});

export default ExtensionButtons;
