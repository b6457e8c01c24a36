import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../hooks/useTheme';

/**
 * Displays a decorative icon, which screen readers skip.
 * @param {string} name - An Ionicons name.
 * @param {number} [size]
 * @param {string} [color] - A color token.
 */
const AppIcon = ({ name, size = 18, color = 'text' }) => {
  const { colors } = useTheme();

  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
};

export default AppIcon;
