import { StyleSheet, View } from 'react-native';
import { Icon } from '../../design/Icon.js';
import { Spinner } from '../../design/Spinner.js';
import { Text } from '../../design/Text.js';
import { COLOR_SCHEMES, RADIUS, SPACING } from '../../design/tokens.js';
import { Touchable } from '../../design/Touchable.js';
import { useTheme } from '../../design/useTheme.js';

/** Controls over a picture are light on dark in every theme. */
export const VIEWFINDER_COLORS = COLOR_SCHEMES.dark;

const DIAMETERS = { compact: 48, labelled: 56, shutter: 76 };

/** A round control over a picture. @param variant compact (icon only), labelled or shutter. */
export function CameraButton({
  icon,
  label,
  variant = 'compact',
  isActive = false,
  isBusy = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const isShutter = variant === 'shutter';
  const [backgroundColor, color] =
    isShutter || isActive
      ? [colors.primary, colors.onPrimary]
      : [VIEWFINDER_COLORS.scrim, VIEWFINDER_COLORS.textPrimary];
  const circleStyle = { width: DIAMETERS[variant], height: DIAMETERS[variant], backgroundColor };
  return (
    <Touchable label={label} aria-busy={isBusy} style={[styles.button, style]} {...props}>
      <View style={[styles.circle, circleStyle, isShutter && styles.shutter]}>
        {isBusy ? (
          <Spinner color={color} />
        ) : (
          <Icon name={icon} size={isShutter ? 32 : 24} color={color} />
        )}
      </View>
      {variant !== 'compact' && (
        <Text variant="secondaryBold" maxFontSizeMultiplier={1.3} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 6 },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  shutter: { borderWidth: 4, borderColor: VIEWFINDER_COLORS.textPrimary },
  label: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADIUS.control,
    backgroundColor: VIEWFINDER_COLORS.scrim,
    color: VIEWFINDER_COLORS.textPrimary,
    textAlign: 'center',
  },
});
