import { StyleSheet, View } from 'react-native';
import { Text } from './Text.js';
import { TextInput } from './TextInput.js';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens.js';
import { useFocusState } from './useFocusState.js';
import { useTheme } from './useTheme.js';

/** A labelled form input. `errorText` replaces `helperText` below it. */
export function TextField({ label, helperText, errorText, ...props }) {
  const { colors } = useTheme();
  const { isFocused, focusProps } = useFocusState();
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  return (
    <View style={styles.field}>
      <Text variant="secondaryBold">{label}</Text>
      <TextInput
        label={label}
        aria-invalid={Boolean(errorText)}
        style={[
          styles.input,
          isFocused && styles.focusedInput,
          { borderColor: errorText ? colors.error : validBorderColor },
        ]}
        {...focusProps}
        {...props}
      />
      {errorText ? (
        <Text role="alert" aria-live="polite" variant="secondary" color="error">
          {errorText}
        </Text>
      ) : (
        helperText && <Text variant="secondary">{helperText}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  focusedInput: { paddingHorizontal: SPACING.md - 1, borderWidth: 2 },
});
