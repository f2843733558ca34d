export const TOOLBAR_HEIGHT = 48;
export const CARD_MIN_HEIGHT = 88;

/** Returns the colour token of each surface. Characters are the lightest one in every scheme. */
export function getSurfaceTokens(themeName) {
  if (themeName === 'light') {
    return { panel: 'surfaceVariant', characterKey: 'surface', functionKey: 'divider' };
  }
  return { panel: 'background', characterKey: 'surfaceVariant', functionKey: 'surface' };
}
