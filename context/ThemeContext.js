import { createContext } from 'react';
import { themes } from '../config/theme';

export const ThemeContext = createContext(themes.light);
