import { createViewBuilder } from '../nativeViews/createViewBuilder.js';

export const TOOLBAR_HEIGHT = 48;
export const CARD_MIN_HEIGHT = 88;
// The strip shares the screen with the keys and the host app's field.
const MAX_FONT_SCALE = 1.3;

export function createStripBuilder({ themeName }) {
  return createViewBuilder({ themeName, maxFontScale: MAX_FONT_SCALE });
}

/** Returns the colour token of each surface. Characters are the lightest one in every scheme. */
export function getSurfaceTokens(themeName) {
  if (themeName === 'light') {
    return { panel: 'surfaceVariant', characterKey: 'surface', functionKey: 'divider' };
  }
  return { panel: 'background', characterKey: 'surfaceVariant', functionKey: 'surface' };
}
