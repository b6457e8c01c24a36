import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';

/** Displays its children in a plain bar below the status bar. */
const SurfaceHeader = ({ children }) => {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: top + spacing.xs,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
  },
});

export default SurfaceHeader;
