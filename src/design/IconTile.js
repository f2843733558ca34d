import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { RADIUS } from './tokens.js';
import { useTheme } from './useTheme.js';

/** An icon on a tinted square or circle. Colours are token names or literal colours. */
export function IconTile({
  icon,
  size = 48,
  color = 'primary',
  backgroundColor = 'primaryContainer',
  isRound = false,
}) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: isRound ? size / 2 : RADIUS.control,
          backgroundColor: colors[backgroundColor] ?? backgroundColor,
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
