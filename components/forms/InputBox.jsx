import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import AppIcon from '../common/AppIcon';
import { isWithinDoubleTapInterval, subscribeToDoubleTapInterval } from '../common/doubleTapGuard';
import Row from '../common/Row';

/**
 * Draws the outline of an input around its children.
 * @param {string} [icon] - An Ionicons name, before the children.
 * @param {boolean} [isFocused]
 * @param {boolean} [hasError]
 */
const InputBox = ({ icon, isFocused = false, hasError = false, children }) => {
  const { colors } = useTheme();
  // A text input takes the focus natively, so the second tap of a double tap must not reach it.
  const isInert = useSyncExternalStore(subscribeToDoubleTapInterval, isWithinDoubleTapInterval);

  return (
    <Row style={[styles.box, { backgroundColor: colors.surface }, isInert && styles.inert]}>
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
  box: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.control },
  inert: { pointerEvents: 'none' },
  // The outline is outside the layout, so that a wider border moves no text.
  outline: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderWidth: 1,
    borderRadius: radii.control,
  },
});

export default InputBox;
