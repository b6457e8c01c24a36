import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import AppIcon from '../common/AppIcon';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';

/**
 * Displays one action of the Settings screen.
 * @param {string} icon - An Ionicons name.
 * @param {string} title
 * @param {string} description
 * @param {function} onPress
 */
const ActionItem = ({ icon, title, description, onPress }) => (
  <AppPressable
    aria-label={title}
    accessibilityHint={description}
    onPress={onPress}
    style={styles.row}
  >
    <IconTile icon={icon} size="small" />
    <View style={styles.texts}>
      <AppText variant="subheading">{title}</AppText>
      <AppText variant="caption" color="textMuted">
        {description}
      </AppText>
    </View>
    <AppIcon name="chevron-forward" color="textMuted" />
  </AppPressable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
});

export default ActionItem;
