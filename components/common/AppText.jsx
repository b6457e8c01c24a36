import { Text } from 'react-native';
import { typography } from '../../config/theme';
import { preventUnitBreaks } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';

/**
 * Displays themed text, and keeps each number on one line with its unit. Other props go to `Text`.
 * @param {string} [variant] - A key of `typography`.
 * @param {string} [color] - A color token.
 */
const AppText = ({ variant = 'body', color = 'text', style, children, ...textProps }) => {
  const { colors } = useTheme();

  return (
    <Text style={[typography[variant], { color: colors[color] }, style]} {...textProps}>
      {typeof children === 'string' ? preventUnitBreaks(children) : children}
    </Text>
  );
};

export default AppText;
