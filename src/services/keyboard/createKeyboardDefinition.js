// Everything that the input method needs to draw its keys and type with JavaScript stopped. The
// config plugin bundles a default definition, and Kotlin stores the last one that it receives.
import layoutData from '../../data/keyboardLayouts.json' with { type: 'json' };
import { getLanguage } from '../../data/languages.js';
import { FONT_FAMILIES, SPACING } from '../../design/tokens.js';
import { createKeyPages } from './createKeyPages.js';
import { DEFAULT_LAYOUT_ID, selectLayout } from './selectLayout.js';
import {
  CARD_MIN_HEIGHT,
  TOOLBAR_HEIGHT,
  createStripBuilder,
  getSurfaceTokens,
} from './stripStyle.js';

// Appearances of the shift key by state, then of the action key by the field's action.
const KEY_VARIANTS = {
  shiftOff: { icon: 'arrow-up' },
  shiftOn: { icon: 'arrow-up', style: 'accent' },
  capsLock: { icon: 'arrow-up-circle', style: 'accent' },
  newline: { icon: 'return-down-back' },
  go: { icon: 'arrow-forward' },
  search: { icon: 'search' },
  send: { icon: 'send-outline' },
  next: { icon: 'chevron-forward' },
  previous: { icon: 'chevron-back' },
  done: { icon: 'checkmark' },
  insert: { icon: 'return-down-back', style: 'accent' },
  insertOriginal: { icon: 'return-down-back' },
};

function createTheme(themeName, { characterFontSize, t }) {
  const { colors, createRow, createIcon, createText } = createStripBuilder({ themeName });
  const surfaces = getSurfaceTokens(themeName);
  const createStyle = (backgroundToken, textToken, fontSize, fontFamily = FONT_FAMILIES.bold) => ({
    backgroundColor: colors[backgroundToken],
    color: colors[textToken],
    fontSize,
    fontFamily,
  });
  const createNotice = (name, icon, minHeight) =>
    createRow({ minHeight, gap: SPACING.sm, paddingHorizontal: SPACING.lg, isCentered: true }, [
      createIcon(icon, { size: 16, color: 'textSecondary' }),
      createText(t(`keyboard:notices.${name}`), { variant: 'secondary', color: 'textSecondary' }),
    ]);
  return {
    backgroundColor: colors[surfaces.panel],
    borderColor: colors.divider,
    pressedColor: colors.primaryContainer,
    isLight: themeName === 'light',
    keyStyles: {
      character: createStyle(surfaces.characterKey, 'textPrimary', characterFontSize),
      space: createStyle(surfaces.characterKey, 'textSecondary', 14, FONT_FAMILIES.regular),
      function: createStyle(surfaces.functionKey, 'textPrimary', 15),
      accent: createStyle('primary', 'onPrimary', 24),
      popup: createStyle('inverseSurface', 'onInverseSurface', 24),
    },
    directNotice: createNotice('direct', 'lock-closed-outline', TOOLBAR_HEIGHT),
    startingNotice: createNotice('starting', 'language', TOOLBAR_HEIGHT + CARD_MIN_HEIGHT),
  };
}

/** @param theme The `theme` setting. The input method itself follows the system's night mode. */
export function createKeyboardDefinition({ languageCode, theme, t }) {
  const { layoutId, isComplete } = selectLayout(languageCode);
  const spaceLabel = isComplete ? getLanguage(languageCode).nativeName : '';
  const { script, fontSize = 22 } = layoutData.layouts[layoutId];
  const variants = Object.entries(KEY_VARIANTS).map(([name, variant]) => [
    name,
    { style: 'function', description: t(`keyboard:keys.${name}`), ...variant },
  ]);
  const themeOptions = { characterFontSize: fontSize, t };
  return {
    pages: createKeyPages({ layoutId, languageCode, spaceLabel, t }),
    // Passwords and addresses need ASCII, including the capital I that Turkish maps differently.
    directPages: createKeyPages({
      layoutId: script === 'Latn' ? layoutId : DEFAULT_LAYOUT_ID,
      languageCode: 'en',
      spaceLabel: '',
      t,
    }),
    variants: Object.fromEntries(variants),
    dayTheme: createTheme(theme === 'system' ? 'light' : theme, themeOptions),
    nightTheme: createTheme(theme === 'system' ? 'dark' : theme, themeOptions),
  };
}
