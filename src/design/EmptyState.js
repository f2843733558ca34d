import { StyleSheet, View } from 'react-native';
import { IconTile } from './IconTile.js';
import { Text } from './Text.js';
import { SPACING } from './tokens.js';
import { useAnnouncement } from './useAnnouncement.js';
import { useWindowLayout } from './useWindowLayout.js';

/** A centred explanation of an empty or unavailable view. `children` are its actions. */
export function EmptyState({ icon, title, message, children, style }) {
  const { hasLargeText, isShortLandscape } = useWindowLayout();
  const isCompact = hasLargeText || isShortLandscape;
  useAnnouncement(title);
  return (
    <View role="status" style={[styles.container, isCompact && styles.compact, style]}>
      {!isCompact && <IconTile icon={icon} size={72} isRound />}
      <View style={styles.labels}>
        <Text variant="subtitle" style={styles.centered}>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" style={styles.centered}>
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  compact: { paddingHorizontal: 0, paddingVertical: SPACING.lg },
  labels: { gap: SPACING.xs, width: '100%', maxWidth: 340 },
  centered: { textAlign: 'center' },
});
