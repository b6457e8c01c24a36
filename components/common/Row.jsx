import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';

/**
 * Lays out its children in a vertically centered row. Other props go to `View`.
 * @param {string} [gap] - A key of `spacing`.
 * @param {'line'|'wrap'|'spread'} [variant] - "wrap" continues on a new line when space runs out;
 *   "spread" also pushes the children to both ends.
 */
const Row = ({ gap = 'sm', variant = 'line', style, ...viewProps }) => (
  <View style={[styles.row, styles[variant], { columnGap: spacing[gap] }, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  line: { flexWrap: 'nowrap' },
  wrap: { flexWrap: 'wrap' },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between' },
});

export default Row;
