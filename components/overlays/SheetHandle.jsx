import { StyleSheet, View } from 'react-native';
import { radii } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';

export const SHEET_HANDLE_HEIGHT = 16;

/** Displays the drag handle at the top of a sheet. */
const SheetHandle = () => {
  const { colors } = useTheme();

  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.inputBorder }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  indicator: { width: 40, height: 4, marginTop: 2, borderRadius: radii.round },
});

export default SheetHandle;
