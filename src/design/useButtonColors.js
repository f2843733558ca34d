import { BUTTON_COLORS } from './tokens.js';
import { useTheme } from './useTheme.js';

/** Returns the fill style and the content colour token of a control `variant`. */
export function useButtonColors(variant) {
  const { colors, fillBorder } = useTheme();
  const { fillColor, contentColor } = BUTTON_COLORS[variant];
  return {
    fillStyle: fillColor && { backgroundColor: colors[fillColor], ...fillBorder },
    contentColor,
  };
}
