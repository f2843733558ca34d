import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../design/Icon.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { useTheme } from '../../design/useTheme.js';
import { selectIsConnected } from '../../store/device/deviceSlice.js';

export function OfflineBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isConnected = useSelector(selectIsConnected);
  return (
    <View aria-live="polite">
      {!isConnected && (
        <View style={[styles.banner, { backgroundColor: colors.surfaceVariant }]}>
          <Icon name="cloud-offline-outline" size={16} color="textSecondary" />
          <Text variant="caption" maxFontSizeMultiplier={1.4} style={styles.message}>
            {t('offlineBanner')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  message: { flexShrink: 1 },
});
