import NativeSlider from '@react-native-community/slider';
import { clamp } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from './tokens.js';
import { useTheme } from './useTheme.js';

const STEP_DIRECTIONS = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * The wrapper owns the accessible value and the arrow keys, which the library omits on the web.
 *
 * @param range `{ minimum, maximum, step }`
 * @param valueText The value as it is read aloud, such as "85%".
 */
export function Slider({ label, range, value, valueText, onValueChange, style }) {
  const { colors } = useTheme();
  const changeValue = (nextValue) =>
    onValueChange(Number(clamp(nextValue, range.minimum, range.maximum).toFixed(2)));
  const stepValue = (actionName) => {
    if (actionName in STEP_DIRECTIONS)
      changeValue(value + STEP_DIRECTIONS[actionName] * range.step);
  };
  // Android's accessibility range takes integers.
  const countSteps = (position) => Math.round(position / range.step);
  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={countSteps(range.minimum)}
      aria-valuemax={countSteps(range.maximum)}
      aria-valuenow={countSteps(value)}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={(event) => stepValue(event.nativeEvent.actionName)}
      onKeyDown={(event) => stepValue(event.nativeEvent.key)}
      style={style}
    >
      <View aria-hidden>
        <NativeSlider
          minimumValue={range.minimum}
          maximumValue={range.maximum}
          step={range.step}
          value={value}
          onValueChange={changeValue}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});
