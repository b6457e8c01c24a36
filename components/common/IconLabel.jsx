import { StyleSheet } from 'react-native';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Row from './Row';

/**
 * Displays one line of secondary text after an icon.
 * @param {string} icon - An Ionicons name.
 * @param {string} text
 * @param {string} [variant] - A key of `typography`.
 * @param {string} [color] - A color token.
 */
const IconLabel = ({ icon, text, variant = 'detail', color = 'textMuted' }) => (
  <Row gap="xs" style={styles.shrinkable}>
    <AppIcon name={icon} size={14} color={color} />
    <AppText variant={variant} color={color} numberOfLines={1} style={styles.shrinkable}>
      {text}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
});

export default IconLabel;
