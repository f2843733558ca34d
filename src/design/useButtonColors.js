import { useTheme } from './useTheme.js';

const VARIANTS = {
  primary: { fillColor: 'primary', contentColor: 'onPrimary' },
  secondary: { fillColor: 'surfaceVariant', contentColor: 'textPrimary' },
  surface: { fillColor: 'surface', contentColor: 'textPrimary' },
  danger: { fillColor: 'error', contentColor: 'onError' },
  text: { contentColor: 'primary' },
  plain: { contentColor: 'textPrimary' },
};

/** Returns the fill style and the content colour token of a control `variant`. */
export function useButtonColors(variant) {
  const { colors, fillBorder } = useTheme();
  const { fillColor, contentColor } = VARIANTS[variant];
  return {
    fillStyle: fillColor && { backgroundColor: colors[fillColor], ...fillBorder },
    contentColor,
  };
}
