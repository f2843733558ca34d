import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../design/Icon.js';
import { Text } from '../../design/Text.js';
import { RADIUS, SPACING } from '../../design/tokens.js';
import { useButtonColors } from '../../design/useButtonColors.js';

const ENGINE_ICONS = { device: 'phone-portrait-outline', online: 'cloud-outline' };

export function EngineBadge({ engine, style }) {
  const { t } = useTranslation();
  const { fillStyle } = useButtonColors('surface');
  return (
    <View style={[styles.badge, fillStyle, style]}>
      <Icon name={ENGINE_ICONS[engine]} size={14} color="primary" />
      <Text variant="caption" color="primary" maxFontSizeMultiplier={1.4} style={styles.label}>
        {t(`engine.${engine}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
