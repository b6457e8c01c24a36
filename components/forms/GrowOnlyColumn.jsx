import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';

/**
 * Stacks fields and keeps the greatest height that they have had. Otherwise, hiding a field or an
 * error in a form that is scrolled to its end would move every control above it.
 */
const GrowOnlyColumn = ({ children }) => {
  const [minHeight, setMinHeight] = useState(0);

  // Rounding down keeps pixel rounding from adding to the height on each layout.
  const recordHeight = ({ nativeEvent }) =>
    setMinHeight(Math.max(minHeight, Math.floor(nativeEvent.layout.height)));

  return (
    <View style={[styles.column, { minHeight }]} onLayout={recordHeight}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  column: { gap: spacing.md },
});

export default GrowOnlyColumn;
