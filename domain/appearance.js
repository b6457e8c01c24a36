export const Appearance = Object.freeze({ AUTOMATIC: 'automatic', LIGHT: 'light', DARK: 'dark' });
