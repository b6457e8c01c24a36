import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { radii, shadows, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';

const COLOR_TRANSITION_MS = 300;
const BORDER_WIDTH = 2;

/**
 * Frames the parts of a rod in the active session. It turns amber when the rod is due.
 * @param {number} rodNumber
 * @param {boolean} isDue
 */
const RodCard = ({ rodNumber, isDue, children }) => {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isDue) {
      AccessibilityInfo.announceForAccessibility(t`Rod ${rodNumber}: recast due`);
    }
  }, [isDue, rodNumber]);

  const stateStyle = {
    backgroundColor: isDue ? colors.warningMuted : colors.surface,
    borderColor: isDue ? colors.warning : colors.surface,
    transitionProperty: ['backgroundColor', 'borderColor'],
    transitionDuration: isMotionReduced ? 0 : COLOR_TRANSITION_MS,
  };

  return (
    <Animated.View
      role="group"
      aria-label={t`Rod ${rodNumber} card`}
      style={[styles.card, stateStyle]}
    >
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md - BORDER_WIDTH,
    paddingVertical: spacing.sm,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
});

export default RodCard;
