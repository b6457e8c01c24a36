import { t } from '@lingui/core/macro';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { formatSetup, formatSetupLines } from '../../domain/setup';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTheme } from '../../hooks/useTheme';
import AppIcon from '../common/AppIcon';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';

// At 100% text size two lines fit the touch target, so a long setup moves no field.
const MAX_LINE_COUNT = 2;
const MAX_LINE_LENGTH = 43;

/**
 * Displays the setup of a bite as one row.
 * @param {object} setup
 * @param {function} onEdit
 */
const SetupItem = ({ setup, onEdit }) => {
  const { colors } = useTheme();
  const { distanceUnit } = useDisplayFormats();
  const { fontScale } = useWindowDimensions();
  // In a narrow window the first line wraps too, so a forced break would hide the spot.
  const text = useIsNarrowWindow()
    ? formatSetup(setup, distanceUnit)
    : formatSetupLines(setup, distanceUnit, MAX_LINE_LENGTH);

  return (
    <AppPressable
      aria-label={t`Change setup`}
      accessibilityValue={{ text }}
      onPress={onEdit}
      style={[styles.item, { backgroundColor: colors.surfaceMuted }]}
    >
      <AppText
        variant="bodySmall"
        color={text ? 'text' : 'textMuted'}
        numberOfLines={Math.ceil(MAX_LINE_COUNT * fontScale)}
        style={styles.text}
      >
        {text || t`No setup noted`}
      </AppText>
      <AppIcon name="create-outline" size={20} color="primaryText" />
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
});

export default SetupItem;
