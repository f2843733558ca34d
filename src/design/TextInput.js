import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { getMaxFontScale, TYPOGRAPHY } from './tokens.js';
import { useTheme } from './useTheme.js';

/** An unframed, themed input. Its container must show the focus state. */
export function TextInput({ label, variant = 'body', style, ...props }) {
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      aria-label={label}
      maxFontSizeMultiplier={getMaxFontScale(TYPOGRAPHY[variant].fontSize)}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, TYPOGRAPHY[variant], { color: colors.textPrimary }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
