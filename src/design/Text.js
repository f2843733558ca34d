import { Text as NativeText } from 'react-native';
import { isRightToLeft } from '../data/languages.js';
import { TYPOGRAPHY } from './tokens.js';
import { useTheme } from './useTheme.js';

const SECONDARY_VARIANTS = ['secondary', 'caption', 'sectionLabel'];
const RIGHT_TO_LEFT_STYLE = { writingDirection: 'rtl', textAlign: 'right' };

/**
 * @param variant A key of TYPOGRAPHY.
 * @param color A colour token name.
 * @param languageCode The language of user content; sets its direction and glyph variants.
 */
export function Text({ variant = 'body', color, languageCode, style, ...props }) {
  const { colors } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary';
  return (
    <NativeText
      lang={languageCode}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color ?? defaultColor] },
        isRightToLeft(languageCode) && RIGHT_TO_LEFT_STYLE,
        style,
      ]}
      {...props}
    />
  );
}
