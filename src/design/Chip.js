import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { RADIUS, SPACING } from './tokens.js';
import { Touchable } from './Touchable.js';
import { useButtonColors } from './useButtonColors.js';

/** @param role checkbox for a toggle, radio for one of several, button for an action. */
export function Chip({ label, icon, isSelected = false, role = 'checkbox', ...props }) {
  const { fillStyle, contentColor } = useButtonColors(isSelected ? 'primary' : 'secondary');
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, fillStyle]}>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <Text variant="secondaryBold" color={contentColor} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: RADIUS.pill },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
