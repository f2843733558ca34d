import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../design/IconButton.js';
import { Text } from '../../design/Text.js';
import { MIN_TOUCH_SIZE, OPACITY, SPACING } from '../../design/tokens.js';
import { useTheme } from '../../design/useTheme.js';
import { useServices } from '../../hooks/useServices.js';

const TOOLTIP_DURATION_MS = 3000;
const TOOLTIP_MAX_WIDTH = 172;
const TOOLTIP_OFFSET = MIN_TOUCH_SIZE + SPACING.xs;

/** A greyed-out speak button. It stays pressable, so that a tap can show `reason` as hover does. */
export function UnavailableSpeakButton({ label, reason, tooltipSide, style, ...props }) {
  const { colors } = useTheme();
  const { speech } = useServices();
  const [isHovered, setIsHovered] = useState(false);
  const [wasPressed, setWasPressed] = useState(false);

  useEffect(() => {
    if (!wasPressed) return undefined;
    const timeoutId = setTimeout(() => setWasPressed(false), TOOLTIP_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [wasPressed]);

  function handlePress() {
    setWasPressed(true);
    // An engine that was slow to start may have voices by now.
    speech.refreshVoices();
  }

  return (
    <View style={[styles.anchor, style]}>
      <IconButton
        {...props}
        icon="volume-mute-outline"
        label={`${label}. ${reason}`}
        onPress={handlePress}
        onHoverIn={() => setIsHovered(true)}
        onHoverOut={() => setIsHovered(false)}
        style={styles.button}
      />
      {(isHovered || wasPressed) && (
        <View style={[styles.tooltipBounds, styles[tooltipSide]]}>
          <View role="tooltip" style={[styles.tooltip, { backgroundColor: colors.inverseSurface }]}>
            <Text variant="caption" color="onInverseSurface" maxFontSizeMultiplier={1.3}>
              {reason}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { zIndex: 1 },
  button: { opacity: OPACITY.disabled },
  tooltipBounds: {
    position: 'absolute',
    top: -MIN_TOUCH_SIZE,
    bottom: -MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: TOOLTIP_MAX_WIDTH,
    pointerEvents: 'none',
  },
  left: { right: TOOLTIP_OFFSET, alignItems: 'flex-end' },
  right: { left: TOOLTIP_OFFSET, alignItems: 'flex-start' },
  tooltip: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: SPACING.sm },
});
