import { useContext } from 'react';
import { ThemeContext } from '../context/ThemeContext';

/** Returns `{ colorScheme, colors }`. */
export const useTheme = () => useContext(ThemeContext);
