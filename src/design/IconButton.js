import { StyleSheet } from 'react-native';
import { Icon } from './Icon.js';
import { RADIUS } from './tokens.js';
import { Touchable } from './Touchable.js';
import { useButtonColors } from './useButtonColors.js';

/** @param variant plain, surface, secondary or primary. `label` is the accessible name. */
export function IconButton({ icon, variant = 'plain', color, iconSize = 24, style, ...props }) {
  const { fillStyle, contentColor } = useButtonColors(variant);
  return (
    <Touchable style={[styles.button, fillStyle, style]} {...props}>
      <Icon name={icon} size={iconSize} color={color ?? contentColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
