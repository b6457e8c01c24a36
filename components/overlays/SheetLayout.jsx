import { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import AppText from '../common/AppText';
import Divider from '../common/Divider';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import FormContainer from '../forms/FormContainer';
import FormFooter from '../forms/FormFooter';

/**
 * Lays out the inside of a sheet: a fixed header, scrolling children and a fixed footer.
 * @param {string} title
 * @param {ReactNode} [footer]
 * @param {function} onRequestClose - Called by the Close button.
 * @param {function} onMeasure - Receives the height at which nothing needs to scroll.
 */
const SheetLayout = ({ title, footer, onRequestClose, onMeasure, children }) => {
  const heightsRef = useRef({ header: null, content: null, footer: null });

  const recordHeight = (part, event) => {
    heightsRef.current[part] = event.nativeEvent.layout.height;
    const heights = Object.values(heightsRef.current);
    if (!heights.includes(null)) {
      onMeasure(Math.ceil(heights.reduce((total, height) => total + height)));
    }
  };

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onRequestClose}
      style={styles.layout}
    >
      <Row style={styles.header} onLayout={(event) => recordHeight('header', event)}>
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label={t`Close`} onPress={onRequestClose} />
      </Row>
      <FormContainer ScrollComponent={BottomSheetScrollView} InputComponent={BottomSheetTextInput}>
        <View style={styles.content} onLayout={(event) => recordHeight('content', event)}>
          {children}
        </View>
      </FormContainer>
      <View onLayout={(event) => recordHeight('footer', event)}>
        {footer && <Divider />}
        <FormFooter>{footer}</FormFooter>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // A sheet can open from a height of 0, at which Yoga would measure the header and footer too short.
  layout: { flex: 1, minHeight: 200 },
  title: { flex: 1 },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});

export default SheetLayout;
