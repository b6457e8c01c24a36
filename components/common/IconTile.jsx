import { StyleSheet, View } from 'react-native';
import { radii } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import AppIcon from './AppIcon';

const VARIANT_COLORS = {
  primary: { background: 'primaryMuted', content: 'primaryText' },
  success: { background: 'successMuted', content: 'successText' },
  danger: { background: 'dangerMuted', content: 'dangerText' },
};

/**
 * Displays an icon on a tinted background.
 * @param {string} icon - An Ionicons name.
 * @param {string} [variant] - A key of VARIANT_COLORS.
 * @param {'small'|'large'} [size] - A rounded square for rows, or a circle above a title.
 */
const IconTile = ({ icon, variant = 'primary', size = 'large' }) => {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];

  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[background] }]}>
      <AppIcon name={icon} size={size === 'large' ? 26 : 20} color={content} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  small: { width: 40, height: 40, borderRadius: radii.control },
  large: { width: 56, height: 56, borderRadius: radii.round },
});

export default IconTile;
