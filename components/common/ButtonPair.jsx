import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import AppButton from './AppButton';

/**
 * Displays a main action beside an optional lesser one, or below it when they do not fit.
 * @param {object} primary - `AppButton` props.
 * @param {object} [secondary] - `AppButton` props.
 * @param {string} [size] - The size of both buttons.
 */
const ButtonPair = ({ primary, secondary, size = 'large' }) => {
  const buttonSize = useIsNarrowWindow() ? 'regular' : size;

  return (
    <View style={styles.row}>
      {secondary && (
        <AppButton variant="neutral" size={buttonSize} style={styles.secondary} {...secondary} />
      )}
      <AppButton size={buttonSize} style={styles.primary} {...primary} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 5 },
});

export default ButtonPair;
