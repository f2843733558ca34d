import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, OPACITY } from './tokens.js';

/** The base of every control: a role, a 48 dp target, and pressed and disabled feedback. */
export function Touchable({ role = 'button', label, isDisabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
