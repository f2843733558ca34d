import { clamp } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from './tokens.js';
import { useTheme } from './useTheme.js';

/** @param progress A fraction from 0 to 1. */
export function ProgressBar({ label, progress, style }) {
  const { colors, fillBorder } = useTheme();
  const percentage = clamp(progress, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }, fillBorder, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});
