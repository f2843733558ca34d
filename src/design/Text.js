import { useContext } from 'react';
import { I18nContext } from 'react-i18next';
import { Text as NativeText, StyleSheet } from 'react-native';
import { getLanguage, isRightToLeft } from '../data/languages.js';
import { FONT_FAMILIES, getMaxFontScale, TYPOGRAPHY } from './tokens.js';
import { useTheme } from './useTheme.js';

const SECONDARY_VARIANTS = ['secondary', 'caption', 'sectionLabel'];
const NUNITO_SCRIPTS = ['Latn', 'Cyrl'];

/** Nunito's weight is in its family name, so fallback glyphs of other scripts would not be bold. */
function needsSystemBold(variant, languageCode) {
  const script = getLanguage(languageCode)?.script ?? NUNITO_SCRIPTS[0];
  return (
    TYPOGRAPHY[variant].fontFamily !== FONT_FAMILIES.regular && !NUNITO_SCRIPTS.includes(script)
  );
}

/**
 * @param variant A key of TYPOGRAPHY.
 * @param color A colour token name.
 * @param languageCode The language of user content; sets its direction and glyph variants.
 */
export function Text({ variant = 'body', color, languageCode, style, ...props }) {
  const { colors } = useTheme();
  const { i18n } = useContext(I18nContext);
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary';
  const { fontSize } = StyleSheet.flatten([TYPOGRAPHY[variant], style]);
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      lang={languageCode}
      // React Native maps aria-live on View, but not on Text.
      accessibilityLiveRegion={props['aria-live']}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color ?? defaultColor] },
        needsSystemBold(variant, languageCode ?? i18n.language) && styles.systemBold,
        isRightToLeft(languageCode) && styles.rightToLeft,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  systemBold: { fontFamily: 'System', fontWeight: '700' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});
