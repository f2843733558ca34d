import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from './tokens.js';
import { useTheme } from './useTheme.js';

const FILL_COLORS = { surface: 'surface', accent: 'primaryContainer', error: 'errorContainer' };

/** @param variant surface, accent or error. */
export function Card({ variant = 'surface', style, ...props }) {
  const { colors, fillBorder } = useTheme();
  const backgroundColor = colors[FILL_COLORS[variant]];
  const borderColor = variant === 'surface' ? colors.divider : backgroundColor;
  return (
    <View style={[styles.card, { backgroundColor, borderColor }, fillBorder, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, borderWidth: 1 },
});
