import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { spacing } from '../../config/theme';

/**
 * Scrolls a row sideways, to the edges of a parent that has `spacing.lg` padding. It uses
 * gesture-handler's ScrollView, because React Native's does not scroll inside a sheet on Android.
 */
const HorizontalScroller = (scrollViewProps) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroller}
    contentContainerStyle={styles.content}
    {...scrollViewProps}
  />
);

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});

export default HorizontalScroller;
