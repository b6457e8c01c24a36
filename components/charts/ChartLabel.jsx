import { StyleSheet, useWindowDimensions } from 'react-native';
import AppText from '../common/AppText';

const LABEL_WIDTH = 44;

/** The height to reserve for one line of labels, at 100% text size. */
export const CHART_LABEL_HEIGHT = 18;

/**
 * Displays a caption over a chart. Unlike SVG text, it follows the system text size.
 * @param {string} x - The position of its center, as a percentage of its parent's width.
 */
const ChartLabel = ({ x, style, children }) => {
  const width = LABEL_WIDTH * useWindowDimensions().fontScale;

  return (
    <AppText
      variant="caption"
      color="textMuted"
      style={[styles.label, { left: x, width, marginLeft: -width / 2 }, style]}
    >
      {children}
    </AppText>
  );
};

const styles = StyleSheet.create({
  label: { position: 'absolute', textAlign: 'center' },
});

export default ChartLabel;
