import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from './useTheme.js';

/** A decorative Ionicon. `color` is a colour token name or a literal colour. */
export function Icon({ name, size = 24, color = 'textPrimary', style }) {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}
