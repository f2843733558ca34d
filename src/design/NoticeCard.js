import { StyleSheet, View } from 'react-native';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { SPACING } from './tokens.js';
import { useAnnouncement } from './useAnnouncement.js';
import { useWindowLayout } from './useWindowLayout.js';

/** An announced inline message. `children` are its actions. */
export function NoticeCard({ icon, title, message, variant = 'surface', children, style }) {
  const { hasLargeText } = useWindowLayout();
  useAnnouncement(title);
  return (
    <Card variant={variant} style={[styles.card, style]}>
      <View role="alert" style={styles.summary}>
        {!hasLargeText && (
          <Icon name={icon} size={26} color={variant === 'error' ? 'error' : 'textSecondary'} />
        )}
        <View style={styles.labels}>
          <Text variant="heading">{title}</Text>
          {message ? <Text variant="secondary">{message}</Text> : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1, gap: 2 },
});
