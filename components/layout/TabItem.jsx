import { plural } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import AppIcon from '../common/AppIcon';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import Badge from '../common/Badge';

/**
 * Displays one button of the tab bar.
 * @param {string} label
 * @param {string} icon - An Ionicons name that also has an "-outline" form.
 * @param {boolean} isSelected
 * @param {number} dueRodCount - Displayed as a badge when above 0.
 * @param {function} onPress
 */
const TabItem = ({ label, icon, isSelected, dueRodCount, onPress }) => {
  const color = isSelected ? 'primaryText' : 'textMuted';

  return (
    <AppPressable
      role="tab"
      aria-label={
        dueRodCount > 0
          ? `${label}, ${plural(dueRodCount, { one: '# rod due', other: '# rods due' })}`
          : label
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <AppIcon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      <AppText variant={isSelected ? 'badge' : 'caption'} color={color}>
        {label}
      </AppText>
      {dueRodCount > 0 && (
        <View style={styles.badge}>
          <Badge variant="warning" label={String(dueRodCount)} />
        </View>
      )}
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.tabBar,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  badge: { position: 'absolute', top: 2, left: '50%', marginLeft: spacing.xs },
});

export default TabItem;
