import { StyleSheet, View } from 'react-native';
import { radii } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';

const BAR_HEIGHT = 8;

/**
 * Displays a horizontal bar. Other props go to its `View`.
 * @param {number} fraction - The filled part, from 0 to 1.
 */
const ProgressBar = ({ fraction, ...viewProps }) => {
  const { colors } = useTheme();

  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]} {...viewProps}>
      {fraction > 0 && (
        <View
          style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors.primary }]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.round },
});

export default ProgressBar;
