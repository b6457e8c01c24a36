import { StyleSheet } from 'react-native';
import AppIcon from './AppIcon';
import AppPressable from './AppPressable';

/**
 * Displays a button that has only an icon. Other props go to `AppPressable`.
 * @param {string} icon - An Ionicons name.
 * @param {string} label - The accessible name.
 * @param {string} [color] - A color token.
 * @param {number} [size] - The icon size.
 */
const IconButton = ({ icon, label, color = 'textMuted', size = 24, ...pressableProps }) => (
  <AppPressable aria-label={label} style={styles.button} {...pressableProps}>
    <AppIcon name={icon} size={size} color={color} />
  </AppPressable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

export default IconButton;
