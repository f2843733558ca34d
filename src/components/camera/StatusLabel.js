import { StyleSheet, View } from 'react-native';
import { Icon } from '../../design/Icon.js';
import { Spinner } from '../../design/Spinner.js';
import { Text } from '../../design/Text.js';
import { RADIUS, SPACING } from '../../design/tokens.js';
import { VIEWFINDER_COLORS } from './CameraButton.js';

const { scrim, textPrimary } = VIEWFINDER_COLORS;

/** A short status over a picture. Without `icon` it shows a spinner. */
export function StatusLabel({ icon, text }) {
  return (
    <View role="status" style={styles.label}>
      {icon ? <Icon name={icon} size={18} color={textPrimary} /> : <Spinner color={textPrimary} />}
      <Text variant="secondaryBold" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: scrim,
  },
  text: { flexShrink: 1, color: textPrimary },
});
