import { StyleSheet } from 'react-native';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { Text } from './Text.js';
import { RADIUS, SPACING } from './tokens.js';
import { Touchable } from './Touchable.js';
import { useButtonColors } from './useButtonColors.js';
import { useWindowLayout } from './useWindowLayout.js';

/** @param variant primary, secondary, surface, text or danger. */
export function Button({
  label,
  accessibilityLabel,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading = false,
  style,
  ...props
}) {
  const { fillStyle, contentColor } = useButtonColors(variant);
  const { hasLargeText } = useWindowLayout();
  const renderIcon = (name) =>
    name && !hasLargeText && <Icon name={name} size={20} color={contentColor} />;
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      style={[
        styles.button,
        hasLargeText && styles.narrowButton,
        variant === 'text' && styles.textButton,
        fillStyle,
        style,
      ]}
      {...props}
    >
      {renderIcon(icon)}
      <Text variant="bodyBold" color={contentColor} style={styles.label}>
        {label}
      </Text>
      {isLoading ? <Spinner color={contentColor} /> : renderIcon(trailingIcon)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  narrowButton: { paddingHorizontal: SPACING.md },
  textButton: { paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
});
