import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { TextInput } from './TextInput.js';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens.js';
import { useFocusState } from './useFocusState.js';
import { useTheme } from './useTheme.js';

/** `label` is both the placeholder and the accessible name. */
export function SearchField({ label, value, onChangeText, style, ...props }) {
  const { t } = useTranslation();
  const { colors, fillBorder } = useTheme();
  const { isFocused, focusProps } = useFocusState();
  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant },
        fillBorder,
        isFocused && { borderColor: colors.primary },
        style,
      ]}
    >
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxFontSizeMultiplier={1.5}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...focusProps}
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          color="textSecondary"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
