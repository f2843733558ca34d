import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { ListRow } from './ListRow.js';
import { useReducedMotion } from './useReducedMotion.js';
import { useTheme } from './useTheme.js';

const THUMB_TRAVEL = 20;
const TRANSITION_MS = 120;

function SwitchIndicator({ isOn }) {
  const { colors, fillBorder } = useTheme();
  const duration = useReducedMotion() ? 0 : TRANSITION_MS;
  const toValue = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));
  useEffect(() => {
    const animation = Animated.timing(translateX, { toValue, duration, useNativeDriver: false });
    animation.start();
    return () => animation.stop();
  }, [duration, toValue, translateX]);
  // In high contrast a filled track would look switched on.
  const offColors = fillBorder
    ? [colors.surface, colors.outline]
    : [colors.outline, colors.surface];
  const [trackColor, thumbColor] = isOn ? [colors.primary, colors.onPrimary] : offColors;
  const borderColor = isOn ? colors.primary : colors.outline;
  return (
    <View style={[styles.track, { backgroundColor: trackColor, borderColor }]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: thumbColor,
            transform: [{ translateX }],
          },
        ]}
      />
    </View>
  );
}

/** A ListRow that acts as one switch. */
export function SwitchRow({ value, onValueChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={<SwitchIndicator isOn={value} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 1, borderWidth: 2, borderRadius: 15 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
