import { createContext, useContext } from 'react';
import { COLOR_SCHEMES } from './tokens.js';

function createTheme(name) {
  const colors = COLOR_SCHEMES[name];
  return {
    name,
    colors,
    isDark: name !== 'light',
    // Tinted fills are not distinguishable in high contrast, so they get a border there.
    fillBorder: name === 'highContrast' ? { borderWidth: 1, borderColor: colors.outline } : null,
  };
}

const THEMES = Object.fromEntries(
  Object.keys(COLOR_SCHEMES).map((name) => [name, createTheme(name)]),
);

export const ThemeNameContext = createContext('light');

export function useTheme() {
  return THEMES[useContext(ThemeNameContext)];
}
