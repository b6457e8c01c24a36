import { useColorScheme } from 'react-native';
import { themes } from '../../config/theme';
import { ThemeContext } from '../../context/ThemeContext';
import { Appearance } from '../../domain/appearance';

/**
 * Provides the light or the dark theme.
 * @param {string} appearance - An Appearance value. AUTOMATIC follows the system.
 */
const ThemeProvider = ({ appearance, children }) => {
  const systemScheme = useColorScheme();
  const isDark =
    appearance === Appearance.AUTOMATIC ? systemScheme === 'dark' : appearance === Appearance.DARK;

  return <ThemeContext value={isDark ? themes.dark : themes.light}>{children}</ThemeContext>;
};

export default ThemeProvider;
