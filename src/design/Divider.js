import { View } from 'react-native';
import { useTheme } from './useTheme.js';

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.divider }} />;
}
