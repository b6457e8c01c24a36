import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../config/theme';

/**
 * Lays out fields in equal columns, or one below the other when they do not fit.
 * @param {number} [minColumnWidth] - At 100% text size.
 */
const FieldColumns = ({ minColumnWidth = 140, children }) => {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>{field}</View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});

export default FieldColumns;
