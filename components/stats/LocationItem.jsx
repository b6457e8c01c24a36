import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import AppIcon from '../common/AppIcon';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';

/**
 * Displays one option of the location filter.
 * @param {string} name
 * @param {string} icon - An Ionicons name.
 * @param {boolean} isSelected
 * @param {function} onPress
 */
const LocationItem = ({ name, icon, isSelected, onPress }) => {
  const { colors } = useTheme();

  return (
    <AppPressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.item, isSelected && { backgroundColor: colors.primaryMuted }]}
    >
      <AppIcon name={icon} color={isSelected ? 'primaryText' : 'textMuted'} />
      <AppText
        variant={isSelected ? 'subheading' : 'body'}
        color={isSelected ? 'primaryText' : 'text'}
        style={styles.name}
      >
        {name}
      </AppText>
      {isSelected && <AppIcon name="checkmark" size={20} color="primaryText" />}
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  name: { flex: 1 },
});

export default LocationItem;
