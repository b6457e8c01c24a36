import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import AppIcon from '../common/AppIcon';
import Row from '../common/Row';

/**
 * Draws the outline of an input around its children.
 * @param {string} [icon] - An Ionicons name, before the children.
 * @param {boolean} [isFocused]
 * @param {boolean} [hasError]
 */
const InputBox = ({ icon, isFocused = false, hasError = false, children }) => {
  const { colors } = useTheme();

  return (
    <Row style={styles.box}>
      <View
        style={[
          styles.outline,
          { borderColor: colors.inputBorder },
          isFocused && { borderWidth: 2, borderColor: colors.primary },
          hasError && { borderWidth: 2, borderColor: colors.dangerText },
        ]}
      />
      {icon && <AppIcon name={icon} color="textMuted" />}
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  box: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  // The outline is outside the layout, so that a wider border moves no text.
  outline: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderWidth: 1,
    borderRadius: radii.control,
  },
});

export default InputBox;
