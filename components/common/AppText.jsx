import { Text } from 'react-native';
import { typography } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';

/**
 * Displays themed text. Other props go to `Text`.
 * @param {string} [variant] - A key of `typography`.
 * @param {string} [color] - A color token.
 */
const AppText = ({ variant = 'body', color = 'text', style, ...textProps }) => {
  const { colors } = useTheme();

  return <Text style={[typography[variant], { color: colors[color] }, style]} {...textProps} />;
};

export default AppText;
