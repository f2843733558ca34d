import { ActivityIndicator } from 'react-native';
import { useTheme } from './useTheme.js';

/** Without `label` the spinner is decorative and adjacent text must describe the activity. */
export function Spinner({ label, size = 'small', color = 'primary', style }) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      aria-hidden={!label}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
}
