import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Row from './Row';

/**
 * Displays its children as a column, with `trailing` at the end of the row. `trailing` moves to its
 * own line when it would leave the children too little width.
 * @param {ReactNode} trailing
 * @param {number} [minContentWidth] - At 100% text size.
 */
const SplitRow = ({ trailing, minContentWidth = 110, children }) => {
  const { fontScale } = useWindowDimensions();

  return (
    <Row variant="wrap" style={styles.row}>
      <View style={[styles.content, { flexBasis: minContentWidth * fontScale }]}>{children}</View>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, rowGap: 2 },
  // With flexShrink, Yoga would ignore the flexBasis of the only flexible child and never wrap.
  content: { flexGrow: 1, maxWidth: '100%', rowGap: 2 },
  trailing: { alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%' },
});

export default SplitRow;
