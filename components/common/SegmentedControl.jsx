import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTheme } from '../../hooks/useTheme';
import AppPressable from './AppPressable';
import AppText from './AppText';

const SEGMENT_INSET = 3;

/**
 * Displays a choice of one among a few options.
 * @param {string} label - The accessible name of the group.
 * @param {{value: *, label: string, accessibleName: ?string}[]} options
 * @param {*} value - The value of the selected option.
 * @param {function} onChange - Receives the value of the pressed option.
 */
const SegmentedControl = ({ label, options, value, onChange, style }) => {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  // A track without a selection reads as plain text, so its options become separate buttons.
  const hasSelection = options.some((option) => option.value === value);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, hasSelection && { backgroundColor: colors.surfaceMuted }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-label={option.accessibleName ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isNarrow && styles.equalWidth]}
          >
            <View
              style={[
                styles.segment,
                !hasSelection && { backgroundColor: colors.surfaceMuted },
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              <AppText variant="label" color={isSelected ? 'onPrimary' : 'textMuted'}>
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', borderRadius: radii.control },
  target: { flexGrow: 1, padding: SEGMENT_INSET },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SEGMENT_INSET,
    paddingVertical: spacing.xs,
    borderRadius: radii.control - SEGMENT_INSET,
  },
});

export default SegmentedControl;
